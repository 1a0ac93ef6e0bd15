import { expect, test } from './support/fixtures';
import { getNotificationButton } from './support/notifications';

const TITLE = 'Card reader 2 is out of order';

test('acceptance check 5: a notice stays on the tills until all three staff got it', async ({
  shop,
  openApp,
  openSimulator,
}) => {
  const manager = await openApp(shop.manager);
  await manager.getByRole('tab', { name: /^Team/ }).click();
  await manager.getByRole('button', { name: 'New notice' }).click();
  await manager.getByLabel('Title', { exact: true }).fill(TITLE);
  await manager.getByLabel('Details', { exact: true }).fill('Use till 1 for card payments.');
  await manager.getByRole('button', { name: 'Post notice' }).click();
  const simulator = await openSimulator(shop);
  await simulator.getByRole('tab', { name: 'Till notices' }).click();
  const till = simulator.getByRole('region', { name: 'till-1' });

  async function acknowledgeAs(member: typeof shop.ben) {
    const phone = await openApp(member);
    await phone.getByRole('tab', { name: /^Team/ }).click();
    await phone.getByRole('button', { name: 'Got it', exact: true }).click();
  }

  await acknowledgeAs(shop.ben);
  await acknowledgeAs(shop.priya);
  await expect(manager.getByText('2/3 got it')).toBeVisible();
  await expect(till).toContainText('2/3 got it');
  await expect(till).toContainText(TITLE);

  await acknowledgeAs(shop.jo);
  await expect(till).toContainText('No notices');
  await expect(manager.getByText(TITLE)).toBeHidden();
});

test('the notification of a user who went on duty opens its conversation', async ({
  shop,
  openApp,
}) => {
  const phone = await openApp(shop.ben);
  await phone.getByRole('switch', { name: 'On duty' }).click();
  for (const heading of ['Use your microphone', 'Know when you are needed']) {
    await expect(phone.getByRole('heading', { name: heading })).toBeVisible();
    await phone.getByRole('button', { name: 'Continue' }).click();
  }
  await expect(phone.getByRole('switch', { name: 'On duty' })).toBeChecked();

  await shop.sendCustomerMessage('Can I talk to a person, please?');
  await getNotificationButton(phone).click();
  await expect(phone.getByRole('heading', { name: 'Hannah Webb' })).toBeVisible();
});
