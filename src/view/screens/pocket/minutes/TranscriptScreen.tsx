import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  joinTranscripts,
  type Minutes,
  type Transcript,
} from '../../../../../contracts/pocket/minutes/models';
import { splitSearchWords } from '../../../../../contracts/search';
import {
  EmptyState,
  ListSkeleton,
  SearchField,
  spacing,
  type EmptyStateProps,
} from '../../../../design-system';
import { useLiveDocument, useLiveQuery } from '../../../../hooks/data/useLiveQuery';
import type { ScreenProps } from '../../../../navigation/types';
import { getMinutesSource, getTranscriptsSource } from '../../../../services/backend/minutes';
import { useSession } from '../../../../shared/context/SessionContext';
import { GroupedList } from '../../../elements/GroupedList';
import { LoadableView } from '../../../elements/LoadableView';
import { ScreenScrollView } from '../../../elements/ScreenScrollView';
import { StackScreen } from '../../../elements/StackScreen';
import { MINUTES_NOT_FOUND } from './labels';
import { PlayerBar } from './PlayerBar';
import { TranscriptRow } from './TranscriptRow';
import { useMeetingPlayback } from './useMeetingPlayback';

const NO_MATCH: EmptyStateProps = {
  illustration: 'search',
  title: 'No line has those words',
  text: 'They may have been misheard.',
};

const NO_TRANSCRIPT: EmptyStateProps = {
  illustration: 'minutes',
  title: 'No transcript',
  text: 'You can still listen to the recording.',
};

function TranscriptView({ minutes, transcripts }: { minutes: Minutes; transcripts: Transcript[] }) {
  const player = useMeetingPlayback(minutes);
  const [searchText, setSearchText] = useState('');
  const lines = useMemo(
    () =>
      joinTranscripts(transcripts).map(line => ({
        ...line,
        id: String(line.startMs),
        searchText: splitSearchWords(line.text).join(' '),
      })),
    [transcripts],
  );
  const matches = useMemo(() => {
    const searchWords = splitSearchWords(searchText);
    return lines.filter(line => searchWords.every(word => line.searchText.includes(word)));
  }, [lines, searchText]);

  return (
    <>
      {lines.length > 0 && (
        <View style={styles.search}>
          <SearchField
            placeholder="Search the transcript"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      {matches.length > 0 ? (
        <GroupedList
          items={matches}
          renderRow={line => <TranscriptRow line={line} player={player} />}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState {...(lines.length > 0 ? NO_MATCH : NO_TRANSCRIPT)} />
        </ScreenScrollView>
      )}
      <PlayerBar player={player} durationMs={minutes.durationMs} />
    </>
  );
}

export function TranscriptScreen({ route }: ScreenProps<'Transcript'>) {
  const { minutesId } = route.params;
  const { business, user } = useSession();
  const minutesQuery = useLiveDocument(getMinutesSource(business.id, minutesId));
  const transcriptsQuery = useLiveQuery(getTranscriptsSource(business.id, user.id, minutesId));
  const skeleton = <ListSkeleton rowCount={8} hasAvatars={false} />;
  return (
    <StackScreen title="Transcript" subtitle={minutesQuery.data?.title}>
      <LoadableView
        loadable={minutesQuery}
        skeleton={skeleton}
        hasBanner={false}
        empty={MINUTES_NOT_FOUND}
      >
        {minutes => (
          <LoadableView loadable={transcriptsQuery} skeleton={skeleton}>
            {transcripts => <TranscriptView minutes={minutes} transcripts={transcripts} />}
          </LoadableView>
        )}
      </LoadableView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
