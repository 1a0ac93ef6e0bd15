import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../contracts/durations';
import type { TeamMessage } from '../../../contracts/team/models';
import { launchInShopChat, listStoredMessages, openShopChat } from '../../support/app/team';
import { applyChange, pressControl, type TestApp } from '../../support/app/testApp';
import { createTextMessage } from '../../support/teamMessages';

const BUTTON_X = 350;
const voiceNote: TeamMessage = {
  ...createTextMessage('', Date.now(), { id: 'voice-1' }),
  kind: 'voice',
  durationSec: 24,
  waveform: '5'.repeat(28),
  contentType: 'audio/mp4',
  mediaKey: 'voice-key',
  mediaBytes: 96_000,
};

function fireRecordEvent(eventName: string, nativeEvent: object) {
  const button = screen.getByRole('button', { name: /^(Record a|Send) voice note$/ });
  return applyChange(() => fireEvent(button, eventName, { nativeEvent }));
}

const pressRecordButton = () =>
  fireRecordEvent('responderGrant', { pageX: BUTTON_X, timestamp: 0 });
const releaseRecordButton = (timestamp: number) =>
  fireRecordEvent('responderRelease', { timestamp });
const activateRecordButton = () =>
  fireRecordEvent('accessibilityAction', { actionName: 'activate' });

async function launchWithMicrophone(...messages: TeamMessage[]): Promise<TestApp> {
  const app = await launchInShopChat(...messages);
  app.device.permissions.setStatus('microphone', 'granted');
  return app;
}

async function holdRecordButton(durationMs: number): Promise<TestApp> {
  const app = await launchWithMicrophone();
  await pressRecordButton();
  await applyChange(() => app.device.audioRecorder.emitProgress(durationMs));
  return app;
}

function startMeetingRecording({ device }: TestApp) {
  return device.audioRecorder.start({ onProgress: jest.fn(), onInterrupted: jest.fn() });
}

describe('recording', () => {
  it('sends a note on release', async () => {
    const app = await holdRecordButton(3200);
    await releaseRecordButton(3200);
    expect(listStoredMessages(app)).toMatchObject([{ kind: 'voice', durationSec: 3 }]);
  });

  it('cancels a note on a slide to the left', async () => {
    const app = await holdRecordButton(3200);
    await fireRecordEvent('responderMove', { pageX: BUTTON_X - 120 });
    await releaseRecordButton(3200);
    expect(app.device.audioRecorder.isBusy()).toBe(false);
    expect(listStoredMessages(app)).toEqual([]);
  });

  it('continues after a tap', async () => {
    await holdRecordButton(100);
    await releaseRecordButton(100);
    expect(screen.getByRole('button', { name: 'Cancel recording' })).toBeOnTheScreen();
  });

  it('sends a note after two screen reader activations', async () => {
    const app = await launchWithMicrophone();
    await activateRecordButton();
    await applyChange(() => app.device.audioRecorder.emitProgress(2000));
    await activateRecordButton();
    expect(listStoredMessages(app)).toMatchObject([{ kind: 'voice', durationSec: 2 }]);
  });

  it('stops at 5 minutes', async () => {
    const app = await holdRecordButton(5 * MINUTE_MS + 80);
    expect(app.device.audioRecorder.isBusy()).toBe(false);
  });

  it('keeps a note that reached 5 minutes for Send', async () => {
    const app = await holdRecordButton(5 * MINUTE_MS + 80);
    await pressControl('Send');
    expect(listStoredMessages(app)).toMatchObject([{ kind: 'voice', durationSec: 300 }]);
  });

  it('restores an interrupted note after a restart', async () => {
    const app = await holdRecordButton(12_000);
    await applyChange(() => app.device.appState.setForeground(false));
    await app.launchApp();
    await openShopChat();
    expect(await screen.findByText('0:12')).toBeOnTheScreen();
  });

  it('releases the microphone when the user leaves the thread', async () => {
    const { device } = await holdRecordButton(12_000);
    await pressControl('Back');
    expect(device.audioRecorder.isBusy()).toBe(false);
  });

  it('keeps a note whose copy fails for a second attempt', async () => {
    const app = await holdRecordButton(3000);
    app.device.files.keepFile.mockRejectedValueOnce(new Error('Disk is full'));
    await releaseRecordButton(3000);
    await pressControl('Send');
    expect(listStoredMessages(app)).toMatchObject([{ kind: 'voice', durationSec: 3 }]);
  });

  it('explains the microphone permission first', async () => {
    await launchInShopChat();
    await pressRecordButton();
    expect(await screen.findByRole('heading', { name: /your microphone/ })).toBeOnTheScreen();
  });

  it("leaves a meeting's recording running", async () => {
    const app = await launchWithMicrophone();
    await startMeetingRecording(app);
    await pressRecordButton();
    await releaseRecordButton(3000);
    expect(await screen.findByText(/while a meeting is recorded/)).toBeOnTheScreen();
    expect(app.device.audioRecorder.isBusy()).toBe(true);
  });
});

describe('playback', () => {
  it('shows the position', async () => {
    const { device } = await launchInShopChat(voiceNote);
    await pressControl('Play voice note');
    await applyChange(() =>
      device.audioPlayer.emitProgress({ positionMs: 7000, durationMs: 24_000 }),
    );
    expect(screen.getByText('0:07')).toBeOnTheScreen();
  });

  it('resumes after a pause', async () => {
    const { device } = await launchInShopChat(voiceNote);
    await pressControl('Play voice note');
    await pressControl('Pause voice note');
    await pressControl('Play voice note');
    expect(device.audioPlayer.resume).toHaveBeenCalledTimes(1);
  });

  it('stops when the user leaves the thread', async () => {
    const { device } = await launchInShopChat(voiceNote);
    await pressControl('Play voice note');
    device.audioPlayer.stop.mockClear();
    await pressControl('Back');
    expect(device.audioPlayer.stop).toHaveBeenCalledTimes(1);
  });

  it('says why it cannot start during a recording', async () => {
    await startMeetingRecording(await launchInShopChat(voiceNote));
    await pressControl('Play voice note');
    expect(await screen.findByText(/while a recording is running/)).toBeOnTheScreen();
  });
});
