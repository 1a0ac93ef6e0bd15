import { useMemo } from 'react';
import type { Conversation, Message } from '../../../../contracts/inbox/models';
import { ThreadSkeleton } from '../../../design-system';
import type { PagedLoadable } from '../../../hooks/data/useLiveQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useMembers } from '../../../hooks/useMembers';
import { useSession } from '../../../shared/context/SessionContext';
import { LoadableView } from '../../elements/LoadableView';
import { MessageList, ThreadLayout } from '../../elements/messages';
import { ConversationEventRow } from './ConversationEventRow';
import { ConversationMessage } from './ConversationMessage';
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
  const { formatDay } = useFormatter();
  const reply = useReply(conversation.id);
  const { outgoingMessage } = reply;

  const items = useMemo(() => {
    const stored = [...(messages.data ?? [])].reverse();
    const isOutgoingStored = stored.some(({ id }) => id === outgoingMessage?.id);
    return outgoingMessage && !isOutgoingStored ? [...stored, outgoingMessage] : stored;
  }, [messages.data, outgoingMessage]);

  function getAnnouncement({ sender, staffId, text }: Message): string | undefined {
    if (sender === 'system' || staffId === user.id) {
      return undefined;
    }
    const names = { customer: conversation.customerName, ai: 'AI', staff: getName(staffId ?? '') };
    return `${names[sender]}: ${text || 'Photo'}`;
  }

  return (
    <ThreadLayout>
      <LoadableView loadable={messages} skeleton={<ThreadSkeleton />} hasBanner={false}>
        {() => (
          <MessageList
            items={items}
            getKey={message => message.id}
            getTimeMs={message => message.sentAt}
            formatDay={formatDay}
            hasOlder={messages.hasMore}
            onLoadOlder={messages.loadMore}
            isOwnItem={message => message.staffId === user.id}
            getAnnouncement={getAnnouncement}
            renderItem={message =>
              message.event ? (
                <ConversationEventRow event={message.event} message={message} getName={getName} />
              ) : (
                <ConversationMessage key={message.id} message={message} getName={getName} />
              )
            }
          />
        )}
      </LoadableView>
      {conversation.assigneeId === user.id ? (
        <ReplyComposer conversation={conversation} reply={reply} nowMs={nowMs} />
      ) : (
        <TakeOverBar conversation={conversation} getName={getName} nowMs={nowMs} />
      )}
    </ThreadLayout>
  );
}
