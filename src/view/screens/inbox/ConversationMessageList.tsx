import { memo, useMemo } from 'react';
import type { Message } from '../../../../contracts/inbox/models';
import { ThreadSkeleton } from '../../../design-system';
import type { PagedLoadable } from '../../../hooks/data/useLiveQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSession } from '../../../shared/context/SessionContext';
import { LoadableView } from '../../elements/LoadableView';
import { MessageList } from '../../elements/messages';
import { ConversationEventRow } from './ConversationEventRow';
import { ConversationMessage } from './ConversationMessage';

const getKey = (message: Message) => message.id;
const getTimeMs = (message: Message) => message.sentAt;

interface ConversationMessageListProps {
  customerName: string;
  messages: PagedLoadable<Message>;
  outgoingMessage: Message | undefined;
  getName(userId: string): string;
}

/** Does not render again with its thread, which renders at each keystroke of the reply. */
export const ConversationMessageList = memo(function ConversationMessageListContent({
  customerName,
  messages,
  outgoingMessage,
  getName,
}: ConversationMessageListProps) {
  const { user } = useSession();
  const { formatDay } = useFormatter();

  const items = useMemo(() => {
    const stored = [...(messages.data ?? [])].reverse();
    const isOutgoingStored = stored.some(({ id }) => id === outgoingMessage?.id);
    return outgoingMessage && !isOutgoingStored ? [...stored, outgoingMessage] : stored;
  }, [messages.data, outgoingMessage]);

  function getAnnouncement({ sender, staffId, text }: Message): string | undefined {
    if (sender === 'system' || staffId === user.id) {
      return undefined;
    }
    const names = { customer: customerName, ai: 'AI', staff: getName(staffId ?? '') };
    return `${names[sender]}: ${text || 'Photo'}`;
  }

  return (
    <LoadableView loadable={messages} skeleton={<ThreadSkeleton />} hasBanner={false}>
      {() => (
        <MessageList
          items={items}
          getKey={getKey}
          getTimeMs={getTimeMs}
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
  );
});
