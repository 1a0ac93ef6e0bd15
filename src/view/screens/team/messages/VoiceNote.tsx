import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { SECOND_MS } from '../../../../../contracts/durations';
import { AppText, IconButton, spacing, useToast } from '../../../../design-system';
import { useSession } from '../../../../shared/context/SessionContext';
import { selectIsInCall } from '../../../../shared/redux/calls/callSlice';
import { useAppDispatch, useAppSelector } from '../../../../shared/redux/hooks';
import { loadMedia } from '../../../../shared/redux/media/mediaCache';
import { getTeamMedia, type MediaMessage } from '../../../../shared/redux/team/teamMedia';
import { formatTimer } from '../../../../shared/utils/formatText';
import { useVoicePlayback } from './VoicePlaybackProvider';
import { Waveform } from './Waveform';

export const IN_CALL_MESSAGE = "Voice notes aren't available during a call.";

interface VoiceNoteProps {
  message: Extract<MediaMessage, { kind: 'voice' }>;
  isOwn: boolean;
}

export function VoiceNote({ message, isOwn }: VoiceNoteProps) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { user } = useSession();
  const isInCall = useAppSelector(selectIsInCall);
  const { playback, toggle } = useVoicePlayback();
  const ownPlayback = playback?.key === message.id ? playback : undefined;
  const isPlaying = ownPlayback?.status === 'playing';
  const durationMs = message.durationSec * SECOND_MS;

  function togglePlayback() {
    if (isInCall) {
      showToast(IN_CALL_MESSAGE, 'error');
      return;
    }
    void toggle({
      key: message.id,
      getSource: () => dispatch(loadMedia(user.id, getTeamMedia(message))),
    });
  }

  return (
    <View style={styles.row}>
      <IconButton
        variant={isOwn ? 'hero' : 'primary'}
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause voice note' : 'Play voice note'}
        isLoading={ownPlayback?.status === 'loading'}
        onPress={togglePlayback}
      />
      <Waveform
        waveform={message.waveform}
        progress={ownPlayback ? ownPlayback.positionMs / durationMs : 1}
        color={isOwn ? 'onHero' : 'action'}
      />
      <AppText variant="detail" color={isOwn ? 'onHeroMuted' : 'secondary'} style={styles.time}>
        {formatTimer(ownPlayback?.positionMs ?? durationMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: 3 },
  time: { minWidth: 30 },
});
