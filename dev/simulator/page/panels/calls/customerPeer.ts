import type { CallOffer } from '../../../calls';
import { createLocalSdp, getReceivedByteCount } from '../../../../../src/services/device/audioPeer';
import { createBrowserConnection } from '../../../../preview/device/webRtc';

export type CustomerPeer = Awaited<ReturnType<typeof createCustomerPeer>>;

/** Opens the microphone for a WebRTC peer that answers the phone's offers. */
export async function createCustomerPeer() {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const connection = createBrowserConnection(stream);

  return {
    async createAnswer({ sdp, iceServers }: CallOffer): Promise<string> {
      connection.setConfiguration({ iceServers });
      await connection.setRemoteDescription({ type: 'offer', sdp });
      return createLocalSdp(connection);
    },
    getReceivedByteCount: () => getReceivedByteCount(connection),
    close() {
      connection.close();
      stream.getTracks().forEach(track => track.stop());
    },
  };
}
