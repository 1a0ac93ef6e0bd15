import type { Conversation, Message } from '../../../../contracts/inbox/models';
import type { PagedLoadable } from '../../../hooks/data/useLiveQuery';
import { useMembers } from '../../../hooks/useMembers';
import { useSession } from '../../../shared/context/SessionContext';
import { ThreadLayout } from '../../elements/messages';
import { ConversationMessageList } from './ConversationMessageList';
import { ReplyComposer } from './ReplyComposer';
import { TakeOverBar } from './TakeOverBar';
import { useReply } from './useReply';

interface ConversationThreadProps {
  conversation: Conversation;
  messages: PagedLoadable<Message>;
  nowMs: number;
}

export function ConversationThread({ conversation, messages, nowMs }: ConversationThreadProps) {
  const { user } = useSession();
  const { getName } = useMembers();
  const reply = useReply(conversation.id);

  return (
    <ThreadLayout>
      <ConversationMessageList
        customerName={conversation.customerName}
        messages={messages}
        outgoingMessage={reply.outgoingMessage}
        getName={getName}
      />
      {conversation.assigneeId === user.id ? (
        <ReplyComposer conversation={conversation} reply={reply} nowMs={nowMs} />
      ) : (
        <TakeOverBar conversation={conversation} getName={getName} nowMs={nowMs} />
      )}
    </ThreadLayout>
  );
}
