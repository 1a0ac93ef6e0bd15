import { View } from 'react-native';
import { MINUTE_MS } from '../../../../../contracts/durations';
import { MAX_MEETING_DURATION_MS } from '../../../../../contracts/pocket/minutes/limits';
import {
  AppText,
  createThemedStyles,
  HeroGradient,
  radius,
  spacing,
  useAnnouncement,
} from '../../../../design-system';
import { useAppSelector } from '../../../../shared/redux/hooks';
import {
  LEVEL_HISTORY_LENGTH,
  selectElapsedMs,
  selectLevels,
  type LocalMeeting,
} from '../../../../shared/redux/pocket/minutes/meetingsSlice';
import { formatTimer } from '../../../../shared/utils/formatText';
import { formatMeetingLength } from './labels';

const METER_HEIGHT = 72;
const BAR_WIDTH = 4;
const LIMIT_WARNING_MS = 10 * MINUTE_MS;

const STATUS_LABELS: Record<LocalMeeting['status'], string> = {
  recording: 'Recording',
  paused: 'Paused',
  stopping: 'Saving',
  stopped: 'Saving',
};

function getRecordingHint(elapsedMs: number): string {
  const remainingMs = MAX_MEETING_DURATION_MS - elapsedMs;
  return remainingMs <= LIMIT_WARNING_MS
    ? `Recording stops by itself in ${formatMeetingLength(remainingMs)}.`
    : 'You can lock the phone or use the rest of Tillside.';
}

function LevelMeter({ isRecording }: { isRecording: boolean }) {
  const styles = useStyles();
  const levels = useAppSelector(selectLevels);
  const paddingCount = LEVEL_HISTORY_LENGTH - levels.length;
  return (
    <View accessible role="img" aria-label="Microphone level" style={styles.meter}>
      {Array.from({ length: LEVEL_HISTORY_LENGTH }, (_, index) => {
        const level = isRecording ? (levels[index - paddingCount] ?? 0) : 0;
        const height = Math.max(BAR_WIDTH, level * METER_HEIGHT);
        return <View key={index} style={[styles.bar, isRecording && styles.liveBar, { height }]} />;
      })}
    </View>
  );
}

/** The status, timer and level meter. A separate component, because they render at 10 Hz. */
export function RecorderDisplay({ status }: { status: LocalMeeting['status'] }) {
  const styles = useStyles();
  const elapsedMs = useAppSelector(selectElapsedMs);
  const isRecording = status === 'recording';
  useAnnouncement(STATUS_LABELS[status]);
  return (
    <HeroGradient style={styles.hero}>
      <View style={styles.status}>
        <View style={[styles.dot, isRecording && styles.liveDot]} />
        <AppText variant="label" color="onHero">
          {STATUS_LABELS[status]}
        </AppText>
      </View>
      <AppText
        role="timer"
        variant="display"
        color="onHero"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.timer}
      >
        {formatTimer(elapsedMs)}
      </AppText>
      <LevelMeter isRecording={isRecording} />
      <AppText variant="subtitle" color="onHeroMuted" align="center">
        {isRecording
          ? getRecordingHint(elapsedMs)
          : 'Resume to carry on, or stop to get your minutes.'}
      </AppText>
    </HeroGradient>
  );
}

const useStyles = createThemedStyles(colors => ({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.heroFill,
  },
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.heroBorder },
  liveDot: { backgroundColor: colors.gold },
  timer: { alignSelf: 'stretch', fontSize: 56, lineHeight: 64, fontVariant: ['tabular-nums'] },
  meter: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: METER_HEIGHT,
  },
  bar: { width: BAR_WIDTH, borderRadius: radius.pill, backgroundColor: colors.heroBorder },
  liveBar: { backgroundColor: colors.gold },
}));
