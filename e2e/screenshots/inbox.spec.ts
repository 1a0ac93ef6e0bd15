import { captureScreen } from '../support/captureScreen';
import { getButton, getTextbox, getVisibleText } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { expireListeners, NARROW_VIEWPORT, setOffline, stallBackend } from '../support/states';

test('inbox and conversation with data', async ({ cafe, openApp }) => {
  const page = await openApp(cafe.owner);
  await expect(getVisibleText(page, 'Hannah Webb')).toBeVisible();
  await captureScreen(page, 'inbox', 'content');
  await setOffline(page);
  await captureScreen(page, 'inbox', 'offline');
  await setOffline(page, false);

  await getButton(page, /Hannah Webb/).click();
  await expect(getVisibleText(page, /Asked for a person/)).toBeVisible();
  await captureScreen(page, 'conversation', 'content');
  await getButton(page, 'Take over').click();
  await getButton(page, 'Saved replies').click();
  await captureScreen(page, 'saved-replies', 'content');
  await getButton(page, /open/).first().click();
  await getButton(page, 'Send').click();
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'conversation-menu', 'content');
  await getButton(page, 'Transfer to a colleague').click();
  await captureScreen(page, 'transfer', 'content');
  await getButton(page, 'Dismiss').last().click();
  await getTextbox(page, 'Message').fill('What flavour would you like?');
  await setOffline(page);
  await captureScreen(page, 'conversation', 'offline');

  await getButton(page, 'Attach').click();
  await getButton(page, 'Take a photo').click();
  await expect(page.getByText('Use your camera')).toBeVisible();
  await captureScreen(page, 'permission', 'content');
});

test('inbox without data', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben);
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await captureScreen(page, 'inbox', 'empty');
  await stallBackend(page);
  await page.getByRole('radio', { name: 'Mine' }).click();
  await captureScreen(page, 'inbox', 'loading');
  await expireListeners(page);
  await expect(page.getByText("Couldn't load this")).toBeVisible();
  await captureScreen(page, 'inbox', 'error');
});

test('inbox on a narrow phone', async ({ shop, openApp }) => {
  await shop.requestPerson({ customerName: 'Alexandra Featherstonehaugh-Montgomery' });
  const page = await openApp(shop.owner, {
    viewport: NARROW_VIEWPORT,
    permissions: { camera: 'blocked' },
  });
  await expect(getButton(page, /Alexandra/)).toBeVisible();
  await captureScreen(page, 'inbox', 'narrow');
  await getButton(page, /Alexandra/).click();
  await expect(getVisibleText(page, /Asked for a person/)).toBeVisible();
  await captureScreen(page, 'conversation', 'narrow');
  await getButton(page, 'Take over').click();
  await getButton(page, 'Attach').click();
  await getButton(page, 'Take a photo').click();
  await expect(getButton(page, 'Enable in Settings')).toBeVisible();
  await captureScreen(page, 'permission', 'denied');
});
