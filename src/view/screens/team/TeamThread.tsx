import { useMemo } from 'react';
import { SHOP_CHANNEL_ID } from '../../../../contracts/team/channelIds';
import { getMessagePreview } from '../../../../contracts/team/messagePreview';
import { AppText, BottomBar, ThreadSkeleton } from '../../../design-system';
import { usePagedQuery } from '../../../hooks/data/useLiveQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { getTeamMessagesSource } from '../../../services/backend/team';
import { useSession } from '../../../shared/context/SessionContext';
import { selectIsOnline } from '../../../shared/redux/connectionSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectOutboxEntries } from '../../../shared/redux/team/outboxSlice';
import { LoadableView } from '../../elements/LoadableView';
import { MessageList, ThreadLayout } from '../../elements/messages';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { ChatNotFound } from './ChatNotFound';
import { TeamComposer } from './composer/TeamComposer';
import { TeamMessageBubble } from './messages/TeamMessageBubble';
import { buildThreadItems, type ThreadItem } from './threadItems';
import { useUnreadMarker } from './useUnreadMarker';

const getItemKey = (item: ThreadItem) => item.message.id;
const getItemTimeMs = (item: ThreadItem) => item.timeMs;

interface TeamThreadProps {
  channelId: string;
  getName(userId: string): string;
  hasColleagueLeft: boolean;
}

export function TeamThread({ channelId, getName, hasColleagueLeft }: TeamThreadProps) {
  const { business, user } = useSession();
  const { formatDay } = useFormatter();
  const isOnline = useAppSelector(selectIsOnline);
  const outboxEntries = useAppSelector(selectOutboxEntries);
  const messages = usePagedQuery(getTeamMessagesSource(business.id, channelId));
  const { wasUnread, firstUnreadId } = useUnreadMarker(channelId, messages);
  const isShopChannel = channelId === SHOP_CHANNEL_ID;

  const items = useMemo(() => {
    const entries = outboxEntries.filter(({ message }) => message.channelId === channelId);
    // Queued messages are shown even if the thread has never loaded on this phone.
    return messages.data || entries.length > 0
      ? buildThreadItems(messages.data ?? [], entries)
      : undefined;
  }, [channelId, messages.data, outboxEntries]);
  const loadable = { ...messages, data: items };

  if (hasColleagueLeft && items?.length === 0) {
    return <ChatNotFound />;
  }
  return (
    <>
      <OfflineBanner loadable={loadable} />
      <ThreadLayout>
        <LoadableView
          loadable={loadable}
          hasBanner={false}
          skeleton={<ThreadSkeleton />}
          empty={{
            illustration: 'team',
            title: 'No messages yet',
            text: isShopChannel
              ? 'Everyone in the shop can read this chat.'
              : 'Only the two of you can read this chat.',
          }}
        >
          {loadedItems => (
            <MessageList
              // A list that was mounted with the mirror's page mounts again at the unread marker.
              key={wasUnread ? 'unread' : 'read'}
              items={loadedItems}
              getKey={getItemKey}
              getTimeMs={getItemTimeMs}
              formatDay={formatDay}
              hasOlder={messages.hasMore && isOnline}
              onLoadOlder={messages.loadMore}
              unreadMarkerKey={firstUnreadId}
              isOwnItem={({ outboxEntry }) => outboxEntry !== undefined}
              getAnnouncement={({ message }) =>
                message.authorId === user.id
                  ? undefined
                  : `${getName(message.authorId)}: ${message.text || getMessagePreview(message)}`
              }
              renderItem={({ message, timeMs, outboxEntry }) => (
                <TeamMessageBubble
                  key={message.id}
                  message={message}
                  timeMs={timeMs}
                  outboxEntry={outboxEntry}
                  isOwn={message.authorId === user.id}
                  authorName={isShopChannel ? getName(message.authorId) : undefined}
                />
              )}
            />
          )}
        </LoadableView>
        {hasColleagueLeft ? (
          <BottomBar>
            <AppText color="secondary" align="center">
              This colleague has left the shop. You can still read your chat.
            </AppText>
          </BottomBar>
        ) : (
          <TeamComposer channelId={channelId} />
        )}
      </ThreadLayout>
    </>
  );
}
