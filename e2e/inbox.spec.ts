import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { setFaults } from '../dev/simulator/client';
import { NO_FAULTS } from '../dev/simulator/models';
import { getButton, getTextbox, getVisibleText } from './support/controls';
import { expect, test } from './support/fixtures';
import { createPhotoFile } from './support/images';
import type { TestShop } from './support/testShop';

interface OutgoingMessage {
  sender: string;
  text: string;
  attachmentUrl?: string;
}

async function listStaffMessages(shop: TestShop): Promise<OutgoingMessage[]> {
  const messages = await shop.listEvents<OutgoingMessage>('message.created');
  return messages.filter(message => message.sender === 'staff');
}

async function takeOverConversation(page: Page): Promise<void> {
  await getButton(page, /Hannah Webb/).click();
  await getButton(page, 'Take over').click();
  await expect(getTextbox(page, 'Message')).toBeVisible();
}

test("acceptance check 2: a second take-over is refused with the assignee's name", async ({
  shop,
  openApp,
}) => {
  const { ben, priya } = shop;
  const conversationId = await shop.requestPerson();
  const [benPage, priyaPage] = await Promise.all([openApp(ben), openApp(priya)]);
  await getButton(priyaPage, /Hannah Webb/).click();

  await takeOverConversation(benPage);
  expect(await shop.getConversation(conversationId)).toMatchObject({
    status: 'staff',
    assigneeId: ben.id,
  });

  await getButton(priyaPage, 'Take over').click();
  await expect(priyaPage.getByText('Taken by Ben Okafor')).toBeVisible();
});

test('a staff reply reaches a customer whom the AI answered first', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben);
  await shop.sendCustomerMessage('Hi! Are you open on Sunday?');
  await expect
    .poll(() => shop.listEvents<OutgoingMessage>('message.created'))
    .toMatchObject([{ sender: 'ai', text: expect.stringContaining('Sunday') }]);
  await shop.requestPerson();

  await takeOverConversation(page);
  await getTextbox(page, 'Message').fill('Hello Hannah, how can I help?');
  await getButton(page, 'Send').click();
  await expect
    .poll(() => listStaffMessages(shop))
    .toMatchObject([{ text: 'Hello Hannah, how can I help?' }]);
});

test('a photo reaches the customer at 2048 px', async ({ shop, openApp }) => {
  await shop.requestPerson();
  const page = await openApp(shop.ben);
  await takeOverConversation(page);

  await getButton(page, 'Attach').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  await (await fileChooser).setFiles(await createPhotoFile());
  await getButton(page, 'Send').click();

  await expect.poll(() => listStaffMessages(shop)).toHaveLength(1);
  const [message] = await listStaffMessages(shop);
  const response = await fetch(message?.attachmentUrl ?? '');
  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({ width: 2048 });
});

test('Retry delivers a failed message once', async ({ shop, openApp }) => {
  await shop.requestPerson();
  const page = await openApp(shop.ben);
  await takeOverConversation(page);

  await setFaults({ ...NO_FAULTS, isPlatformDown: true });
  await getTextbox(page, 'Message').fill('Are you still there?');
  await getButton(page, 'Send').click();
  await expect(getVisibleText(page, /Not delivered/)).toBeVisible();
  await setFaults(NO_FAULTS);
  await getButton(page, /Retry/).click();
  await expect
    .poll(() => listStaffMessages(shop))
    .toMatchObject([{ text: 'Are you still there?' }]);
});
