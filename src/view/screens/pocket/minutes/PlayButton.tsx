import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet } from 'react-native';
import { AppText, Icon, PressableScale, sizes, spacing, Spinner } from '../../../../design-system';
import { formatTimer } from '../../../../shared/utils/formatText';
import type { MeetingPlayback } from './useMeetingPlayback';

/** Plays the recording from `positionMs`, and shows the running time while it plays. */
export function PlayButton({
  player,
  positionMs,
}: {
  player: MeetingPlayback;
  positionMs: number;
}) {
  const playback = player.playback?.originMs === positionMs ? player.playback : undefined;
  return (
    <PressableScale
      aria-label={playback ? 'Stop playing' : `Play from ${formatTimer(positionMs)}`}
      onPress={() => (playback ? player.stop() : player.playFrom(positionMs))}
      style={styles.button}
    >
      {playback?.isLoading ? (
        <Spinner />
      ) : (
        <Icon icon={playback ? Square : Play} size={14} color="action" />
      )}
      <AppText variant="detail" color="action" style={styles.time}>
        {formatTimer(Math.max(positionMs, playback?.positionMs ?? 0))}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  time: { fontVariant: ['tabular-nums'] },
});
