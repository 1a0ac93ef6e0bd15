import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '../../../../contracts/inbox/models';
import { useConfirm, useToast } from '../../../design-system';
import { useSubmit, type Submission } from '../../../hooks/useSubmit';
import { useServices } from '../../../shared/context/ServicesContext';

/** Closes the conversation and returns to the list. It asks first if the customer is still waiting. */
export function useCloseConversation({ id, customerName, status }: Conversation): Submission<[]> {
  const navigation = useNavigation();
  const { backend } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();

  return useSubmit(async () => {
    const isConfirmed =
      status !== 'needs_person' ||
      (await confirm({
        title: 'Close without replying?',
        text: `${customerName} is still waiting for a person.`,
        confirmLabel: 'Close conversation',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await backend.callAction('closeConversation', { conversationId: id });
      showToast('Conversation closed', 'success');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  });
}
