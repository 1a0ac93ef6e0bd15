import { toAudioPeer } from '../../../src/services/device/audioPeer';
import type { WebRtc } from '../../../src/services/device/webRtc';

/** Returns a connection that sends the tracks of `stream` and plays the audio that it receives. */
export function createBrowserConnection(stream: MediaStream): RTCPeerConnection {
  const connection = new RTCPeerConnection();
  stream.getTracks().forEach(track => connection.addTrack(track, stream));
  const audio = new Audio();
  audio.autoplay = true;
  connection.ontrack = ({ track }) => {
    audio.srcObject = new MediaStream([track]);
  };
  return connection;
}

export const browserWebRtc: WebRtc = {
  async createAudioPeer() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const tracks = stream.getAudioTracks();
    return toAudioPeer(createBrowserConnection(stream), {
      tracks,
      release: () => tracks.forEach(track => track.stop()),
    });
  },
};
