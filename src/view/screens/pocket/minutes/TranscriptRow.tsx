import type { TranscriptLine } from '../../../../../contracts/pocket/minutes/models';
import {
  AppText,
  createThemedStyles,
  PressableScale,
  radius,
  sizes,
  spacing,
  useIsLargeText,
} from '../../../../design-system';
import { formatTimer } from '../../../../shared/utils/formatText';
import type { MeetingPlayback } from './useMeetingPlayback';

export function TranscriptRow({ line, player }: { line: TranscriptLine; player: MeetingPlayback }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const positionMs = player.playback?.positionMs ?? -1;
  const isPlaying = line.startMs <= positionMs && positionMs <= line.endMs;
  return (
    <PressableScale
      accessibilityHint="Plays the recording from here"
      onPress={() => player.playFrom(line.startMs)}
      style={[styles.line, !isLargeText && styles.row, isPlaying && styles.playingLine]}
    >
      <AppText variant="detailStrong" color="action" style={styles.time}>
        {formatTimer(line.startMs)}
      </AppText>
      <AppText style={!isLargeText && styles.text}>{line.text}</AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  line: {
    minHeight: sizes.touchTarget,
    margin: spacing.xs,
    padding: 10,
    borderRadius: radius.control,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  playingLine: { backgroundColor: colors.fill.info },
  time: { minWidth: 40, paddingTop: 2, fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
}));
