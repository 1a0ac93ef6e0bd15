import type { IceServer } from '../../../contracts/calls/models';
import type { AudioPeer } from './webRtc';

/** An unreachable ICE server delays the end of gathering by up to 40 s. */
const GATHERING_TIMEOUT_MS = 1500;

interface StatsEntry {
  type: string;
  bytesReceived?: number;
}

/** The part of the standard RTCPeerConnection that a call uses. */
export interface PeerConnection {
  readonly localDescription: { sdp: string } | null;
  onicecandidate: unknown;
  setConfiguration(configuration: { iceServers: IceServer[] }): void;
  restartIce(): void;
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: { type: 'answer'; sdp: string }): Promise<void>;
  getStats(): Promise<{ forEach(callback: (entry: StatsEntry) => void): void }>;
  close(): void;
}

export interface Microphone {
  tracks: { enabled: boolean }[];
  release(): void;
}

/** Resolves when gathering ends or times out, or at a relay candidate, which works on any network. */
function waitForCandidates(connection: PeerConnection): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, GATHERING_TIMEOUT_MS);
    connection.onicecandidate = ({ candidate }: { candidate: { candidate: string } | null }) => {
      if (!candidate || candidate.candidate.includes(' typ relay')) {
        clearTimeout(timer);
        resolve();
      }
    };
  });
}

/** Sets the next local offer or answer. Resolves to its SDP, which includes the ICE candidates. */
export async function createLocalSdp(connection: PeerConnection): Promise<string> {
  await Promise.all([waitForCandidates(connection), connection.setLocalDescription()]);
  if (!connection.localDescription) {
    throw new Error('localDescription is null after setLocalDescription');
  }
  return connection.localDescription.sdp;
}

export async function getReceivedByteCount(connection: PeerConnection): Promise<number> {
  let byteCount = 0;
  (await connection.getStats()).forEach(({ type, bytesReceived = 0 }) => {
    byteCount += type === 'inbound-rtp' ? bytesReceived : 0;
  });
  return byteCount;
}

/** Wraps `connection`, to which the tracks of `microphone` have been added. */
export function toAudioPeer(connection: PeerConnection, microphone: Microphone): AudioPeer {
  return {
    async createOffer(iceServers) {
      connection.setConfiguration({ iceServers });
      connection.restartIce();
      return createLocalSdp(connection);
    },
    applyAnswer: sdp => connection.setRemoteDescription({ type: 'answer', sdp }),
    getReceivedByteCount: () => getReceivedByteCount(connection),
    setMuted(isMuted) {
      microphone.tracks.forEach(track => {
        track.enabled = !isMuted;
      });
    },
    close() {
      connection.close();
      microphone.release();
    },
  };
}
