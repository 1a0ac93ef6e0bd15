import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, BottomBar, IconButton, ProgressBar, spacing } from '../../../../design-system';
import { formatTimer } from '../../../../shared/utils/formatText';
import type { MeetingPlayback } from './useMeetingPlayback';

export function PlayerBar({ player, durationMs }: { player: MeetingPlayback; durationMs: number }) {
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
      <View style={styles.progress}>
        <ProgressBar label="Position in the recording" progress={positionMs / durationMs} />

        <AppText variant="detail" color="secondary" style={styles.position}>
          {formatTimer(positionMs)} / {formatTimer(durationMs)}
        </AppText>
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  progress: { flex: 1, gap: spacing.xs, paddingTop: spacing.sm },
  position: { fontVariant: ['tabular-nums'] },
});
