import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../../contracts/durations';
import {
  getMinutesPath,
  getTranscriptsPath,
  type Minutes,
  type Transcript,
} from '../../../../contracts/pocket/minutes/models';
import { navigationRef } from '../../../../src/navigation/navigationRef';
import { business, colleague, staff } from '../../../support/app/members';
import {
  applyChange,
  createTestApp,
  enterText,
  pressControl,
  type TestApp,
} from '../../../support/app/testApp';

const minutesId = 'meeting-1';
const action = {
  id: 'action-1',
  text: 'Ring the dairy',
  positionMs: 12 * MINUTE_MS,
  ownerId: colleague.id,
  ownerName: '',
  dueDate: '2027-01-13',
};
const spans = [0, 10 * MINUTE_MS].map(startMs => ({ startMs, durationMs: 10 * MINUTE_MS }));
const readyMinutes: Minutes = {
  id: minutesId,
  ownerId: staff.id,
  state: 'ready',
  failure: null,
  startedAt: Date.parse('2027-01-11T09:00:00Z'),
  durationMs: 20 * MINUTE_MS,
  bookmarksMs: [],
  segments: spans.map(span => ({
    ...span,
    contentType: 'audio/mp4',
    byteCount: 9,
    isUploaded: true,
  })),
  parts: spans.map((span, segmentIndex) => ({
    ...span,
    segmentIndex,
    transcribedMs: 0,
    state: segmentIndex === 0 ? 'done' : 'pending',
    failure: null,
  })),
  title: 'Monday meeting',
  summary: 'Oat milk keeps running out.',
  decisions: [{ id: 'decision-1', text: 'Double the order', positionMs: 0 }],
  actions: [action],
};
const silentFields: Partial<Minutes> = {
  state: 'failed',
  failure: 'no_speech',
  summary: '',
  decisions: [],
  actions: [],
};

function putMinutes({ backend }: TestApp, fields: Partial<Minutes>) {
  const minutes = { ...readyMinutes, ...fields };
  return applyChange(() => backend.putDocuments(getMinutesPath(business.id), minutes));
}

async function openMinutes(fields: Partial<Minutes> = {}) {
  const app = createTestApp();
  app.backend.handleAction('getSegmentUrl', ({ segmentIndex }) => ({
    url: `audio-${segmentIndex}`,
  }));
  await app.launchAppAs(staff);
  await putMinutes(app, fields);
  await applyChange(() => navigationRef.navigate('Minutes', { minutesId }));
  return app;
}

async function openRecorder() {
  const app = createTestApp();
  await app.launchAppAs(staff);
  await applyChange(() => navigationRef.navigate('RecordMeeting'));
  return app;
}

async function editActionText(text: string) {
  await pressControl(/Ring the dairy/);
  await enterText('What needs doing', text);
  await pressControl('Done');
}

it('asks for the microphone before it records', async () => {
  const { device } = await openRecorder();
  await pressControl('Start recording');
  expect(await screen.findByText('Use your microphone')).toBeOnTheScreen();
  expect(device.audioRecorder.start).not.toHaveBeenCalled();
});

it('shows the progress of the upload after Stop', async () => {
  const { backend, device } = await openRecorder();
  device.permissions.setStatus('microphone', 'granted');
  backend.handleAction('createSegmentUpload', () => ({ target: { url: 'upload', headers: {} } }));
  device.files.uploadFile.mockImplementation((_uri, _target, onProgress) => {
    onProgress?.(0.4);
    return new Promise(() => {});
  });
  await pressControl('Start recording');
  await applyChange(() => device.audioRecorder.emitProgress(MINUTE_MS));
  await pressControl('Stop');
  expect(await screen.findByText('40%')).toBeOnTheScreen();
});

it('shows the progress of the transcription', async () => {
  await openMinutes({ state: 'processing' });
  expect(await screen.findByText('50%')).toBeOnTheScreen();
});

