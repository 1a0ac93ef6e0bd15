import { DELETION_GRACE_PERIOD_MS } from '../contracts/account/deletion';
import { getButton, getTextbox, getVisibleText } from './support/controls';
import { expect, test } from './support/fixtures';
import { openSetting, submitDeletionForm } from './support/settings';

test('acceptance check 11: an owner requests deletion, sees the end date and cancels', async ({
  shop,
  openApp,
}) => {
  const businessRef = shop.context.firestore.doc(`businesses/${shop.businessId}`);
  const getRequestedAt = async () => (await businessRef.get()).get('deletionRequestedAt');
  const page = await openApp(shop.owner);
  await openSetting(page, 'Delete account');
  await submitDeletionForm(page, shop.owner.password);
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

test("the rules accept a user's new name", async ({ shop, openApp }) => {
  const page = await openApp(shop.ben);
  await openSetting(page, 'Profile');
  await getTextbox(page, 'Name').fill('Benjamin Okafor');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Profile saved')).toBeVisible();
});

test("the rules accept a user's notification preference", async ({ shop, openApp }) => {
  const page = await openApp(shop.ben);
  await openSetting(page, /^Notifications/);
  await page.getByRole('switch', { name: 'Notices' }).click();

  await expect(page.getByRole('switch', { name: 'Notices' })).not.toBeChecked();
});
