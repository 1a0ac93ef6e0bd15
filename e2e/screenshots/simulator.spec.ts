import type { Page } from '@playwright/test';
import { CAFE_FAQS } from '../../dev/seed/data/faqs';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

async function openPanel(simulator: Page, name: string): Promise<void> {
  await simulator.getByRole('tab', { name, exact: true }).click();
}

test('simulator', async ({ cafe, openSimulator }) => {
  const simulator = await openSimulator(cafe);
  await getButton(simulator, 'Can I bring my dog?').click();
  await expect(simulator.getByRole('log')).toContainText(CAFE_FAQS.dogs.answer);
  await getButton(simulator, 'Can I talk to a person?').click();
  await expect(simulator.getByText('Alex Morgan needs a person')).toHaveCount(3);
  await captureScreen(simulator, 'simulator', 'customer-chat');

  await openPanel(simulator, 'Till');
  await getButton(simulator, 'Flat white').click();
  await getButton(simulator, 'Send request').click();
  await captureWithText(simulator, 'Waiting', 'simulator', 'till');

  await openPanel(simulator, 'Till notices');
  await captureWithText(simulator, '4/7 got it', 'simulator', 'till-notices');

  await openPanel(simulator, 'Computer');
  await captureWithText(simulator, 'Tasks', 'simulator', 'computer');

  await openPanel(simulator, 'Customer call');
  await getButton(simulator, 'Call the shop').click();
  await captureWithText(simulator, 'Ringing…', 'simulator', 'customer-call');
});