it('saves an edited action point', async () => {
  const { backend } = await openMinutes();
  await pressControl(/Ring the dairy/);
  await enterText('What needs doing', ' Ring Valley Dairy ');
  await pressControl('Ben', 'radio');
  await pressControl('Done');
  await pressControl('Save minutes');
  expect(backend.getActionInputs('saveMinutes')[0]?.actions).toEqual([
    { ...action, text: 'Ring Valley Dairy', ownerId: staff.id },
  ]);
});

it('saves without a removed decision', async () => {
  const { backend } = await openMinutes();
  await pressControl(/Double the order/);
  await pressControl('Remove');
  await pressControl('Save minutes');
  expect(backend.getActionInputs('saveMinutes')[0]?.decisions).toEqual([]);
});

it('refuses an empty action point', async () => {
  await openMinutes();
  await editActionText(' ');
  expect(await screen.findByText('Write a few words first.')).toBeOnTheScreen();
});

it('keeps the edits when the save fails', async () => {
  const { backend } = await openMinutes();
  backend.rejectAction('saveMinutes', { code: 'unavailable' });
  await editActionText('Ring Valley Dairy');
  await pressControl('Save minutes');
  expect(screen.getByText('Ring Valley Dairy')).toBeOnTheScreen();
});

it('asks before leaving edited minutes', async () => {
  await openMinutes();
  await editActionText('Ring Valley Dairy');
  await pressControl('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('plays an item from just before its position in its own file', async () => {
  const { device } = await openMinutes();
  await pressControl('Play from 12:00');
  expect(device.audioPlayer.play).toHaveBeenCalledWith(
    'audio-1',
    expect.objectContaining({ startPositionMs: 2 * MINUTE_MS - 700 }),
  );
});

it('continues playing with the next file', async () => {
  const { device } = await openMinutes();
  await pressControl('Play from 0:00');
  await applyChange(device.audioPlayer.emitEnd);
  expect(device.audioPlayer.play.mock.calls.map(([url]) => url)).toEqual(['audio-0', 'audio-1']);
});

it('says that a recording is silent', async () => {
  await openMinutes(silentFields);
  expect(await screen.findByText('No speech was heard')).toBeOnTheScreen();
});

it('transcribes a silent recording again on Retry', async () => {
  const { backend } = await openMinutes(silentFields);
  await pressControl('Retry');
  expect(backend.getActionInputs('retryMinutes')).toEqual([{ minutesId }]);
});

it('keeps a typed action point beside those of a retried draft', async () => {
  const app = await openMinutes(silentFields);
  await pressControl('Add an action point');
  await enterText('What needs doing', 'Fix the door');
  await pressControl('Done');
  await putMinutes(app, { state: 'processing' });
  await putMinutes(app, {});
  await pressControl('Save minutes');
  expect(app.backend.getActionInputs('saveMinutes')[0]?.actions).toMatchObject([
    { text: 'Ring the dairy' },
    { text: 'Fix the door' },
  ]);
});

it('deletes the minutes only after Discard is confirmed', async () => {
  const { backend } = await openMinutes();
  await pressControl('Discard');
  expect(backend.getActionInputs('deleteMinutes')).toEqual([]);
  await pressControl('Yes, discard');
  expect(backend.getActionInputs('deleteMinutes')).toEqual([{ minutesId }]);
});

it('shares saved minutes as a .docx named after the meeting', async () => {
  const { backend, device } = await openMinutes({ state: 'saved' });
  backend.handleAction('exportMinutes', () => ({ url: 'https://media.example/minutes' }));
  await pressControl('Share');
  expect(device.files.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Monday meeting.docx' }),
  );
});

it('filters the transcript by a search', async () => {
  const { backend } = await openMinutes();
  const transcript: Transcript = {
    id: '0',
    ownerId: staff.id,
    lines: [
      { startMs: 0, endMs: 900, text: 'Sales are up' },
      { startMs: 2000, endMs: 2900, text: 'Cups are low' },
    ],
  };
  backend.putDocuments(getTranscriptsPath(business.id, minutesId), transcript);
  await pressControl('Transcript and audio');
  await enterText('Search the transcript', 'CUPS');
  expect(await screen.findByText('Cups are low')).toBeOnTheScreen();
  expect(screen.queryByText('Sales are up')).toBeNull();
});
