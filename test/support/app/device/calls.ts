import type { IceServer } from '../../../../contracts/calls/models';
import type { CallAudio } from '../../../../src/services/device/callAudio';
import type { AudioPeer } from '../../../../src/services/device/webRtc';

const PACKET_BYTE_COUNT = 80;

/** Audio flows from an applied answer until `breakPath` or the next offer. */
export function createFakeWebRtc() {
  const state = {
    isMicrophoneOpen: false,
    isMuted: false,
    isAudioFlowing: false,
    /** If false, an applied answer brings no audio. */
    canConnect: true,
    iceServers: [] as IceServer[],
  };
  let offerCount = 0;
  let byteCount = 0;

  const peer: AudioPeer = {
    async createOffer(iceServers) {
      Object.assign(state, { iceServers, isAudioFlowing: false });
      offerCount += 1;
      return `offer-${offerCount}`;
    },
    async applyAnswer() {
      state.isAudioFlowing = state.canConnect;
    },
    async getReceivedByteCount() {
      byteCount += state.isAudioFlowing ? PACKET_BYTE_COUNT : 0;
      return byteCount;
    },
    setMuted(isMuted) {
      state.isMuted = isMuted;
    },
    close() {
      Object.assign(state, { isMicrophoneOpen: false, isAudioFlowing: false });
    },
  };

  return {
    state,
    createAudioPeer: jest.fn(async () => {
      Object.assign(state, { isMicrophoneOpen: true, isMuted: false });
      return peer;
    }),
    breakPath() {
      state.isAudioFlowing = false;
    },
  };
}

export function createFakeCallAudio() {
  const state = { isRinging: false, isInCall: false, isSpeakerOn: false };
  const callAudio: CallAudio = {
    startRinging: () => Object.assign(state, { isRinging: true }),
    stopRinging: () => Object.assign(state, { isRinging: false }),
    startCall: () => Object.assign(state, { isInCall: true }),
    setSpeakerOn: isSpeakerOn => Object.assign(state, { isSpeakerOn }),
    stopCall: () => Object.assign(state, { isInCall: false, isSpeakerOn: false }),
  };
  return { ...callAudio, state };
}
