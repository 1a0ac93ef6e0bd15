import { zodResolver } from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { isOnlyOwner } from '../../../../contracts/account/deletion';
import { Button, FormScrollView, IconTile, ListGroup, ListRow } from '../../../design-system';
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
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const { submit, isSubmitting, error } = useSubmit(
    async (password: string) => {
      await backend.auth.confirmPassword(password);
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
              leading={<IconTile icon={User} tone="error" />}
              title="Your account is erased"
              subtitle="Your sign-in, name, team messages, minutes, documents and assistant chat."
            />
          )}
          {includesBusiness ? (
            <ListRow
              leading={<IconTile icon={Store} tone="error" />}
              title={
                scope === 'account'
                  ? `You're the only owner, so ${business.name} goes too`
                  : `${business.name} is erased`
              }
              subtitle="Everyone's accounts, and all conversations, chats, receipts, bookings and stock."
            />
          ) : (
            <ListRow
              leading={<IconTile icon={FileText} tone="neutral" />}
              title="The shop keeps its records"
              subtitle="Replies to customers and till decisions show “Former colleague”."
            />
          )}
          <ListRow
            leading={<IconTile icon={Clock} tone="warning" />}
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
