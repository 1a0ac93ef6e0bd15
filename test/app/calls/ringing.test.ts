import { RING_TIMEOUT_MS } from '../../../contracts/calls/models';
import type { NotificationPress } from '../../../src/services/device/notifier';
import { OUTCOME_DISPLAY_MS } from '../../../src/shared/redux/calls/callOutcome';
import { answerCall, declineCall } from '../../../src/shared/redux/calls/callThunks';
import { createNotificationData } from '../../../src/shared/redux/notifications/notificationData';
import { signOut } from '../../../src/shared/redux/session/sessionThunks';
import { CALL_ID } from '../../support/app/calls';
import {
  advanceTime,
  createHeadlessPhone,
  type HeadlessApp,
  type HeadlessPhone,
} from '../../support/app/headlessPhone';
import { colleague, staff } from '../../support/app/members';

let phone: HeadlessPhone;
let app: HeadlessApp;

function pressNotification(action: NotificationPress['action']) {
  const data = createNotificationData(staff.id, { type: 'call', id: CALL_ID });
  phone.device.notifier.emitPress({ notificationId: `call.${CALL_ID}`, action, data });
}

beforeEach(() => {
  phone = createHeadlessPhone();
});

describe('at launch', () => {
  it('starts the foreground service on duty', async () => {
    await phone.launchApp();

    expect([...phone.device.foregroundService.activeReasons]).toEqual(['onDuty']);
  });

  it('does not start the foreground service from the background', async () => {
    phone.device.appState.setForeground(false);

    await phone.launchApp();

    expect(phone.device.foregroundService.activeReasons.size).toBe(0);
  });

  it('answers a call whose notification started the app', async () => {
    phone.server.placeCall();
    pressNotification('answer');

    await phone.launchApp();

    expect(phone.backend.getActionInputs('answerCall')).toMatchObject([{ callId: CALL_ID }]);
  });

  it('shows the outcome of a pressed call that no longer rings', async () => {
    phone.server.placeCall({ state: 'missed', endReason: 'no_answer' });
    pressNotification('answer');

    expect((await phone.launchApp()).getCall().outcome).toBe('missed');
  });

  it('does not ring for an expired call', async () => {
    phone.server.placeCall({ expiresAt: Date.now() });

    expect((await phone.launchApp()).getCall().phase).toBe('idle');
  });
});

describe('in the foreground', () => {
  beforeEach(async () => {
    app = await phone.launchApp();
    phone.server.placeCall();
    await advanceTime();
  });

  it('plays the ringtone', () => {
    expect(phone.device.callAudio.state.isRinging).toBe(true);
  });

  it.each<[string, () => unknown]>([
    ['a decline', () => app.dispatch(declineCall())],
    ['a decline on another phone', () => phone.server.updateCall({ declinedUserIds: [staff.id] })],
    ["the customer's hang-up", () => phone.server.updateCall({ state: 'missed' })],
    ['going off duty', () => phone.backend.putDocuments('users', staff)],
    ['sign-out', () => app.dispatch(signOut())],
    ['removal', () => phone.backend.removeDocument(`users/${staff.id}`)],
  ])('stops the ringtone after %s', async (_, stopRing) => {
    await stopRing();
    await advanceTime();

    expect(phone.device.callAudio.state.isRinging).toBe(false);
  });

  it('stops the foreground service off duty', () => {
    phone.backend.putDocuments('users', staff);

    expect(phone.device.foregroundService.activeReasons.size).toBe(0);
  });

  it('misses the call at its deadline without an update from the server', async () => {
    await advanceTime(RING_TIMEOUT_MS);

    expect(app.getCall().outcome).toBe('missed');
  });

  it('dismisses the outcome after OUTCOME_DISPLAY_MS', async () => {
    phone.server.updateCall({ state: 'active', answeredBy: colleague.id, peerId: 'other' });

    await advanceTime(OUTCOME_DISPLAY_MS);

    expect(app.getCall().phase).toBe('idle');
  });

  it('rings for a waiting call after the first is declined', async () => {
    phone.server.placeCall({ id: 'call-2' });

    await app.dispatch(declineCall());

    expect(app.getCall()).toMatchObject({ phase: 'ringing', session: { id: 'call-2' } });
  });

  it('reports a lost race as answered by a colleague', async () => {
    phone.backend.rejectAction('answerCall', { code: 'call_taken' });

    await app.dispatch(answerCall());

    expect(app.getCall().outcome).toBe('answered_by_colleague');
  });

  it('leaves the call to colleagues if the microphone does not open', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    phone.device.webRtc.createAudioPeer.mockRejectedValueOnce(new Error('Device in use'));

    await app.dispatch(answerCall());

    expect(app.getCall().phase).toBe('ringing');
    expect(phone.backend.getActionInputs('answerCall')).toEqual([]);
  });
});

describe('a second call while the first rings', () => {
  beforeEach(async () => {
    app = await phone.launchApp();
    phone.server.placeCall();
    phone.server.placeCall({ id: 'call-2', customerName: 'Lucy Chen' });
    await advanceTime();
  });

  it('gives a silent notification', () => {
    expect(phone.device.notifier.getDisplayed()).toMatchObject([
      { title: 'Lucy Chen is also calling', isSilent: true },
    ]);
  });

  it.each<[string, () => unknown]>([
    ['it starts to ring', () => app.dispatch(declineCall())],
    ['its caller hangs up', () => phone.server.updateCall({ state: 'missed' }, 'call-2')],
    ['the user goes off duty', () => phone.backend.putDocuments('users', staff)],
  ])('has its notification cancelled when %s', async (_, endWait) => {
    await endWait();
    await advanceTime();

    expect(phone.device.notifier.getDisplayed()).toEqual([]);
  });
});

describe('in the background', () => {
  beforeEach(async () => {
    app = await phone.launchApp();
    phone.device.appState.setForeground(false);
    phone.server.placeCall();
    await advanceTime();
  });

  it('keeps the notification when it brings the app to the foreground', async () => {
    phone.device.appState.setForeground(true);
    await advanceTime();

    expect(phone.device.notifier.getDisplayed()).toMatchObject([
      { title: 'Omar Diallo is calling', timeoutMs: RING_TIMEOUT_MS },
    ]);
  });

  it('cancels the notification when the customer hangs up', async () => {
    phone.server.updateCall({ state: 'missed', endReason: 'customer_hung_up' });
    await advanceTime();

    expect(phone.device.notifier.getDisplayed()).toEqual([]);
  });

  it('declines from the notification', async () => {
    pressNotification('decline');
    await advanceTime();

    expect(phone.backend.getActionInputs('declineCall')).toEqual([{ callId: CALL_ID }]);
  });

  it('cancels the notification only after the foreground service has the microphone', async () => {
    let resolveUpdate = () => {};
    jest
      .spyOn(phone.device.foregroundService, 'setReason')
      .mockReturnValueOnce(new Promise(resolve => (resolveUpdate = resolve)));
    await app.dispatch(answerCall());
    expect(phone.device.notifier.getDisplayed()).toHaveLength(1);

    resolveUpdate();
    await advanceTime();

    expect(phone.device.notifier.getDisplayed()).toEqual([]);
  });
});
