import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import ImageIcon from 'lucide-react-native/icons/image';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { MAX_MESSAGE_LENGTH, type Conversation } from '../../../../contracts/inbox/models';
import { getReplyWindowRemainingMs } from '../../../../contracts/inbox/replyWindow';
import { ActionSheet, Banner, IconButton } from '../../../design-system';
import { selectIsOnline } from '../../../shared/redux/connectionSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { Composer, DraftPhotoPreview } from '../../elements/messages';
import { AssigneeActions } from './AssigneeActions';
import { joinDraftText } from './replyDraft';
import { SavedRepliesSheet } from './SavedRepliesSheet';
import type { Reply } from './useReply';

interface ReplyComposerProps {
  conversation: Conversation;
  reply: Reply;
  nowMs: number;
}

export function ReplyComposer({ conversation, reply, nowMs }: ReplyComposerProps) {
  const isOnline = useAppSelector(selectIsOnline);
  const [openSheet, setOpenSheet] = useState<'attach' | 'savedReplies'>();
  const isWindowOpen =
    getReplyWindowRemainingMs(conversation.channel, conversation.lastCustomerMessageAt, nowMs) > 0;
  const closeSheet = () => setOpenSheet(undefined);
  const openSavedReplies = () => setOpenSheet('savedReplies');

  return (
    <>
      <Composer
        placeholder="Message"
        text={reply.text}
        onChangeText={reply.setText}
        maxLength={MAX_MESSAGE_LENGTH}
        canSendEmpty={reply.photo !== undefined}
        isSendDisabled={!isOnline || !isWindowOpen}
        isSending={reply.isSending}
        onSend={() => reply.send()}
        onAttach={() => !reply.isSending && setOpenSheet('attach')}
        idleAction={
          <IconButton icon={MessageSquareText} label="Saved replies" onPress={openSavedReplies} />
        }
        header={
          <>
            {!isWindowOpen && (
              <Banner
                tone="warning"
                icon={Clock}
                text="The messaging app only allows replies within 24 hours. You can send again when they write."
              />
            )}
            {reply.text === '' && !reply.photo && <AssigneeActions conversation={conversation} />}
            {reply.photo && <DraftPhotoPreview photo={reply.photo} onRemove={reply.removePhoto} />}
          </>
        }
      />
      <ActionSheet
        isVisible={openSheet === 'attach'}
        onClose={closeSheet}
        title="Add to your reply"
        options={[
          { label: 'Take a photo', icon: Camera, onPress: () => reply.attachPhoto('camera') },
          { label: 'Choose a photo', icon: ImageIcon, onPress: () => reply.attachPhoto('library') },
          { label: 'Use a saved reply', icon: MessageSquareText, onPress: openSavedReplies },
        ]}
      />
      <SavedRepliesSheet
        isVisible={openSheet === 'savedReplies'}
        onClose={closeSheet}
        onSelect={answer => {
          closeSheet();
          reply.setText(joinDraftText(reply.text, answer));
        }}
      />
    </>
  );
}
