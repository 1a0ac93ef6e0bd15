import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import { Pressable, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CallSession } from '../../../../contracts/calls/models';
import { AppText, brandColors, Icon, motion, sizes, spacing } from '../../../design-system';
import {
  minimizedChanged,
  selectCall,
  type CallSliceState,
} from '../../../shared/redux/calls/callSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { CallTimer } from './CallTimer';
import { OUTCOME_DISPLAY, PROGRESS_LABELS } from './labels';

/** Returns undefined while audio flows. */
function getStatusLabel({ phase, outcome }: CallSliceState): string | undefined {
  if (phase === 'connecting' || phase === 'reconnecting') {
    return PROGRESS_LABELS[phase];
  }
  return outcome ? OUTCOME_DISPLAY[outcome].label : undefined;
}

/** Reopens a minimised call when it is pressed. */
export function CallBar({ session }: { session: CallSession }) {
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const call = useAppSelector(selectCall);
  const statusLabel = getStatusLabel(call);
  const color = statusLabel ? 'onGold' : 'onHero';
  const details = [session.customerName, statusLabel, call.isMuted && 'muted'].filter(Boolean);

  return (
    <View style={[statusLabel ? styles.interrupted : styles.active, { paddingTop: top }]}>
      <StatusBar barStyle={statusLabel ? 'dark-content' : 'light-content'} />
      <Pressable
        role="button"
        aria-label={`Return to call: ${details.join(', ')}`}
        onPress={() => dispatch(minimizedChanged(false))}
        style={({ pressed }) => [styles.bar, pressed && styles.pressed]}
      >
        <Icon icon={call.isMuted ? MicOff : Phone} size={18} color={color} />
        <AppText variant="label" color={color} numberOfLines={1} style={styles.name}>
          {session.customerName}
        </AppText>
        {statusLabel || call.connectedAtMs === null ? (
          <AppText variant="label" color={color}>
            {statusLabel}
          </AppText>
        ) : (
          <CallTimer startMs={call.connectedAtMs} variant="label" color={color} />
        )}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  active: { backgroundColor: brandColors.solidSuccess },
  interrupted: { backgroundColor: brandColors.gold },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.screen,
  },
  pressed: { opacity: motion.pressOpacity },
  name: { flex: 1 },
});
