import { nativeWebRtc } from '../../../src/services/device/native/webRtc';

const mockTrack = { enabled: true };
const mockStream = { getAudioTracks: () => [mockTrack], release: jest.fn() };
const mockConnection = {
  localDescription: { sdp: 'offer' },
  onicecandidate: (_event: { candidate: { candidate: string } | null }) => {},
  addTrack: jest.fn(),
  setConfiguration: jest.fn(),
  restartIce: jest.fn(),
  setLocalDescription: jest.fn(async () => {}),
  getStats: async () =>
    new Map([
      ['IT01', { type: 'inbound-rtp', bytesReceived: 640 }],
      ['T01', { type: 'transport', bytesReceived: 9000 }],
    ]),
  close: jest.fn(),
};

jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: async () => mockStream },
  RTCPeerConnection: jest.fn(() => mockConnection),
}));

/** Like the library, adds the candidate to localDescription before it dispatches the event. */
async function emitCandidate(type: 'host' | 'relay') {
  mockConnection.localDescription = { sdp: `${mockConnection.localDescription.sdp} ${type}` };
  mockConnection.onicecandidate({ candidate: { candidate: `candidate:1 1 udp typ ${type}` } });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockConnection.localDescription = { sdp: 'offer' };
});

it('sends the microphone track', async () => {
  await nativeWebRtc.createAudioPeer();
  expect(mockConnection.addTrack).toHaveBeenCalledWith(mockTrack, mockStream);
});

it('restarts ICE with the given servers', async () => {
  const iceServers = [{ urls: ['turn:example.com'], username: 'user', credential: 'credential' }];
  void (await nativeWebRtc.createAudioPeer()).createOffer(iceServers);
  expect(mockConnection.setConfiguration).toHaveBeenCalledWith({ iceServers });
  expect(mockConnection.restartIce).toHaveBeenCalled();
});

it('completes the offer at the first relay candidate', async () => {
  const offer = (await nativeWebRtc.createAudioPeer()).createOffer([]);
  await emitCandidate('host');
  await emitCandidate('relay');
  expect(await offer).toBe('offer host relay');
});

it('completes the offer when gathering does not end', async () => {
  const offer = (await nativeWebRtc.createAudioPeer()).createOffer([]);
  await emitCandidate('host');
  await jest.runOnlyPendingTimersAsync();
  expect(await offer).toBe('offer host');
});

it('counts only received audio', async () => {
  expect(await (await nativeWebRtc.createAudioPeer()).getReceivedByteCount()).toBe(640);
});

it('mutes by disabling the track', async () => {
  (await nativeWebRtc.createAudioPeer()).setMuted(true);
  expect(mockTrack.enabled).toBe(false);
});

it('releases the native stream on close', async () => {
  (await nativeWebRtc.createAudioPeer()).close();
  expect(mockConnection.close).toHaveBeenCalled();
  expect(mockStream.release).toHaveBeenCalled();
});
