import { askAssistant } from './support/assistant';
import { expect, test } from './support/fixtures';

test('asks for the missing origin and then shows flights', async ({ shop, openApp }) => {
  const phone = await openApp(shop.ben);
  await phone.getByRole('tab', { name: /^Assistant/ }).click();
  await askAssistant(phone, 'fly to Rome tomorrow');
  await expect(phone.getByText('Where are you flying from?')).toBeVisible();
  await askAssistant(phone, 'from Leeds');
  await expect(phone.getByRole('group', { name: /^LBA .* to CIA .*£71\.50/ })).toBeInViewport();
});

test("takes a computer's task from proposal through approval to done", async ({
  shop,
  openApp,
  openSimulator,
}) => {
  const phone = await openApp(shop.ben);
  const simulator = await openSimulator(shop);
  await simulator.getByRole('tab', { name: 'Computer' }).click();
  await simulator.getByRole('combobox', { name: 'User' }).selectOption(shop.ben.id);
  await simulator.getByRole('button', { name: 'Propose task' }).click();

  await phone.getByRole('region', { name: 'Notification' }).getByRole('button').click();
  await phone.getByRole('button', { name: 'Approve' }).click();
  await simulator.getByRole('button', { name: 'Report done' }).click();
  await phone.getByRole('radio', { name: 'History' }).click();
  await expect(phone.getByText('Done', { exact: true })).toBeVisible();
});
