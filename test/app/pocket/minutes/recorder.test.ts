import { HOUR_MS, MINUTE_MS } from '../../../../contracts/durations';
import { FileTransferError } from '../../../../src/services/device/files';
import { callEnded } from '../../../../src/shared/redux/calls/callSlice';
import { answerCall } from '../../../../src/shared/redux/calls/callThunks';
import { removeLocalMeeting } from '../../../../src/shared/redux/pocket/minutes/meetingFiles';
import {
  actionMarked,
  meetingPaused,
  meetingResumed,
  meetingStarted,
  selectElapsedMs,
  selectLocalMeeting,
  stopRequested,
  uploadErrorChanged,
} from '../../../../src/shared/redux/pocket/minutes/meetingsSlice';
import { signOut } from '../../../../src/shared/redux/session/sessionThunks';
import { listUnsentWork } from '../../../../src/shared/redux/session/unsentWork';
import {
  advanceTime,
  createHeadlessPhone,
  type HeadlessApp,
  type HeadlessPhone,
} from '../../../support/app/headlessPhone';
import { staff } from '../../../support/app/members';

const MEETING_ID = 'meeting-1';
const UPLOAD_TARGET = { url: 'https://media.example/upload', headers: {} };

let phone: HeadlessPhone;
let app: HeadlessApp;

const getMeeting = () => selectLocalMeeting(app.getState(), MEETING_ID);
const getStoredMinutes = () => getMeeting()?.segments.map(file => file.durationMs / MINUTE_MS);
const getStoredFileCount = () => phone.device.files.sourcesByPath.size;

/** Reports that the open file has reached each of `durationsMin` in turn. */
async function recordMeeting(...durationsMin: number[]) {
  for (const durationMin of durationsMin) {
    phone.device.audioRecorder.emitProgress(durationMin * MINUTE_MS);
    await advanceTime();
  }
}

async function answerCustomerCall() {
  phone.server.placeCall();
  await advanceTime();
  await app.dispatch(answerCall());
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone = createHeadlessPhone();
  phone.backend.handleAction('createSegmentUpload', () => ({ target: UPLOAD_TARGET }));
  app = await phone.launchApp();
  await app.dispatch(meetingStarted({ id: MEETING_ID, title: 'Monday meeting', startedAtMs: 0 }));
});

describe('recording', () => {
  it('closes a file every 10 minutes and continues', async () => {
    await recordMeeting(10, 10, 3);
    expect([getStoredMinutes(), selectElapsedMs(app.getState())]).toEqual([
      [10, 10],
      23 * MINUTE_MS,
    ]);
  });

  it('closes the file on a pause', async () => {
    await recordMeeting(3);
    await app.dispatch(meetingPaused('user'));
    expect([getStoredMinutes(), phone.device.audioRecorder.isBusy()]).toEqual([[3], false]);
  });

  it('holds the foreground service only while it records', async () => {
    const { activeReasons } = phone.device.foregroundService;
    expect(activeReasons).toContain('recording');
    await app.dispatch(meetingPaused('user'));
    expect(activeReasons).not.toContain('recording');
  });

  it('marks an action at its position in the whole meeting', async () => {
    await recordMeeting(10, 2);
    await app.dispatch(actionMarked());
    expect(getMeeting()?.bookmarksMs).toEqual([12 * MINUTE_MS]);
  });

  it('stops by itself at 2 hours', async () => {
    await recordMeeting(...Array(12).fill(10));
    expect(phone.backend.getActionInputs('createMinutes')[0]?.segments).toHaveLength(12);
  });

  it('notifies a locked phone that the limit has stopped the recording', async () => {
    phone.device.appState.setForeground(false);
    await recordMeeting(...Array(12).fill(10));
    expect(phone.device.notifier.getDisplayed()).toMatchObject([{ title: 'Recording stopped.' }]);
  });

  it('loses no audio to a call at minute 40', async () => {
    await recordMeeting(10, 10, 10, 9.5);
    await answerCustomerCall();
    await app.dispatch(callEnded('hung_up'));
    await app.dispatch(meetingResumed());
    await recordMeeting(5);
    await app.dispatch(meetingPaused('user'));
    expect(getStoredMinutes()).toEqual([10, 10, 10, 9.5, 5]);
  });

  it('leaves the microphone to a call, even after Resume', async () => {
    await recordMeeting(1);
    await answerCustomerCall();
    await app.dispatch(meetingResumed());
    expect([getMeeting()?.pauseReason, phone.device.audioRecorder.isBusy()]).toEqual([
      'call',
      false,
    ]);
  });

  it('keeps the audio when the system takes the microphone', async () => {
    await recordMeeting(4);
    phone.device.audioRecorder.emitInterruption();
    await advanceTime();
    expect([getMeeting()?.pauseReason, getStoredMinutes()]).toEqual(['interrupted', [4]]);
  });

  it('keeps the closed file when the next one fails to start', async () => {
    phone.device.audioRecorder.start.mockRejectedValueOnce(new Error('Audio session setup failed'));
    await recordMeeting(10);
    expect([getMeeting()?.pauseReason, getStoredMinutes()]).toEqual(['start_failed', [10]]);
  });

  it('notifies a locked phone when the next file fails to start', async () => {
    phone.device.appState.setForeground(false);
    phone.device.audioRecorder.start.mockRejectedValueOnce(new Error('Audio session setup failed'));
    await recordMeeting(10);
    expect(phone.device.notifier.getDisplayed()).toMatchObject([{ title: 'Recording paused.' }]);
  });

  it('keeps one file open on a locked iPhone until it is unlocked', async () => {
    phone.device.appInfo.platform = 'ios';
    phone.device.appState.setForeground(false);
    await recordMeeting(10, 34);
    phone.device.appState.setForeground(true);
    await recordMeeting(35);
    expect(getStoredMinutes()).toEqual([35]);
  });

  it('pauses when a file cannot be stored', async () => {
    phone.device.files.moveFile.mockRejectedValueOnce(new Error('No space left'));
    await recordMeeting(10);
    expect(getMeeting()?.pauseReason).toBe('save_failed');
  });

  it('restores the closed files as a paused meeting after a restart', async () => {
    await recordMeeting(10, 4);
    app = await phone.launchApp();
    expect([getMeeting()?.pauseReason, getStoredMinutes()]).toEqual(['restart', [10]]);
  });

  it('drops a meeting that is stopped before any audio', async () => {
    await app.dispatch(stopRequested());
    expect([getMeeting(), getStoredFileCount()]).toEqual([undefined, 0]);
  });

  it('deletes the audio on discard', async () => {
    await recordMeeting(10, 1);
    await app.dispatch(removeLocalMeeting(staff.id, MEETING_ID));
    expect(getStoredFileCount()).toBe(0);
  });

  it('releases the microphone on discard', async () => {
    await app.dispatch(removeLocalMeeting(staff.id, MEETING_ID));
    expect(phone.device.audioRecorder.isBusy()).toBe(false);
  });

  it('releases the microphone on sign-out', async () => {
    await app.dispatch(signOut());
    expect(phone.device.audioRecorder.isBusy()).toBe(false);
  });
});

