import { HEARTBEAT_INTERVAL_MS, RECONNECT_TIMEOUT_MS } from '../../../contracts/calls/models';
import { SECOND_MS } from '../../../contracts/durations';
import { callEnded, muteToggled } from '../../../src/shared/redux/calls/callSlice';
import { answerCall } from '../../../src/shared/redux/calls/callThunks';
import { signOut } from '../../../src/shared/redux/session/sessionThunks';
import {
  advanceTime,
  createHeadlessPhone,
  type HeadlessApp,
  type HeadlessPhone,
} from '../../support/app/headlessPhone';
import { staff } from '../../support/app/members';

let phone: HeadlessPhone;
let app: HeadlessApp;

function listOfferRevisions(): number[] {
  return phone.backend.getActionInputs('sendCallOffer').map(({ offer }) => offer.revision);
}

async function failToReconnect() {
  phone.device.webRtc.state.canConnect = false;
  phone.device.connectivity.switchNetwork();
  await advanceTime(RECONNECT_TIMEOUT_MS);
}

async function rejectHeartbeat() {
  phone.backend.rejectAction('sendCallHeartbeat', { code: 'call_ended' });
  await advanceTime(HEARTBEAT_INTERVAL_MS);
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone = createHeadlessPhone();
  app = await phone.launchApp();
  phone.server.placeCall();
});

describe('while connecting', () => {
  it('answers again after a request that failed in transit', async () => {
    phone.backend.rejectAction('answerCall', { code: 'unavailable' });
    await app.dispatch(answerCall());
    phone.backend.handleAction('answerCall', () => ({ iceServers: [] }));

    await advanceTime(4 * SECOND_MS);

    expect(app.getCall().phase).toBe('active');
  });

  it('releases a microphone that opens after the hang-up', async () => {
    const peer = await phone.device.webRtc.createAudioPeer();
    phone.device.webRtc.createAudioPeer.mockReturnValueOnce(
      new Promise(resolve => setTimeout(() => resolve(peer), SECOND_MS)),
    );
    await app.dispatch(answerCall());

    await app.dispatch(callEnded('hung_up'));
    await advanceTime(SECOND_MS);

    expect(phone.device.webRtc.state.isMicrophoneOpen).toBe(false);
  });
});

describe('in a call', () => {
  beforeEach(async () => {
    await app.dispatch(answerCall());
    await advanceTime(SECOND_MS);
  });

  it('holds the microphone, the audio route and the foreground service', () => {
    expect(phone.device.webRtc.state.isMicrophoneOpen).toBe(true);
    expect(phone.device.callAudio.state.isInCall).toBe(true);
    expect(phone.device.foregroundService.activeReasons).toContain('inCall');
  });

  it('does not ring for another call', () => {
    phone.server.placeCall({ id: 'call-2' });

    expect(phone.device.callAudio.state.isRinging).toBe(false);
  });

  it('keeps mute after a reconnect', async () => {
    await app.dispatch(muteToggled());

    phone.device.connectivity.switchNetwork();
    await advanceTime(SECOND_MS);

    expect(app.getCall().phase).toBe('active');
    expect(phone.device.webRtc.state.isMuted).toBe(true);
  });

  it('restarts ICE when audio stops without a network change', async () => {
    phone.device.webRtc.breakPath();

    await advanceTime(3 * SECOND_MS);

    expect(listOfferRevisions()).toEqual([1, 2]);
  });

  it("restarts ICE with the latest heartbeat's TURN credentials", async () => {
    const iceServers = [{ urls: ['turn:example.com'], username: 'renewed', credential: 'renewed' }];
    phone.backend.handleAction('sendCallHeartbeat', () => ({ iceServers }));
    await advanceTime(HEARTBEAT_INTERVAL_MS);

    phone.device.connectivity.switchNetwork();
    await advanceTime();

    expect(phone.device.webRtc.state.iceServers).toEqual(iceServers);
  });

  it('repeats an unanswered offer instead of replacing it', async () => {
    phone.backend.rejectAction('sendCallOffer', { code: 'unavailable' });

    phone.device.connectivity.switchNetwork();
    await advanceTime(7 * SECOND_MS);

    expect(listOfferRevisions()).toEqual([1, 2, 2, 2]);
  });

  it('makes a new offer when an answered one brings no audio', async () => {
    phone.device.webRtc.state.canConnect = false;

    phone.device.connectivity.switchNetwork();
    await advanceTime(4 * SECOND_MS);

    expect(listOfferRevisions()).toEqual([1, 2, 3]);
  });

  it('reconnects while the Firestore listener is down', async () => {
    phone.backend.setReachable(false);
    phone.backend.handleAction('sendCallOffer', ({ offer }) => ({
      answer: { revision: offer.revision, sdp: 'answer' },
    }));

    phone.device.connectivity.switchNetwork();
    await advanceTime(SECOND_MS);

    expect(app.getCall().phase).toBe('active');
  });

  it('ends a failed reconnect at 20 s', async () => {
    phone.device.webRtc.state.canConnect = false;
    phone.device.connectivity.switchNetwork();
    await advanceTime(RECONNECT_TIMEOUT_MS - 1);
    expect(app.getCall().phase).toBe('reconnecting');

    await advanceTime(1);

    expect(app.getCall().outcome).toBe('dropped');
  });

  it('reports a failed reconnect to the server', async () => {
    await failToReconnect();

    expect(phone.backend.getActionInputs('endCall')).toMatchObject([{ reason: 'connection_lost' }]);
  });

  it('sends no heartbeat after the call', async () => {
    await app.dispatch(callEnded('hung_up'));

    await advanceTime(2 * HEARTBEAT_INTERVAL_MS);

    expect(phone.backend.getActionInputs('sendCallHeartbeat')).toHaveLength(1);
  });

  describe.each<[string, () => unknown]>([
    ['a hang-up', () => app.dispatch(callEnded('hung_up'))],
    ["the customer's hang-up", () => phone.server.updateCall({ state: 'ended' })],
    ['a failed reconnect', failToReconnect],
    ['a refused heartbeat', rejectHeartbeat],
  ])('after %s', (_, endCall) => {
    beforeEach(async () => {
      await endCall();
    });

    it('releases the microphone', () => {
      expect(phone.device.webRtc.state.isMicrophoneOpen).toBe(false);
    });

    it('releases the audio route', () => {
      expect(phone.device.callAudio.state.isInCall).toBe(false);
    });

    it('keeps the user on duty', () => {
      expect([...phone.device.foregroundService.activeReasons]).toEqual(['onDuty']);
      expect(phone.backend.getActionInputs('setOnDuty')).toEqual([]);
    });
  });

  it.each<[string, () => unknown]>([
    ['going off duty', () => phone.backend.putDocuments('users', staff)],
    ['sign-out', () => app.dispatch(signOut())],
    ['removal', () => phone.backend.removeDocument(`users/${staff.id}`)],
  ])('releases the microphone and the foreground service after %s', async (_, endDuty) => {
    await endDuty();

    expect(phone.device.webRtc.state.isMicrophoneOpen).toBe(false);
    expect(phone.device.foregroundService.activeReasons.size).toBe(0);
  });
});
