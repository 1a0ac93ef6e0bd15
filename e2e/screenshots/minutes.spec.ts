import type { Page } from '@playwright/test';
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
import { captureScreen, captureWithText } from '../support/captureScreen';
import { getButton, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { MICROPHONE_GRANTED, openRecorder, startRecording } from '../support/minutes';
import { expireListeners, NARROW_VIEWPORT, setOffline, stallBackend } from '../support/states';
import type { TestShop } from '../support/testShop';

function updateMinutes(shop: TestShop, fields: Partial<StoredMinutes>) {
  return getMinutesRef(shop.context, SEEDED_MINUTES_ID).update(fields);
}

async function openSeededMinutes(page: Page) {
  await openTab(page, 'Pocket');
  await getButton(page, /team meeting/).click();
}

test('meeting recorder', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben, MICROPHONE_GRANTED);
  await openRecorder(page);
  await captureWithText(page, 'Say who and when', 'recorder', 'empty');
  await startRecording(page);
  await getButton(page, 'Mark action').click();
  await captureScreen(page, 'recorder', 'content');
  await page.evaluate(name => window.dispatchEvent(new Event(name)), INTERRUPT_RECORDING_EVENT);
  await captureWithText(page, 'Paused', 'recorder', 'error');
  await page.setViewportSize(NARROW_VIEWPORT);
  await captureScreen(page, 'recorder', 'narrow');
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
  await captureWithText(page, 'Uploading your recording', 'minutes-upload', 'content');
});

test('minutes and transcript', async ({ shop, openApp }) => {
  await seedMinutes(shop);
  const page = await openApp(shop.owner);
  await openSeededMinutes(page);
  await captureWithText(page, 'Priya', 'minutes', 'content');
  await getButton(page, /Ring Valley Dairy/).click();
  await captureWithText(page, 'What needs doing', 'minutes-action', 'content');
  await getButton(page, 'Done').click();
  await getButton(page, 'Edit').click();
  await captureWithText(page, 'Title and summary', 'minutes-summary', 'content');
  await getButton(page, 'Done').click();

  await getButton(page, 'Transcript and audio').click();
  await getButton(page, /Saturday mornings are short of one person$/).click();
  await captureWithText(page, /^1:3[5-9] \/ 24:00$/, 'transcript', 'content');
  await getTranscripts(shop.context, SEEDED_MINUTES_ID).doc('0').delete();
  await captureWithText(page, 'No transcript', 'transcript', 'empty');
  await getButton(page, 'Back').click();

  await updateMinutes(shop, { state: 'saved' });
  await captureWithText(page, 'Share', 'minutes', 'saved');
  await setOffline(page);
  await captureScreen(page, 'minutes', 'offline');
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
  await stallBackend(page);
  await getButton(page, /team meeting/).click();
  await captureScreen(page, 'minutes', 'loading');
  await expireListeners(page);
  await captureWithText(page, "Couldn't load this", 'minutes', 'error');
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