describe('upload', () => {
  beforeEach(() => recordMeeting(10, 2));

  function failNextUpload() {
    phone.device.files.uploadFile.mockRejectedValueOnce(new FileTransferError('failed', 'Reset'));
  }

  it('confirms each file', async () => {
    await app.dispatch(stopRequested());
    expect(phone.backend.getActionInputs('confirmSegmentUpload')).toHaveLength(2);
  });

  it('removes the uploaded audio from the phone', async () => {
    await app.dispatch(stopRequested());
    expect([getMeeting(), getStoredFileCount()]).toEqual([undefined, 0]);
  });

  it('keeps the audio when a confirmation fails', async () => {
    phone.backend.rejectAction('confirmSegmentUpload', { code: 'unavailable' });
    await app.dispatch(stopRequested());
    expect(getStoredFileCount()).toBe(2);
  });

  it('lists a recording that is not uploaded as unsent work', async () => {
    failNextUpload();
    await app.dispatch(stopRequested());
    expect(listUnsentWork(app.getState())).toEqual(['1 meeting recording']);
  });

  it('skips the confirmed files on Retry', async () => {
    failNextUpload();
    await app.dispatch(stopRequested());
    phone.device.files.uploadFile.mockClear();
    phone.backend.handleAction('createSegmentUpload', ({ segmentIndex }) => ({
      target: segmentIndex === 0 ? null : UPLOAD_TARGET,
    }));
    await app.dispatch(uploadErrorChanged({ id: MEETING_ID }));
    expect(phone.device.files.uploadFile).toHaveBeenCalledTimes(1);
  });

  it('continues a broken upload on a new network', async () => {
    failNextUpload();
    await app.dispatch(stopRequested());
    phone.device.connectivity.switchNetwork();
    await advanceTime();
    expect(getMeeting()).toBeUndefined();
  });

  it('continues an unfinished upload after a restart', async () => {
    phone.device.files.uploadFile.mockReturnValueOnce(new Promise(() => {}));
    await app.dispatch(stopRequested());
    app = await phone.launchApp();
    expect(phone.backend.getActionInputs('confirmSegmentUpload')).toHaveLength(2);
  });

  it('waits for Retry when it was stopped offline', async () => {
    phone.device.connectivity.setOnline(false);
    await app.dispatch(stopRequested());
    phone.device.connectivity.setOnline(true);
    await advanceTime(HOUR_MS);
    expect(getMeeting()?.uploadError).toEqual({ code: 'offline' });
  });
});
