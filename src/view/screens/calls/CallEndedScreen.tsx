import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { CallSession } from '../../../../contracts/calls/models';
import { AppText, Icon } from '../../../design-system';
import { useMembers } from '../../../hooks/useMembers';
import { navigationRef } from '../../../navigation/navigationRef';
import { useServices } from '../../../shared/context/ServicesContext';
import type { CallOutcome } from '../../../shared/redux/calls/callOutcome';
import { callDismissed, selectCall } from '../../../shared/redux/calls/callSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { formatTimer } from '../../../shared/utils/formatText';
import { CallControl, CallControls } from './CallControls';
import { CallLayout } from './CallLayout';
import { OUTCOME_DISPLAY } from './labels';
import { StatusPill } from './StatusPill';

interface CallEndedScreenProps {
  session: CallSession;
  outcome: CallOutcome;
}

export function CallEndedScreen({ session, outcome }: CallEndedScreenProps) {
  const dispatch = useAppDispatch();
  const { connectedAtMs } = useAppSelector(selectCall);
  const [endedAtMs] = useState(useServices().backend.getServerTimeMs);
  const { getName } = useMembers();
  const { label, icon, text } = OUTCOME_DISPLAY[outcome];
  const colleagueName =
    outcome === 'answered_by_colleague' && session.answeredBy && getName(session.answeredBy);

  function openConversation() {
    navigationRef.navigate('Conversation', { conversationId: session.conversationId });
    dispatch(callDismissed());
  }

  return (
    <CallLayout
      customerName={session.customerName}
      footer={
        <CallControls>
          <CallControl label="Conversation" icon={MessageSquareText} onPress={openConversation} />
          <CallControl label="Done" icon={X} onPress={() => dispatch(callDismissed())} />
        </CallControls>
      }
    >
      {connectedAtMs !== null && (
        <AppText variant="bodyMedium" color="onHeroMuted">
          {formatTimer(endedAtMs - connectedAtMs)}
        </AppText>
      )}
      <StatusPill
        icon={<Icon icon={icon} size={16} color="onGold" />}
        label={label}
        text={colleagueName ? `${colleagueName} took the call.` : text}
      />
    </CallLayout>
  );
}
