import { fireEvent, screen } from '@testing-library/react-native';
import { IN_CALL_MESSAGE } from '../../../src/view/screens/team/messages/VoiceNote';
import { listAnnouncements } from '../../support/app/announcements';
import { createFakeCallServer, type FakeCallServer } from '../../support/app/calls';
import { colleague, staff } from '../../support/app/members';
import { openShopChat } from '../../support/app/team';
import { applyChange, createTestApp, pressControl, type TestApp } from '../../support/app/testApp';

let app: TestApp;
let server: FakeCallServer;

async function answerCall() {
  await pressControl('Answer');
  await screen.findByText('0:00');
}

beforeEach(async () => {
  app = createTestApp();
  server = createFakeCallServer(app.backend);
  await app.launchAppAs({ ...staff, onDuty: true });
  await applyChange(() => server.placeCall());
});

it('shows the caller, the channel and the summary', () => {
  expect(screen.getByRole('heading', { name: 'Omar Diallo' })).toBeOnTheScreen();
  expect(screen.getByText('Website call')).toBeOnTheScreen();
  expect(screen.getByText('Was charged twice.')).toBeOnTheScreen();
});

it('returns to the app on Decline', async () => {
  await pressControl('Decline');

  expect(screen.queryByText('Omar Diallo')).toBeNull();
});

it('shows "Answered by colleague" with their name', async () => {
  await applyChange(() =>
    server.updateCall({ state: 'active', answeredBy: colleague.id, peerId: 'other' }),
  );

  expect(screen.getByText('Answered by colleague')).toBeOnTheScreen();
  expect(await screen.findByText('Priya Shah took the call.')).toBeOnTheScreen();
});

it('offers "Enable in Settings" when the microphone is blocked', async () => {
  app.device.permissions.setStatus('microphone', 'blocked');
  await pressControl('Answer');

  await pressControl('Enable in Settings');

  expect(app.device.permissions.openSettings).toHaveBeenCalled();
});

it('does not answer offline', async () => {
  await app.setOnline(false);

  await pressControl('Answer');

  expect(screen.getByRole('alert')).toHaveTextContent("You're offline");
  expect(app.backend.getActionInputs('answerCall')).toEqual([]);
});

it('does not hang up on the second tap of a double tap on Answer', async () => {
  app.device.webRtc.state.canConnect = false;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  await pressControl('Answer');
  await pressControl('Hang up');
  clock.mockRestore();

  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
});

it('mutes the microphone', async () => {
  await answerCall();

  await pressControl('Mute', 'switch');

  expect(app.device.webRtc.state.isMuted).toBe(true);
});

it('turns the speaker on', async () => {
  await answerCall();

  await pressControl('Speaker', 'switch');

  expect(app.device.callAudio.state.isSpeakerOn).toBe(true);
});

it('shows "Reconnecting…" after a network change', async () => {
  await answerCall();
  app.device.webRtc.state.canConnect = false;

  await applyChange(app.device.connectivity.switchNetwork);

  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
});

it('hides the controls of a minimised call', async () => {
  await answerCall();

  await pressControl('Minimise call');

  expect(screen.queryByRole('button', { name: 'Hang up' })).toBeNull();
});

it('reopens a minimised call from the bar', async () => {
  await answerCall();
  await pressControl('Minimise call');

  await pressControl(/^Return to call/);

  expect(screen.getByRole('button', { name: 'Hang up' })).toBeOnTheScreen();
});

it('refuses to record a voice note during a call', async () => {
  await answerCall();
  await pressControl('Minimise call');
  await openShopChat();

  const button = await screen.findByRole('button', { name: 'Record a voice note' });
  await applyChange(() =>
    fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } }),
  );

  expect(screen.getByText(IN_CALL_MESSAGE)).toBeOnTheScreen();
  expect(app.device.audioRecorder.isBusy()).toBe(false);
});

it('sends endCall on a hang-up', async () => {
  await answerCall();

  await pressControl('Hang up');

  expect(app.backend.getActionInputs('endCall')).toMatchObject([{ reason: 'staff_hung_up' }]);
});

it('announces each state of a call to screen readers', async () => {
  await answerCall();
  await pressControl('Hang up');

  expect(listAnnouncements()).toEqual(
    expect.arrayContaining(['Incoming call from Omar Diallo', 'Call connected', 'Call ended']),
  );
});
