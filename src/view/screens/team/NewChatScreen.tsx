import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getDirectChannelId } from '../../../../contracts/team/channelIds';
import { SearchField, spacing, type EmptyStateProps } from '../../../design-system';
import { useMembers } from '../../../hooks/useMembers';
import type { ScreenProps } from '../../../navigation/types';
import { useSession } from '../../../shared/context/SessionContext';
import { matchesSearch } from '../../../shared/utils/matchesSearch';
import { ColleagueRow } from '../../elements/ColleagueRow';
import { GroupedList } from '../../elements/GroupedList';
import { LoadableView } from '../../elements/LoadableView';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { StackScreen } from '../../elements/StackScreen';

const NO_COLLEAGUES: EmptyStateProps = {
  illustration: 'team',
  title: 'No colleagues yet',
  text: "They show up here once they're added to the business account.",
};
const NO_MATCH: EmptyStateProps = {
  illustration: 'search',
  title: 'No colleague found',
  text: 'Try the start of a first or last name.',
};

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>) {
  const { user } = useSession();
  const { colleagues, query } = useMembers();
  const [searchText, setSearchText] = useState('');
  const matches = colleagues.filter(({ displayName }) => matchesSearch(displayName, searchText));

  return (
    <StackScreen title="New direct chat" subtitle="Only the two of you can read it">
      <OfflineBanner loadable={query} />
      <SearchField
        placeholder="Search colleagues"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <LoadableView
        loadable={{ ...query, data: query.data && matches }}
        hasBanner={false}
        empty={colleagues.length === 0 ? NO_COLLEAGUES : NO_MATCH}
      >
        {items => (
          <GroupedList
            items={items}
            renderRow={colleague => (
              <ColleagueRow
                colleague={colleague}
                onPress={() =>
                  navigation.replace('TeamThread', {
                    channelId: getDirectChannelId(user.id, colleague.id),
                  })
                }
              />
            )}
          />
        )}
      </LoadableView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
});
