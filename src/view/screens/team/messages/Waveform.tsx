import { StyleSheet, View } from 'react-native';
import { useTheme, type TextColor } from '../../../../design-system';

const BAR_WIDTH = 3;
const BAR_PITCH = 5;
const MIN_BAR_HEIGHT = 4;
const HEIGHT_PER_LEVEL = 2.5;

interface WaveformProps {
  /** One digit per bar. */
  waveform: string;
  /** The fraction of the bars that is drawn at full opacity. */
  progress: number;
  color: TextColor;
}

export function Waveform({ waveform, progress, color }: WaveformProps) {
  const backgroundColor = useTheme().colors.text[color];
  return (
    <View aria-hidden style={[styles.bars, { width: waveform.length * BAR_PITCH }]}>
      {Array.from(waveform, (level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor, height: MIN_BAR_HEIGHT + Number(level) * HEIGHT_PER_LEVEL },
            index >= progress * waveform.length && styles.unplayed,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1,
    overflow: 'hidden',
  },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
  unplayed: { opacity: 0.3 },
});
