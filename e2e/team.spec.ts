import { readFile } from 'node:fs/promises';
import { LOOPBACK_HOST, PORTS } from '../dev/environment';
import { createCakePhoto } from '../dev/seed/data/teamAttachments';
import { seedChat } from '../dev/seed/team';
import { setFaults } from '../dev/simulator/client';
import { NO_FAULTS } from '../dev/simulator/models';
import { getTeamMessages } from '../functions/src/team/collections';
import { getButton, getVisibleText, openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { setOffline } from './support/states';
import { attachFile, holdRecordButton, openChat, sendText } from './support/team';
import type { TestShop } from './support/testShop';

const COMMIT_URL = RegExp(`^http://${LOOPBACK_HOST}:${PORTS.firestore}/.*:commit`);

async function listShopTexts(shop: TestShop): Promise<string[]> {
  const { docs } = await getTeamMessages(shop.context, 'shop').orderBy('sentAt').get();
  return docs.map(message => message.data().text);
}

test('acceptance check 12: an offline team message shows pending, then sent once back online', async ({
  shop,
  openApp,
}) => {
  const page = await openApp(shop.ben);
  await openChat(page, /Whole shop/);
  await expect(page.getByText('No messages yet')).toBeVisible();

  await setOffline(page);
  await sendText(page, 'Up from the cellar in five');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  expect(await listShopTexts(shop)).toEqual([]);

  await setOffline(page, false);
  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  expect(await listShopTexts(shop)).toEqual(['Up from the cellar in five']);
});

test('a message whose response is lost arrives once, after a restart too', async ({
  shop,
  openApp,
}) => {
  const page = await openApp(shop.ben);
  await openChat(page, /Whole shop/);
  await page.route(COMMIT_URL, async route => {
    await route.fetch();
    await route.abort();
  });
  await sendText(page, 'First');
  await expect.poll(() => listShopTexts(shop)).toEqual(['First']);
  await sendText(page, 'Second');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await openChat(page, /Whole shop/);

  await expect(page.getByRole('img', { name: 'Sent' })).toHaveCount(2);
  expect(await listShopTexts(shop)).toEqual(['First', 'Second']);
});

test("reading a direct message on one phone clears the badge on the user's other phone", async ({
  shop,
  openApp,
}) => {
  const benPage = await openApp(shop.ben);
  const firstPhone = await openApp(shop.priya);
  const secondPhone = await openApp(shop.priya);
  await openTab(benPage, 'Team');
  await getButton(benPage, 'New direct chat').click();
  await getButton(benPage, /Priya Shah/).click();
  await sendText(benPage, 'Can you cover Friday?');
  await expect(secondPhone.getByRole('tab', { name: 'Team, 1 new' })).toBeVisible();

  await openChat(firstPhone, /Ben Okafor.*Friday\? 1$/);

  await expect(getVisibleText(firstPhone, 'New messages')).toBeVisible();
  await expect(secondPhone.getByRole('tab', { name: 'Team', exact: true })).toBeVisible();
});

test('a colleague receives a photo, a voice note and a file whose first upload was refused', async ({
  shop,
  openApp,
}) => {
  const rota = { name: 'Rota.csv', mimeType: 'text/csv', buffer: Buffer.from('Monday,Ben') };
  const { content } = await createCakePhoto();
  const benPage = await openApp(shop.ben, { permissions: { microphone: 'granted' } });
  await openChat(benPage, /Whole shop/);

  await setFaults({ ...NO_FAULTS, media: 'refuse' });
  await attachFile(benPage, 'Choose a file', rota);
  await getButton(benPage, 'Send').click();
  await expect(getVisibleText(benPage, /The upload was refused/)).toBeVisible();
  await setFaults(NO_FAULTS);
  await getButton(benPage, 'Retry').click();
  const photo = { name: 'cake.jpg', mimeType: 'image/jpeg', buffer: content };
  await attachFile(benPage, 'Choose a photo', photo);
  await getButton(benPage, 'Send').click();
  await holdRecordButton(benPage);
  await benPage.mouse.up();

  const priyaPage = await openApp(shop.priya);
  await openChat(priyaPage, /Whole shop/);
  await expect(getButton(priyaPage, 'Open photo')).toBeVisible();
  await getButton(priyaPage, 'Play voice note').click();
  await expect(getButton(priyaPage, 'Pause voice note')).toBeVisible();
  const download = priyaPage.waitForEvent('download');
  await getButton(priyaPage, /^Open Rota.csv/).click();
  expect(await readFile(await (await download).path())).toEqual(rota.buffer);
});

test('a thread that opens at its first unread message loads older pages', async ({
  shop,
  openApp,
}) => {
  const messages = Array.from({ length: 45 }, (_, index) => ({
    author: 'priya' as const,
    minutesAgo: 45 - index,
    text: `Message ${index + 1}`,
  }));
  await seedChat(shop, { messages, unreadCount: 15 });
  const page = await openApp(shop.ben);

  await openChat(page, /Whole shop/);
  await expect(getVisibleText(page, 'New messages')).toBeInViewport();

  await getVisibleText(page, 'New messages').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getVisibleText(page, 'Message 1')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});
