import { getButton, getVisibleText } from './support/controls';
import { expect, test } from './support/fixtures';
import { openSetting } from './support/settings';
import { signIn, submitSignInForm } from './support/signIn';
import { stallBackend } from './support/states';

test('acceptance check 1: staff have no Shop tab', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben);
  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Shop' })).toHaveCount(0);
});

test('rejects a user without a membership', async ({ shop, openApp }) => {
  const login = { ...shop.ben, email: `visitor.${shop.businessId}@example.com` };
  await shop.context.auth.createUser({ email: login.email, password: login.password });
  const page = await openApp();
  await submitSignInForm(page, login);
  await expect(page.getByText('This app needs a business account')).toBeVisible();
});

test('signs out a removed member at once', async ({ shop, openApp }) => {
  const page = await openApp(shop.ben);
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await shop.callPlatform('member.remove', { memberId: shop.ben.id });
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('an empty offline snapshot never erases the mirror', async ({ shop, openApp }) => {
  await shop.requestPerson();
  const page = await openApp(shop.ben);
  await expect(getVisibleText(page, 'Hannah Webb')).toBeVisible();

  await stallBackend(page);
  const offlineWarning = page.waitForEvent('console', message =>
    message.text().includes('Could not reach Cloud Firestore'),
  );
  await page.reload();
  await offlineWarning;
  await page.reload();
  await expect(getVisibleText(page, 'Hannah Webb')).toBeVisible();
});

test("after A signs out and B signs in, A's notifications target no phone", async ({
  shop,
  openApp,
}) => {
  const { ben, priya } = shop;
  const pushTokens = shop.context.firestore
    .collection('pushTokens')
    .where('businessId', '==', shop.businessId);
  const listTokenOwners = async () =>
    (await pushTokens.get()).docs.map(token => token.get('userId'));
  const page = await openApp(ben);
  await expect.poll(listTokenOwners).toEqual([ben.id]);

  await openSetting(page, 'Sign out');
  await getButton(page, 'Yes, sign out').click();
  await signIn(page, priya);
  await expect.poll(listTokenOwners).toEqual([priya.id]);
});
