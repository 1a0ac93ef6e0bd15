import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../../design-system';
import { callDismissed, minimizedChanged, selectCall } from '../../../shared/redux/calls/callSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { CallBar } from './CallBar';
import { CallEndedScreen } from './CallEndedScreen';
import { CallScreen } from './CallScreen';
import { FullScreenOverlay } from './FullScreenOverlay';
import { getCallAnnouncement } from './getCallAnnouncement';
import { IncomingCallScreen } from './IncomingCallScreen';

/** Shows the current call over `children`, or as a bar above them. No navigation state changes. */
export function CallLayer({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const call = useAppSelector(selectCall);
  const { phase, session, outcome, isMinimized } = call;
  useAnnouncement(getCallAnnouncement(call));

  return (
    <View style={styles.fill}>
      {session && isMinimized && <CallBar session={session} />}
      {/* The bar covers the top safe area. */}
      <SafeAreaInsetsContext value={isMinimized ? { ...insets, top: 0 } : insets}>
        <View style={styles.fill}>{children}</View>
      </SafeAreaInsetsContext>
      {session && !isMinimized && (
        <FullScreenOverlay
          label={`Call with ${session.customerName}`}
          onBack={() => dispatch(outcome ? callDismissed() : minimizedChanged(true))}
        >
          {phase === 'ringing' && <IncomingCallScreen session={session} />}
          {phase !== 'ringing' && !outcome && <CallScreen session={session} />}
          {outcome && <CallEndedScreen session={session} outcome={outcome} />}
        </FullScreenOverlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
