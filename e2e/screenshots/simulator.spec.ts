import { CAFE_FAQS } from '../../dev/seed/data/faqs';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('simulator', async ({ cafe, openSimulator }) => {
  const simulator = await openSimulator(cafe);
  await simulator.getByRole('button', { name: 'Can I bring my dog?' }).click();
  await expect(simulator.getByRole('log')).toContainText(CAFE_FAQS.dogs.answer);
  await simulator.getByRole('button', { name: 'Can I talk to a person?' }).click();
  await expect(simulator.getByText('Alex Morgan needs a person')).toHaveCount(3);
  await captureScreen(simulator, 'simulator', 'customer-chat');
});
