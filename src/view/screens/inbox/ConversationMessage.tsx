import type { Message } from '../../../../contracts/inbox/models';
import { MEGABYTE } from '../../../../contracts/media';
import { useAction } from '../../../hooks/useAction';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSession } from '../../../shared/context/SessionContext';
import type { StoredMedia } from '../../../shared/redux/media/mediaCache';
import { MessageBubble, StoredPhoto, type MessageBubbleProps } from '../../elements/messages';
import { memoizeRow } from '../../elements/memoizeRow';

/** A message does not record the size or the type of its photo. Decoders detect the type. */
function getPhotoMedia({ conversationId, id: messageId }: Message, key: string): StoredMedia {
  return {
    key,
    extension: 'jpeg',
    byteCount: MEGABYTE,
    getUrl: backend => backend.callAction('getAttachmentUrl', { conversationId, messageId }),
  };
}

function getVariant({ sender, staffId }: Message, userId: string): MessageBubbleProps['variant'] {
  if (sender === 'staff') {
    return staffId === userId ? 'own' : 'colleague';
  }
  return sender === 'ai' ? 'ai' : 'incoming';
}

export const ConversationMessage = memoizeRow(function ConversationMessageContent({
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
      {message.attachmentKey ? (
        <StoredPhoto media={getPhotoMedia(message, message.attachmentKey)} />
      ) : null}
    </MessageBubble>
  );
});
