import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import {
  AppText,
  createThemedStyles,
  Icon,
  IconButton,
  radius,
  sizes,
  spacing,
} from '../../../../design-system';
import { formatTimer } from '../../../../shared/utils/formatText';
import { Waveform } from '../messages/Waveform';
import type { VoiceRecording } from './useVoiceRecorder';

interface RecordingStatusProps {
  recording: VoiceRecording;
  isHeld: boolean;
  onCancel(): void;
}

/** Replaces the composer's input during a recording. */
export function RecordingStatus({ recording, isHeld, onCancel }: RecordingStatusProps) {
  const styles = useStyles();
  return (
    <>
      {!isHeld && <IconButton icon={Trash} label="Cancel recording" onPress={() => onCancel()} />}
      <View style={styles.status}>
        <View style={styles.indicator} />
        <AppText role="timer" variant="bodyMedium" style={styles.timer}>
          {formatTimer(recording.durationMs)}
        </AppText>
        <Waveform waveform={recording.waveform} progress={1} color="action" />
        {isHeld && (
          <View style={styles.hint}>
            <Icon icon={ChevronLeft} size={16} color="secondary" />
            <AppText variant="detail" color="secondary" style={styles.hintText}>
              Slide to cancel
            </AppText>
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.muted,
  },
  indicator: {
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.solidDanger,
  },
  timer: { flexShrink: 0, minWidth: 36 },
  hintText: { flexShrink: 1 },
  hint: { maxWidth: '60%', flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
}));
