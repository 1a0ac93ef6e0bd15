import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  joinTranscripts,
  type Minutes,
  type Transcript,
  type TranscriptLine,
} from '../../../../../contracts/pocket/minutes/models';
import { splitSearchWords } from '../../../../../contracts/search';
import {
  AppText,
  BottomBar,
  createThemedStyles,
  EmptyState,
  IconButton,
  PressableScale,
  ProgressBar,
  radius,
  SearchField,
  sizes,
  spacing,
} from '../../../../design-system';
import { useLiveDocument, useLiveQuery } from '../../../../hooks/data/useLiveQuery';
import type { ScreenProps } from '../../../../navigation/types';
import { getMinutesSource, getTranscriptsSource } from '../../../../services/backend/minutes';
import { useSession } from '../../../../shared/context/SessionContext';
import { formatTimer } from '../../../../shared/utils/formatText';
import { GroupedList } from '../../../elements/GroupedList';
import { LoadableView } from '../../../elements/LoadableView';
import { StackScreen } from '../../../elements/StackScreen';
import { useMeetingPlayback, type MeetingPlayback } from './useMeetingPlayback';

function TranscriptRow({ line, player }: { line: TranscriptLine; player: MeetingPlayback }) {
  const styles = useStyles();
  const positionMs = player.playback?.positionMs ?? -1;
  const isPlaying = line.startMs <= positionMs && positionMs <= line.endMs;
  return (
    <PressableScale
      accessibilityHint="Plays the recording from here"
      onPress={() => player.playFrom(line.startMs)}
      style={[styles.line, isPlaying && styles.playingLine]}
    >
      <AppText variant="detailStrong" color="action" style={styles.time}>
        {formatTimer(line.startMs)}
      </AppText>
      <AppText style={styles.fill}>{line.text}</AppText>
    </PressableScale>
  );
}

function PlayerBar({ player, durationMs }: { player: MeetingPlayback; durationMs: number }) {
  const styles = useStyles();
  const [stoppedAtMs, setStoppedAtMs] = useState(0);
  const { playback } = player;
  const positionMs = playback?.positionMs ?? stoppedAtMs;

  function togglePlayback() {
    if (playback) {
      setStoppedAtMs(positionMs);
      player.stop();
    } else {
      setStoppedAtMs(0);
      player.playFrom(positionMs);
    }
  }

  return (
    <BottomBar style={styles.bar}>
      <IconButton
        variant="primary"
        icon={playback ? Square : Play}
        label={playback ? 'Stop playing' : 'Play the recording'}
        isLoading={playback?.isLoading}
        onPress={togglePlayback}
      />
      <View style={styles.fill}>
        <ProgressBar label="Position in the recording" progress={positionMs / durationMs} />
      </View>
      <AppText variant="detail" color="secondary" style={styles.position}>
        {formatTimer(positionMs)} / {formatTimer(durationMs)}
      </AppText>
    </BottomBar>
  );
}

function TranscriptView({ minutes, transcripts }: { minutes: Minutes; transcripts: Transcript[] }) {
  const styles = useStyles();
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
      <GroupedList
        items={matches}
        renderRow={line => <TranscriptRow line={line} player={player} />}
        ListEmptyComponent={
          lines.length > 0 ? (
            <EmptyState
              illustration="search"
              title="No line has those words"
              text="They may have been misheard."
            />
          ) : (
            <EmptyState
              illustration="minutes"
              title="No transcript"
              text="You can still listen to the recording."
            />
          )
        }
      />
      <PlayerBar player={player} durationMs={minutes.durationMs} />
    </>
  );
}

export function TranscriptScreen({ route }: ScreenProps<'Transcript'>) {
  const { minutesId } = route.params;
  const { business, user } = useSession();
  const minutesQuery = useLiveDocument(getMinutesSource(business.id, minutesId));
  const transcriptsQuery = useLiveQuery(getTranscriptsSource(business.id, user.id, minutesId));
  return (
    <StackScreen title="Transcript" subtitle={minutesQuery.data?.title}>
      <LoadableView loadable={minutesQuery} hasBanner={false}>
        {minutes => (
          <LoadableView loadable={transcriptsQuery}>
            {transcripts => <TranscriptView minutes={minutes} transcripts={transcripts} />}
          </LoadableView>
        )}
      </LoadableView>
    </StackScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  line: {
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    margin: spacing.xs,
    padding: 10,
    borderRadius: radius.control,
  },
  playingLine: { backgroundColor: colors.fill.info },
  time: { minWidth: 40, paddingTop: 2, fontVariant: ['tabular-nums'] },
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center' },
  position: { fontVariant: ['tabular-nums'] },
}));
