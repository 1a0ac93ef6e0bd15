import { DELETION_GRACE_PERIOD_MS } from '../contracts/account/deletion';
import { getButton, getTextbox, getVisibleText } from './support/controls';
import { expect, test } from './support/fixtures';

test('acceptance check 11: an owner requests deletion, sees the end date and cancels', async ({
  shop,
  openApp,
}) => {
  const businessRef = shop.context.firestore.doc(`businesses/${shop.businessId}`);
  const getRequestedAt = async () => (await businessRef.get()).get('deletionRequestedAt');
  const page = await openApp(shop.owner);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
  await page.getByLabel('Your password', { exact: true }).fill(shop.owner.password);
  await getButton(page, 'Delete everything').click();
  await expect(getButton(page, 'Cancel deletion')).toBeVisible();

  const endDate = new Date((await getRequestedAt()).toMillis() + DELETION_GRACE_PERIOD_MS);
  const dateLabel = endDate.toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    timeZone: 'Europe/London',
  });
  await expect(
    getVisibleText(page, `Your account and Harbour Lane Cafe will be deleted on ${dateLabel}`),
  ).toBeVisible();

  await getButton(page, 'Cancel deletion').click();
  await expect(getButton(page, 'Delete account')).toBeVisible();
  expect(await getRequestedAt()).toBeNull();
});

test('a user changes their name and a notification preference', async ({ shop, openApp }) => {
  const userRef = shop.context.firestore.doc(`users/${shop.ben.id}`);
  const page = await openApp(shop.ben);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Profile').click();
  await getTextbox(page, 'Name').fill('Benjamin Okafor');
  await getButton(page, 'Save').click();
  await getButton(page, /^Notifications/).click();
  await page.getByRole('switch', { name: 'Notices' }).click();

  await expect
    .poll(async () => (await userRef.get()).data())
    .toMatchObject({ displayName: 'Benjamin Okafor', notificationPreferences: { notice: false } });
});
