import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { Conversation } from '../../../../contracts/inbox/models';
import { Button, ButtonRow, useIsKeyboardVisible, useIsVeryCompact } from '../../../design-system';
import { useAction } from '../../../hooks/useAction';
import { useCloseConversation } from './useCloseConversation';

/** Hand back and Close, above the composer. With little height, only ConversationMenu has them. */
export function AssigneeActions({ conversation }: { conversation: Conversation }) {
  const handBack = useAction('handBackConversation');
  const close = useCloseConversation(conversation);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isVeryCompact = useIsVeryCompact();

  if (isKeyboardVisible || isVeryCompact) {
    return null;
  }
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        size="small"
        icon={Check}
        label="Close"
        isLoading={close.isSubmitting}
        onPress={() => close.submit()}
      />
      <Button
        variant="secondary"
        size="small"
        icon={Sparkles}
        label="Hand back to AI"
        isLoading={handBack.isSubmitting}
        onPress={() => handBack.submit({ conversationId: conversation.id })}
      />
    </ButtonRow>
  );
}
