import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { displayNameSchema } from '../../../../contracts/account/models';
import { getUserPath } from '../../../../contracts/paths';
import {
  Avatar,
  Button,
  DetailRow,
  FormScrollView,
  ListGroup,
  spacing,
  useToast,
} from '../../../design-system';
import { useConfirmLeave } from '../../../hooks/useConfirmLeave';
import { useSubmit } from '../../../hooks/useSubmit';
import { useServices } from '../../../shared/context/ServicesContext';
import { useSession } from '../../../shared/context/SessionContext';
import { ROLE_LABELS } from '../../elements/ColleagueRow';
import { FormField } from '../../elements/FormField';
import { StackScreen } from '../../elements/StackScreen';

const profileSchema = z.object({ displayName: displayNameSchema });

export function ProfileScreen() {
  const { backend } = useServices();
  const { business, user } = useSession();
  const showToast = useToast();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: user.displayName },
  });
  const leaveScreen = useConfirmLeave(formState.isDirty);
  const save = useSubmit(async (profile: z.output<typeof profileSchema>) => {
    await backend.updateDocument(getUserPath(user.id), profile);
    showToast('Profile saved', 'success');
    leaveScreen();
  });
  const submitForm = () => handleSubmit(profile => save.submit(profile))();

  return (
    <StackScreen title="Profile">
      <FormScrollView
        footer={<Button label="Save" isLoading={save.isSubmitting} onPress={submitForm} />}
      >
        <View style={styles.avatar}>
          <Avatar name={user.displayName} size={88} />
        </View>
        <FormField
          control={control}
          name="displayName"
          label="Name"
          hint="Your colleagues see this name."
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <ListGroup>
          <DetailRow label="Business" value={business.name} />
          <DetailRow label="Role" value={ROLE_LABELS[user.role]} />
        </ListGroup>
      </FormScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', paddingVertical: spacing.sm },
});
