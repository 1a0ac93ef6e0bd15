import { StyleSheet } from 'react-native';
import { SECOND_MS } from '../../../../contracts/durations';
import { AppText, type TextColor, type TextVariant } from '../../../design-system';
import { useNow } from '../../../hooks/useNow';
import { formatTimer } from '../../../shared/utils/formatText';

interface CallTimerProps {
  startMs: number;
  variant: TextVariant;
  color: TextColor;
}

export function CallTimer({ startMs, ...textProps }: CallTimerProps) {
  // A shorter interval than the displayed unit, so that no second is skipped.
  const nowMs = useNow(SECOND_MS / 2);
  return (
    <AppText {...textProps} role="timer" style={styles.digits}>
      {formatTimer(nowMs - startMs)}
    </AppText>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
