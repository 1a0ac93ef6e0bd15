import { MINUTE_MS } from '../../contracts/durations';
import { INTERRUPT_RECORDING_EVENT } from '../../dev/preview/device/controls';
import { SEEDED_MINUTES_ID, seedMinutes } from '../../dev/seed/minutes';
import { setFaults } from '../../dev/simulator/client';
import { NO_FAULTS } from '../../dev/simulator/models';
import {
  getMinutesRef,
  getTranscripts,
  type StoredMinutes,
} from '../../functions/src/pocket/minutes/collections';
import {
  captureContent,
  captureLargeText,
  captureLoadStates,
  captureNarrow,
  captureOffline,
  captureScreen,
  captureWithText,
} from '../support/captureScreen';
import { getButton, goBack, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  MICROPHONE_GRANTED,
  openRecorder,
  openSeededMinutes,
  startRecording,
} from '../support/minutes';
import { NARROW_VIEWPORT, setOffline, stallBackend } from '../support/states';
import type { TestShop } from '../support/testShop';

function updateMinutes(shop: TestShop, fields: Partial<StoredMinutes>) {
  return getMinutesRef(shop.context, SEEDED_MINUTES_ID).update(fields);
}

test('meeting recorder', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben, MICROPHONE_GRANTED);
  await openRecorder(page);
  await captureWithText(page, 'Say who and when', 'recorder', 'empty');
  await captureLargeText(page, 'recorder', 'empty-large-text');
  await captureNarrow(page, 'recorder', 'narrow-empty');
  await startRecording(page);
  await getButton(page, 'Mark action').click();
  await captureContent(page, '1 action marked', 'recorder');
  await page.evaluate(name => window.dispatchEvent(new Event(name)), INTERRUPT_RECORDING_EVENT);
  await captureWithText(page, 'Paused', 'recorder', 'error');
  await captureNarrow(page, 'recorder');
});

test('meeting upload', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben, MICROPHONE_GRANTED);
  await openRecorder(page);
  await startRecording(page);
  await setOffline(page);
  await getButton(page, 'Stop').click();
  await captureWithText(page, "You're offline", 'minutes-upload', 'offline');
  await setFaults({ ...NO_FAULTS, media: 'fail' });
  await setOffline(page, false);
  await getButton(page, 'Retry').click();
  await captureWithText(page, /didn't finish/, 'minutes-upload', 'error');
  await stallBackend(page);
  await getButton(page, 'Retry').click();
  await captureContent(page, 'Uploading your recording', 'minutes-upload');
  await captureNarrow(page, 'minutes-upload');
});

test('minutes and transcript', async ({ shop, openApp }) => {
  await seedMinutes(shop);
  const page = await openApp(shop.owner);
  await openSeededMinutes(page);
  await captureContent(page, 'Priya', 'minutes');
  await getButton(page, /Ring Valley Dairy/).click();
  await captureContent(page, 'What needs doing', 'minutes-action');
  await getButton(page, 'Done').click();
  await getButton(page, 'Edit').click();
  await captureContent(page, 'Title and summary', 'minutes-summary');
  await getButton(page, 'Done').click();
  await getButton(page, 'Double the oat milk order').click();
  await captureWithText(page, 'What was decided', 'minutes-decision', 'content');
  await getButton(page, 'Done').click();

  await getButton(page, 'Transcript and audio').click();
  await getButton(page, /Saturday mornings are short of one person$/).click();
  await captureWithText(page, /^1:3[5-9] \/ 24:00$/, 'transcript', 'content');
  await getButton(page, 'Stop playing').click();
  await captureLargeText(page, 'transcript');
  await captureNarrow(page, 'transcript');
  await captureOffline(page, 'transcript');
  await page.getByRole('searchbox').fill('saffron');
  await captureWithText(page, 'No line has those words', 'transcript', 'no-match');
  await getTranscripts(shop.context, SEEDED_MINUTES_ID).doc('0').delete();
  await captureWithText(page, 'No transcript', 'transcript', 'empty');
  await goBack(page);

  await updateMinutes(shop, { state: 'saved' });
  await captureWithText(page, 'Share', 'minutes', 'saved');
  await captureOffline(page, 'minutes');
});

test('minutes without a draft', async ({ shop, openApp }) => {
  await seedMinutes(shop);
  const span = { segmentIndex: 0, startMs: 0, durationMs: 24 * MINUTE_MS };
  await updateMinutes(shop, {
    state: 'processing',
    parts: [{ ...span, transcribedMs: 9 * MINUTE_MS, state: 'pending', failure: null }],
    summary: '',
    decisions: [],
    actions: [],
  });
  const page = await openApp(shop.owner);
  await openSeededMinutes(page);
  await captureWithText(page, 'Writing your minutes', 'minutes', 'processing');
  await updateMinutes(shop, { state: 'failed', failure: 'no_speech' });
  await captureWithText(page, 'No speech was heard', 'minutes', 'failed');
  await getMinutesRef(shop.context, SEEDED_MINUTES_ID).delete();
  await captureWithText(page, 'Minutes not found', 'minutes', 'empty');
});

test('minutes that do not load', async ({ shop, openApp }) => {
  await seedMinutes(shop);
  const page = await openApp(shop.owner);
  await openTab(page, 'Pocket');
  await expect(getButton(page, /team meeting/)).toBeVisible();
  await captureLoadStates(page, { screen: 'minutes', collectionId: 'minutes' }, () =>
    openSeededMinutes(page),
  );
});

test('a transcript that does not load', async ({ shop, openApp }) => {
  await seedMinutes(shop);
  const page = await openApp(shop.owner);
  await openSeededMinutes(page);
  const transcriptButton = getButton(page, 'Transcript and audio');
  await expect(transcriptButton).toBeVisible();
  await captureLoadStates(page, { screen: 'transcript', collectionId: 'transcripts' }, () =>
    transcriptButton.click(),
  );
});

test('minutes on a narrow phone', async ({ shop, openApp }) => {
  await seedMinutes(shop);
  await updateMinutes(shop, {
    title: 'Quarterly front-of-house and kitchen team meeting',
    decisions: [],
    actions: [
      {
        id: 'action-1',
        text: 'Renegotiate the refrigeration maintenance contract',
        positionMs: 95 * MINUTE_MS,
        ownerId: null,
        ownerName: 'Alexandra Featherstonehaugh-Montgomery',
        dueDate: '2030-09-25',
      },
    ],
  });
  const page = await openApp(shop.owner, { viewport: NARROW_VIEWPORT });
  await openSeededMinutes(page);
  await getButton(page, /Renegotiate/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'minutes', 'narrow');
  await getButton(page, /Renegotiate/).click();
  await captureWithText(page, 'What needs doing', 'minutes-action', 'narrow');
});
