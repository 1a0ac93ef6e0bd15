import type { Message } from '../../../../contracts/inbox/models';
import { useActionQuery } from '../../../hooks/data/useActionQuery';
import { useAction } from '../../../hooks/useAction';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSession } from '../../../shared/context/SessionContext';
import { MessageBubble, PhotoThumbnail, type MessageBubbleProps } from '../../elements/messages';

function AttachedPhoto({ message: { conversationId, id: messageId } }: { message: Message }) {
  const { data, error, retry } = useActionQuery(
    'getAttachmentUrl',
    { conversationId, messageId },
    { isMirrored: false },
  );
  return <PhotoThumbnail uri={data?.url} hasError={!data && error !== undefined} onRetry={retry} />;
}

function getVariant({ sender, staffId }: Message, userId: string): MessageBubbleProps['variant'] {
  if (sender === 'staff') {
    return staffId === userId ? 'own' : 'colleague';
  }
  return sender === 'ai' ? 'ai' : 'incoming';
}

export function ConversationMessage({
  message,
  getName,
}: {
  message: Message;
  getName(userId: string): string;
}) {
  const { user } = useSession();
  const { formatTime } = useFormatter();
  const retry = useAction('retryReplyDelivery');
  const variant = getVariant(message, user.id);
  const deliveryState = retry.isSubmitting ? 'pending' : message.deliveryState;
  const showsDelivery = variant === 'own' || deliveryState === 'failed';

  return (
    <MessageBubble
      variant={variant}
      authorName={variant === 'colleague' ? getName(message.staffId ?? '') : undefined}
      text={message.text}
      timeLabel={formatTime(message.sentAt)}
      deliveryState={showsDelivery ? deliveryState : undefined}
      failureText="Not delivered"
      onRetry={() =>
        retry.submit({ conversationId: message.conversationId, messageId: message.id })
      }
    >
      {message.attachmentKey ? <AttachedPhoto message={message} /> : null}
    </MessageBubble>
  );
}
