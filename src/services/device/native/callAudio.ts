import { Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { RING_TIMEOUT_MS } from '../../../../contracts/calls/models';
import { SECOND_MS } from '../../../../contracts/durations';
import type { AudioRecorder } from '../audioRecorder';
import type { CallAudio } from '../callAudio';

const RING_TIMEOUT_SEC = RING_TIMEOUT_MS / SECOND_MS;
/** iOS plays a pattern once, so this one lasts for the whole ring. */
const VIBRATION_PATTERN_MS = [0, ...Array<number>(RING_TIMEOUT_SEC).fill(SECOND_MS)];

export function createNativeCallAudio(recorder: Pick<AudioRecorder, 'isBusy'>): CallAudio {
  return {
    startRinging() {
      // On iOS, the ringtone switches the audio session to playback, which ends a recording.
      if (recorder.isBusy()) {
        Vibration.vibrate(VIBRATION_PATTERN_MS);
      } else {
        InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RING_TIMEOUT_SEC);
      }
    },
    stopRinging() {
      Vibration.cancel();
      InCallManager.stopRingtone();
    },
    startCall: () => InCallManager.start({ media: 'audio' }),
    // false forces the earpiece even with a headset. null, which the types omit, is the default route.
    setSpeakerOn: isSpeakerOn =>
      InCallManager.setForceSpeakerphoneOn((isSpeakerOn || null) as boolean),
    stopCall: () => InCallManager.stop(),
  };
}
