import type { CallAudio } from '../../../src/services/device/callAudio';

const RING_INTERVAL_MS = 2000;

function playTone(audioContext: AudioContext): void {
  const oscillator = new OscillatorNode(audioContext, { frequency: 660 });
  oscillator.connect(new GainNode(audioContext, { gain: 0.1 })).connect(audioContext.destination);
  oscillator.start();
  oscillator.stop(audioContext.currentTime + 0.5);
}

/** Rings with a tone. A browser has one audio route, so the route functions do nothing. */
export function createBrowserCallAudio(): CallAudio {
  let audioContext: AudioContext | undefined;
  let ringTimer: number | undefined;
  return {
    startRinging() {
      const playRingtone = () => playTone((audioContext ??= new AudioContext()));
      playRingtone();
      ringTimer = window.setInterval(playRingtone, RING_INTERVAL_MS);
    },
    stopRinging: () => window.clearInterval(ringTimer),
    startCall() {},
    setSpeakerOn() {},
    stopCall() {},
  };
}
