import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  ChipGroup,
  SearchField,
  spacing,
  useIsLargeText,
  type EmptyStateProps,
} from '../../../design-system';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useFormatter } from '../../../hooks/useFormatter';
import { useMembers } from '../../../hooks/useMembers';
import { useNow } from '../../../hooks/useNow';
import { GroupedList } from '../../elements/GroupedList';
import { LoadableView } from '../../elements/LoadableView';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { TabScreen } from '../../elements/TabScreen';
import { DeletionBanner } from '../account/DeletionBanner';
import { ConversationRow } from './ConversationRow';
import { CLOCK_INTERVAL_MS, getWaitingTime } from './labels';
import { NotificationPrompt } from './NotificationPrompt';
import { OnDutyToggle } from './OnDutyToggle';
import { useConversations, type InboxFilter } from './useConversations';
import { useWaitingCount } from './useWaitingCount';

const EMPTY_STATES: Record<InboxFilter | 'search', EmptyStateProps> = {
  all: {
    illustration: 'conversations',
    title: 'No conversations yet',
    text: 'When a customer writes on your website or messaging app, it shows up here.',
  },
  needsPerson: {
    illustration: 'conversations',
    title: 'Nobody is waiting',
    text: 'Customers who need a person show up here.',
  },
  mine: {
    illustration: 'conversations',
    title: 'You have no conversations',
    text: 'Those that you take over, or that a colleague transfers to you, show up here.',
  },
  search: {
    illustration: 'search',
    title: 'No customer found',
    text: 'Try the start of a name, an e-mail address or part of a phone number.',
  },
};

export function InboxScreen() {
  const [filter, setFilter] = useState<InboxFilter>('all');
  const [searchText, setSearchText] = useState('');
  const activeSearch = useDebouncedValue(searchText.trim());
  const conversations = useConversations(filter, activeSearch);
  const waitingCount = useWaitingCount();
  const { getName } = useMembers();
  const { formatRecentTime } = useFormatter();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const isLargeText = useIsLargeText();

  return (
    <TabScreen title="Inbox" actions={<OnDutyToggle />}>
      <ScrollView
        alwaysBounceVertical={false}
        style={[styles.banners, isLargeText && styles.largeBanners]}
      >
        <DeletionBanner />
        <OfflineBanner loadable={conversations} />
        <NotificationPrompt />
      </ScrollView>

      <SearchField
        placeholder="Search customers"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      {activeSearch === '' && (
        <ChipGroup
          label="Filter"
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'all', label: 'All' },
            { value: 'needsPerson', label: 'Needs person', count: waitingCount },
            { value: 'mine', label: 'Mine' },
          ]}
        />
      )}

      <LoadableView
        loadable={conversations}
        hasBanner={false}
        empty={EMPTY_STATES[activeSearch ? 'search' : filter]}
      >
        {items => (
          <GroupedList
            key={filter}
            items={items}
            hasMore={conversations.hasMore}
            onLoadMore={conversations.loadMore}
            renderRow={conversation => (
              <ConversationRow
                conversation={conversation}
                getName={getName}
                timeLabel={formatRecentTime(conversation.lastMessageAt)}
                waitingTime={
                  conversation.status === 'needs_person'
                    ? getWaitingTime(conversation, nowMs)
                    : undefined
                }
              />
            )}
          />
        )}
      </LoadableView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  banners: { flexGrow: 0, flexShrink: 0 },
  // Without a limit, large banners would leave no height for the list.
  largeBanners: { maxHeight: '25%' },
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
