import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import { toAudioPeer } from '../audioPeer';
import type { WebRtc } from '../webRtc';

/** react-native-webrtc plays a received audio track by itself. */
export const nativeWebRtc: WebRtc = {
  async createAudioPeer() {
    const stream = await mediaDevices.getUserMedia({ audio: true });
    const tracks = stream.getAudioTracks();
    const connection = new RTCPeerConnection({ iceServers: [] });
    tracks.forEach(track => connection.addTrack(track, stream));
    // A track's stop() only disables it; release() frees the native track and its source.
    return toAudioPeer(connection, { tracks, release: () => stream.release() });
  },
};
