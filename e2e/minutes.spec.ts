import { getMinutesPath } from '../contracts/pocket/minutes/models';
import { seedMinutes } from '../dev/seed/minutes';
import { setFaults } from '../dev/simulator/client';
import { NO_FAULTS } from '../dev/simulator/models';
import { getButton, getTextbox, getVisibleText, openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  listMinutes,
  MICROPHONE_GRANTED,
  openRecorder,
  replaceMicrophone,
  startRecording,
} from './support/minutes';

/** Three functions start cold, and one of them loads the speech model. */
const PROCESSING_TIMEOUT = { timeout: 180_000 };

test('acceptance check 7: a 10-minute recording yields minutes that are editable before save', async ({
  shop,
  openApp,
}) => {
  test.slow();
  const page = await openApp(shop.ben, MICROPHONE_GRANTED);
  await page.clock.install();
  await openRecorder(page);
  const playMeeting = await replaceMicrophone(page);
  await startRecording(page);
  await playMeeting();
  await page.clock.fastForward('10:00');
  await expect(getVisibleText(page, /^10:\d\d$/)).toBeVisible();
  await getButton(page, 'Stop').click();

  await expect(getVisibleText(page, /spring menu starts in March/)).toBeVisible(PROCESSING_TIMEOUT);
  await getButton(page, /Priya/).click();
  await getTextbox(page, 'What needs doing').fill('Send the spring menu to the printer');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save minutes').click();

  await expect(getButton(page, 'Share')).toBeVisible();
  expect(await listMinutes(shop)).toMatchObject([
    {
      state: 'saved',
      actions: [{ text: 'Send the spring menu to the printer', ownerId: shop.priya.id }],
    },
  ]);
});

test('a recording whose upload failed survives a restart and uploads on Retry', async ({
  shop,
  openApp,
}) => {
  const page = await openApp(shop.ben, MICROPHONE_GRANTED);
  await openRecorder(page);
  await startRecording(page);
  await setFaults({ ...NO_FAULTS, media: 'refuse' });
  await getButton(page, 'Stop').click();
  await expect(getVisibleText(page, 'Not uploaded yet')).toBeVisible();

  await setFaults(NO_FAULTS);
  await page.reload();
  await openTab(page, 'Pocket');
  await getButton(page, /Not uploaded/).click();
  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'Save minutes')).toBeVisible(PROCESSING_TIMEOUT);
});

test('Discard deletes the minutes and their audio', async ({ shop, openApp }) => {
  await seedMinutes(shop);
  const page = await openApp(shop.owner);
  await openTab(page, 'Pocket');
  await getButton(page, /Weekly team meeting/).click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Yes, discard').click();

  await expect.poll(() => listMinutes(shop)).toEqual([]);
  expect(await shop.context.mediaStore.listKeys(getMinutesPath(shop.businessId))).toEqual([]);
});
