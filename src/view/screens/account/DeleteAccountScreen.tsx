import { zodResolver } from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { isOnlyOwner } from '../../../../contracts/account/deletion';
import { hasErrorCode } from '../../../../contracts/errors';
import { Button, FormScrollView, ListGroup, ListRow } from '../../../design-system';
import { useMembers } from '../../../hooks/useMembers';
import { useSubmit } from '../../../hooks/useSubmit';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../shared/context/ServicesContext';
import { useSession } from '../../../shared/context/SessionContext';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { FormField } from '../../elements/FormField';
import { StackScreen } from '../../elements/StackScreen';
import { useFormatDeletionDate } from './usePendingDeletions';

const formSchema = z.object({ password: z.string().min(1, 'Enter your password.') });

export function DeleteAccountScreen({ navigation, route }: ScreenProps<'DeleteAccount'>) {
  const { scope } = route.params;
  const { backend } = useServices();
  const { business, user } = useSession();
  const { members } = useMembers();
  const formatDeletionDate = useFormatDeletionDate();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const { submit, isSubmitting, error } = useSubmit(
    async (password: string) => {
      try {
        await backend.auth.confirmPassword(password);
      } catch (thrown) {
        if (!hasErrorCode(thrown, 'wrong_credentials')) {
          throw thrown;
        }
        setError('password', { message: "That isn't your password." }, { shouldFocus: true });
        return;
      }
      await backend.callAction('requestDeletion', { scope });
      navigation.goBack();
    },
    { errorDisplay: 'inline' },
  );
  const includesBusiness = scope === 'business' || isOnlyOwner(user, members);

  return (
    <StackScreen title={scope === 'account' ? 'Delete account' : 'Delete business'}>
      <FormScrollView
        footer={
          <Button
            variant="danger"
            label={includesBusiness ? 'Delete everything' : 'Delete my account'}
            isLoading={isSubmitting}
            onPress={() => handleSubmit(({ password }) => submit(password))()}
          />
        }
      >
        <ListGroup>
          {scope === 'account' && (
            <ListRow
              icon={User}
              iconTone="error"
              title="Your account will be erased"
              subtitle="Your sign-in, name, team messages, minutes, documents and assistant chat."
            />
          )}
          {includesBusiness ? (
            <ListRow
              icon={Store}
              iconTone="error"
              title={
                scope === 'account'
                  ? `You're the only owner, so ${business.name} goes too`
                  : `${business.name} will be erased`
              }
              subtitle="Everyone's accounts, and all conversations, chats, receipts, bookings and stock."
            />
          ) : (
            <ListRow
              icon={FileText}
              iconTone="neutral"
              title="The shop keeps its records"
              subtitle="Replies to customers and till decisions show “Former colleague”."
            />
          )}
          <ListRow
            icon={Clock}
            iconTone="warning"
            title={`This happens on ${formatDeletionDate(backend.getServerTimeMs())}`}
            subtitle="You have 14 days to cancel in Settings. After that it can't be undone."
          />
        </ListGroup>
        <ErrorBanner error={error} />
        <FormField
          control={control}
          name="password"
          label="Your password"
          icon={Lock}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
        />
      </FormScrollView>
    </StackScreen>
  );
}
