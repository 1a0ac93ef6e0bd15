import type { IceServer } from '../../../contracts/calls/models';

/** A WebRTC connection that sends the microphone's audio and plays the other peer's. */
export interface AudioPeer {
  /** Starts or restarts ICE. Resolves to an SDP offer that includes the ICE candidates. */
  createOffer(iceServers: IceServer[]): Promise<string>;
  applyAnswer(sdp: string): Promise<void>;
  /** Returns the total size of the audio received so far. */
  getReceivedByteCount(): Promise<number>;
  setMuted(isMuted: boolean): void;
  /** Closes the connection and releases the microphone. */
  close(): void;
}

export interface WebRtc {
  /** Opens the microphone, or rejects if it is unavailable. */
  createAudioPeer(): Promise<AudioPeer>;
}
