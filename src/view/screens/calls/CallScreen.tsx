import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CallSession } from '../../../../contracts/calls/models';
import { IconButton, Spinner } from '../../../design-system';
import { navigationRef } from '../../../navigation/navigationRef';
import {
  callEnded,
  minimizedChanged,
  muteToggled,
  selectCall,
  speakerToggled,
} from '../../../shared/redux/calls/callSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { CallControl, CallControls } from './CallControls';
import { CallLayout } from './CallLayout';
import { CallTimer } from './CallTimer';
import { PROGRESS_LABELS } from './labels';
import { StatusPill } from './StatusPill';
import { SummaryCard } from './SummaryCard';

const DOUBLE_TAP_WINDOW_MS = 600;

export function CallScreen({ session }: { session: CallSession }) {
  const dispatch = useAppDispatch();
  const { phase, connectedAtMs, isMuted, isSpeakerOn } = useAppSelector(selectCall);
  const [openedAtMs] = useState(Date.now);

  // Hang up appears where Answer was, so a double tap on Answer would end the call.
  function hangUp() {
    if (phase !== 'connecting' || Date.now() - openedAtMs > DOUBLE_TAP_WINDOW_MS) {
      dispatch(callEnded('hung_up'));
    }
  }

  function openConversation() {
    navigationRef.navigate('Conversation', { conversationId: session.conversationId });
    dispatch(minimizedChanged(true));
  }

  return (
    <CallLayout
      customerName={session.customerName}
      header={
        <View style={styles.header}>
          <IconButton
            label="Minimise call"
            icon={ChevronDown}
            variant="hero"
            onPress={() => dispatch(minimizedChanged(true))}
          />
          <IconButton
            label="Open conversation"
            icon={MessageSquareText}
            variant="hero"
            onPress={openConversation}
          />
        </View>
      }
      footer={
        <CallControls>
          <CallControl
            label="Mute"
            icon={MicOff}
            isOn={isMuted}
            onPress={() => dispatch(muteToggled())}
          />
          <CallControl
            label="Speaker"
            icon={Volume2}
            isOn={isSpeakerOn}
            onPress={() => dispatch(speakerToggled())}
          />
          <CallControl label="Hang up" icon={Phone} variant="danger" onPress={hangUp} />
        </CallControls>
      }
    >
      {connectedAtMs !== null && (
        <CallTimer startMs={connectedAtMs} variant="bodyMedium" color="onHeroMuted" />
      )}
      {(phase === 'connecting' || phase === 'reconnecting') && (
        <StatusPill
          icon={<Spinner color="onGold" />}
          label={PROGRESS_LABELS[phase]}
          text={phase === 'reconnecting' ? 'Stay on the line. No need to redial.' : undefined}
        />
      )}
      <SummaryCard summary={session.summary} />
    </CallLayout>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, flexDirection: 'row', justifyContent: 'space-between' },
});
