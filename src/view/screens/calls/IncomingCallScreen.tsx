import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { listRingingUserIds, type CallSession } from '../../../../contracts/calls/models';
import { AppText, Banner, brandColors, Icon, radius, spacing } from '../../../design-system';
import { useServices } from '../../../shared/context/ServicesContext';
import { selectCall, type AnswerFailure } from '../../../shared/redux/calls/callSlice';
import { answerCall, declineCall } from '../../../shared/redux/calls/callThunks';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { CHANNEL_DISPLAY } from '../inbox/labels';
import { CallControl, CallControls } from './CallControls';
import { CallLayout } from './CallLayout';
import { SummaryCard } from './SummaryCard';

function AnswerFailureBanner({ failure }: { failure: AnswerFailure }) {
  const { permissions } = useServices().device;
  switch (failure) {
    case 'offline':
      return <Banner tone="error" icon={WifiOff} title="You're offline" />;
    case 'microphone_unavailable':
      return <Banner tone="error" icon={MicOff} text="The microphone didn't start. Try again." />;
    case 'microphone_denied':
      return (
        <Banner
          tone="error"
          icon={MicOff}
          title="The microphone is turned off"
          action={{ label: 'Enable in Settings', onPress: permissions.openSettings }}
        />
      );
  }
}

export function IncomingCallScreen({ session }: { session: CallSession }) {
  const dispatch = useAppDispatch();
  const { answerFailure } = useAppSelector(selectCall);
  const channel = CHANNEL_DISPLAY[session.channel];
  const ringingCount = listRingingUserIds(session).length;

  return (
    <CallLayout
      isRinging
      customerName={session.customerName}
      header={
        <View style={styles.channel}>
          <Icon icon={channel.icon} size={14} color="onHero" />
          <AppText variant="detailStrong" color="onHero">
            {channel.label} call
          </AppText>
        </View>
      }
      footer={
        <>
          {answerFailure && <AnswerFailureBanner failure={answerFailure} />}
          <CallControls>
            <CallControl
              label="Decline"
              icon={Phone}
              variant="danger"
              onPress={() => dispatch(declineCall())}
            />
            <CallControl
              label="Answer"
              icon={Phone}
              variant="success"
              onPress={() => dispatch(answerCall())}
            />
          </CallControls>
        </>
      }
    >
      <AppText color="onHeroMuted" align="center">
        {ringingCount > 1 ? `Ringing ${ringingCount} people on duty` : 'Ringing only you'}
      </AppText>
      <SummaryCard summary={session.summary} />
    </CallLayout>
  );
}

const styles = StyleSheet.create({
  channel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radius.badge,
    backgroundColor: brandColors.heroFill,
  },
});
