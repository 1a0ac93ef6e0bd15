import type { ErrorDetails } from '../../../../../contracts/errors';
import { ProgressBar, useConfirm } from '../../../../design-system';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useSubmit } from '../../../../hooks/useSubmit';
import { getErrorMessage } from '../../../../shared/errors/getErrorMessage';
import { useAppDispatch, useAppSelector } from '../../../../shared/redux/hooks';
import { selectUploadProgress } from '../../../../shared/redux/team/outboxSlice';
import { discardMessage, queueMessage } from '../../../../shared/redux/team/outboxThunks';
import { getTeamMedia } from '../../../../shared/redux/team/teamMedia';
import { memoizeRow } from '../../../elements/memoizeRow';
import { MessageBubble, StoredPhoto } from '../../../elements/messages';
import type { ThreadItem } from '../threadItems';
import { FileAttachment } from './FileAttachment';
import { VoiceNote } from './VoiceNote';

function getFailureText(error: ErrorDetails): string {
  const cause =
    error.code === 'forbidden' ? "You can't write in this chat any more." : getErrorMessage(error);
  return `Not sent. ${cause}`;
}

interface TeamMessageBubbleProps extends ThreadItem {
  isOwn: boolean;
  authorName?: string;
}

export const TeamMessageBubble = memoizeRow(function TeamMessageBubbleContent({
  message,
  timeMs,
  outboxEntry,
  isOwn,
  authorName,
}: TeamMessageBubbleProps) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { formatTime } = useFormatter();
  const uploadProgress = useAppSelector(state => selectUploadProgress(state, message.id));
  const retry = useSubmit(() => dispatch(queueMessage(message)), { isLocal: true });
  const discard = useSubmit(
    async () => {
      const isConfirmed = await confirm({
        title: 'Delete this message?',
        text: "It hasn't been sent, so nobody else has it.",
        confirmLabel: 'Delete message',
        isDestructive: true,
      });
      if (isConfirmed && outboxEntry) {
        await dispatch(discardMessage(outboxEntry));
      }
    },
    { isLocal: true },
  );

  return (
    <MessageBubble
      variant={isOwn ? 'own' : 'incoming'}
      authorName={authorName}
      text={message.text}
      timeLabel={formatTime(timeMs)}
      deliveryState={isOwn ? (outboxEntry?.state ?? 'sent') : undefined}
      failureText={outboxEntry?.state === 'failed' ? getFailureText(outboxEntry.error) : undefined}
      onRetry={() => retry.submit()}
      onDelete={() => discard.submit()}
    >
      {message.kind === 'photo' && (
        <StoredPhoto media={getTeamMedia(message)} width={message.width} height={message.height} />
      )}
      {message.kind === 'voice' && <VoiceNote message={message} isOwn={isOwn} />}
      {message.kind === 'file' && <FileAttachment message={message} isOwn={isOwn} />}
      {outboxEntry && uploadProgress !== undefined && (
        <ProgressBar label="Uploading" progress={uploadProgress} color="success" />
      )}
    </MessageBubble>
  );
});
