import type { Page } from '@playwright/test';
import {
  captureContent,
  captureLargeText,
  captureLoadStates,
  captureOffline,
  captureWithText,
} from '../support/captureScreen';
import { getButton, getTextbox, goBack } from '../support/controls';
import { test } from '../support/fixtures';
import { restartWithoutMirror } from '../support/mirror';
import { captureNotificationTarget } from '../support/notifications';
import { LONG_NAME, NARROW_VIEWPORT } from '../support/states';

const NOTIFICATIONS_GRANTED = { permissions: { notifications: 'granted' } } as const;

async function captureConversation(page: Page, name: RegExp, text: RegExp, state: string) {
  await getButton(page, name).click();
  await captureWithText(page, text, 'conversation', state);
  await goBack(page);
}

test('inbox with data', async ({ cafe, openApp }) => {
  const page = await openApp(cafe.owner, NOTIFICATIONS_GRANTED);
  await captureContent(page, 'Hannah Webb', 'inbox');
  await captureOffline(page, 'inbox');

  await captureConversation(page, /Dan Hughes/, /^Missed call/, 'missed-call');
  await captureConversation(page, /Grace Miller/, /^Priya Shah answered/, 'answered-call');
  await captureConversation(page, /Tom Reilly/, /^With the AI$/, 'ai');
  await captureConversation(page, /Sofía Márquez/, /^Not delivered$/, 'not-delivered');
  await page.getByRole('searchbox').fill('aisha');
  await captureConversation(page, /Aisha Noor/, /^Closed by/, 'closed');
  await page.getByRole('searchbox').fill('marcus');
  await captureConversation(page, /Marcus Bell/, /within 24 hours/, 'window-closed');
  await getButton(page, /Marcus Bell/).click();
  await captureLargeText(page, 'conversation', 'window-closed-large-text');
  await goBack(page);
  await page.getByRole('searchbox').fill('zebedee');
  await captureWithText(page, 'No customer found', 'inbox', 'no-match');
});

test('conversation with data', async ({ cafe, openApp }) => {
  const page = await openApp(cafe.owner);
  await getButton(page, /Hannah Webb/).click();
  await captureContent(page, /Asked for a person/, 'conversation');
  await getButton(page, 'Take over').click();
  await getButton(page, 'Saved replies').click();
  await captureContent(page, 'Do you deliver?', 'saved-replies');
  await getButton(page, /Do you deliver/).click();
  await getButton(page, 'Send').click();
  await page.getByRole('img', { name: 'Sent' }).waitFor();
  await captureWithText(page, 'Hand back to AI', 'conversation', 'replying');
  await getTextbox(page, 'Message').fill('What flavour would you like?');
  await captureOffline(page, 'conversation');
  await captureLargeText(page, 'conversation', 'replying-large-text');

  await getButton(page, 'More actions').click();
  await captureContent(page, 'Close conversation', 'conversation-menu');
  await getButton(page, 'Transfer to a colleague').click();
  await captureContent(page, 'Ben Okafor', 'transfer');
});

test('inbox without data', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben);
  await captureWithText(page, 'No conversations yet', 'inbox', 'empty');
  await captureLargeText(page, 'inbox', 'empty-large-text');
  const collectionId = 'conversations';
  await captureNotificationTarget(page, shop.ben, {
    type: 'conversation',
    screen: 'conversation',
    collectionId,
  });
  await captureLoadStates(page, { screen: 'inbox', collectionId }, () =>
    restartWithoutMirror(page),
  );
});

test('saved replies without data', async ({ shop, openApp }) => {
  await shop.requestPerson();
  await shop.callPlatform('faqs.replace', { faqs: [] });
  const page = await openApp(shop.ben);
  await getButton(page, /Hannah Webb/).click();
  await getButton(page, 'Take over').click();
  await getButton(page, 'Saved replies').click();
  await captureWithText(page, 'No saved replies', 'saved-replies', 'empty');
});

test('inbox on a narrow phone', async ({ shop, openApp }) => {
  await shop.requestPerson({ customerName: LONG_NAME });
  const page = await openApp(shop.owner, { viewport: NARROW_VIEWPORT });
  await captureWithText(page, LONG_NAME, 'inbox', 'narrow');
  await getButton(page, /Alexandra/).click();
  await captureWithText(page, /Asked for a person/, 'conversation', 'narrow');
  await getButton(page, 'Take over').click();
  await captureWithText(page, 'Hand back to AI', 'conversation', 'replying-narrow');
  await getButton(page, 'Saved replies').click();
  await captureWithText(page, 'Are dogs allowed?', 'saved-replies', 'narrow');
});
