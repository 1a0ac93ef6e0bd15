import { MINUTE_MS, SECOND_MS } from '../../../../contracts/durations';
import { runTranscription } from '../../../../functions/src/pocket/minutes/runTranscription';
import {
  claimTranscription,
  TRANSCRIPTION_TIMEOUT_SEC,
} from '../../../../functions/src/pocket/minutes/transcriptionTasks';
import { UnreadableAudioError } from '../../../../functions/src/ports/speechRecognizer';
import { createMeeting, MINUTES_ID as minutesId } from '../../../support/backend/minutes';

jest.mock('firebase-functions/logger');

async function createPendingTask() {
  const shop = await createMeeting();
  await shop.uploadSegment(0);
  const [taskId = ''] = await shop.listTaskIds();
  return { shop, taskId };
}

it('drafts an action point with its owner and due date', async () => {
  const shop = await createMeeting();
  await shop.processMeeting();
  expect(await shop.getMinutes()).toMatchObject({
    state: 'ready',
    actions: [{ text: 'Send the new menu', ownerId: shop.secondStaff.id, dueDate: '2026-03-11' }],
  });
});

it('notifies the owner when the draft is ready', async () => {
  const shop = await createMeeting();
  await shop.processMeeting();
  expect(await shop.listNotifications(shop.staff)).toMatchObject([
    { title: 'Your minutes are ready', target: { type: 'minutes', id: minutesId } },
  ]);
});

it('stays processing until every file is transcribed', async () => {
  const shop = await createMeeting([10, 5]);
  await shop.uploadSegment(0);
  await shop.runTriggers();
  expect(await shop.getMinutes()).toMatchObject({
    state: 'processing',
    parts: [{ state: 'done' }, { state: 'pending' }],
  });
});

it("times each line from the meeting's start", async () => {
  const shop = await createMeeting([10, 5]);
  await shop.processMeeting();
  const firstLineTimes = (await shop.listTranscripts()).map(({ lines }) => lines[0]?.startMs);
  expect(firstLineTimes).toEqual([0, 10 * MINUTE_MS]);
});

it('transcribes an overlong file in parts', async () => {
  const shop = await createMeeting([5, 25]);
  await shop.processMeeting();
  const offsetsMin = shop.speechRecognizer.recognizeSpeech.mock.calls.map(
    ([, options]) => (options?.offsetMs ?? 0) / MINUTE_MS,
  );
  expect(offsetsMin).toEqual([0, 0, 11, 22]);
});

it('stores the progress within a file', async () => {
  const shop = await createMeeting();
  shop.speechRecognizer.recognizeSpeech.mockImplementation(async (_audio, options) => {
    await options?.onProgress?.(MINUTE_MS);
    return [];
  });
  await shop.processMeeting();
  expect((await shop.getMinutes()).parts[0]?.transcribedMs).toBe(MINUTE_MS);
});

it('runs the engine once for a repeated event', async () => {
  const { shop, taskId } = await createPendingTask();
  await runTranscription(shop.context, taskId);
  await runTranscription(shop.context, taskId);
  expect(shop.speechRecognizer.recognizeSpeech).toHaveBeenCalledTimes(1);
});

it('rejects an event while another run holds the lease', async () => {
  const { shop, taskId } = await createPendingTask();
  await claimTranscription(shop.context, taskId);
  await expect(runTranscription(shop.context, taskId)).rejects.toThrow('leased');
});

it.each([
  [1, 'ready'],
  [3, 'failed'],
])('after %i crashed runs, ends as %s', async (crashCount, state) => {
  const { shop, taskId } = await createPendingTask();
  for (let index = 0; index < crashCount; index++) {
    await claimTranscription(shop.context, taskId);
    shop.clock.advanceTime(TRANSCRIPTION_TIMEOUT_SEC * SECOND_MS);
  }
  await shop.runTriggers();
  expect((await shop.getMinutes()).state).toBe(state);
});

it('reports a silent recording', async () => {
  const shop = await createMeeting();
  shop.speechRecognizer.recognizeSpeech.mockResolvedValue([]);
  await shop.processMeeting();
  expect(await shop.getMinutes()).toMatchObject({ state: 'failed', failure: 'no_speech' });
});

it('reports a file that is not audio', async () => {
  const shop = await createMeeting();
  shop.speechRecognizer.recognizeSpeech.mockRejectedValue(new UnreadableAudioError());
  await shop.processMeeting();
  expect(await shop.getMinutes()).toMatchObject({ state: 'failed', failure: 'unreadable' });
});

it('reports a deployment without a speech model', async () => {
  const shop = await createMeeting([10], { speechRecognizer: null });
  await shop.processMeeting();
  expect(await shop.getMinutes()).toMatchObject({ state: 'failed', failure: 'not_set_up' });
});

it('drafts from the other files when one fails', async () => {
  const shop = await createMeeting([10, 5]);
  shop.speechRecognizer.recognizeSpeech.mockRejectedValueOnce(new Error('Engine failure'));
  await shop.processMeeting();
  expect(await shop.getMinutes()).toMatchObject({
    failure: 'engine_error',
    actions: [{ text: 'Send the new menu' }],
  });
});

it('retries only the file that failed', async () => {
  const shop = await createMeeting([10, 5]);
  shop.speechRecognizer.recognizeSpeech.mockRejectedValueOnce(new Error('Engine failure'));
  await shop.processMeeting();
  await shop.callAction(shop.staff, 'retryMinutes', { minutesId });
  await shop.callAction(shop.staff, 'retryMinutes', { minutesId });
  expect(await shop.listTaskIds()).toHaveLength(1);
});

it('becomes ready when the retry of a silent recording finds speech', async () => {
  const shop = await createMeeting();
  shop.speechRecognizer.recognizeSpeech.mockResolvedValueOnce([]);
  await shop.processMeeting();
  await shop.callAction(shop.staff, 'retryMinutes', { minutesId });
  await shop.runTriggers();
  expect(await shop.getMinutes()).toMatchObject({ state: 'ready', failure: null });
});

it('stores no transcript of minutes that were discarded during the run', async () => {
  const shop = await createMeeting();
  shop.speechRecognizer.recognizeSpeech.mockImplementation(async () => {
    await shop.callAction(shop.staff, 'deleteMinutes', { minutesId });
    return [{ text: 'secret', startMs: 0, endMs: 300 }];
  });
  await shop.processMeeting();
  expect(await shop.listTranscripts()).toEqual([]);
});
