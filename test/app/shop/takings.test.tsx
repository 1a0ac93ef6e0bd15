import { screen } from '@testing-library/react-native';
import { getReceiptsPath, type Receipt, type Takings } from '../../../contracts/shop/takings';
import { addDays } from '../../../contracts/wallClock';
import { business, staff } from '../../support/app/members';
import {
  createShopApp,
  createTakings,
  getBusinessToday,
  openShopSection,
} from '../../support/app/shop';
import { applyChange, pressControl, type TestApp } from '../../support/app/testApp';

function addReceipt({ backend }: TestApp, id: string, lines: Receipt['lines'] = []) {
  const receipt: Receipt = {
    id,
    number: id,
    totalMinor: 360,
    currency: 'GBP',
    paymentType: 'card',
    createdAt: Date.now(),
    date: getBusinessToday(),
    lines,
  };
  return applyChange(() => backend.putDocuments(getReceiptsPath(business.id), receipt));
}

it('has no Shop tab for staff', async () => {
  await createShopApp().launchAppAs(staff);
  expect(screen.queryByRole('tab', { name: /Shop/ })).toBeNull();
});

it('opens an earlier day', async () => {
  const app = createShopApp();
  const yesterday = addDays(getBusinessToday(), -1);
  app.backend.handleAction('getTakings', ({ date }) =>
    createTakings({ totalMinor: date === yesterday ? 4200 : 0 }),
  );
  await openShopSection(app, /Today/);
  await pressControl('Previous day');
  expect(await screen.findByText('£42.00')).toBeOnTheScreen();
});

it('returns to today when the Today chip is pressed', async () => {
  await openShopSection(createShopApp(), /Today/);
  await pressControl('Previous day');
  await screen.findByText('No sales on this day');
  await pressControl('Today', 'radio');
  expect(await screen.findByText('No sales yet today')).toBeOnTheScreen();
});

it('includes a receipt that arrives while the takings are loading', async () => {
  const app = createShopApp();
  await openShopSection(app, /Today/);
  await screen.findByText('No sales yet today');
  let resolveRequest = (_: Takings) => {};
  app.backend.handleAction('getTakings', () => new Promise(resolve => (resolveRequest = resolve)));
  await addReceipt(app, '1');

  app.backend.handleAction('getTakings', () => createTakings({ totalMinor: 720 }));
  await addReceipt(app, '2');
  await applyChange(() => resolveRequest(createTakings({ totalMinor: 360 })));

  expect(await screen.findByText('£7.20')).toBeOnTheScreen();
});

it('shows the mirrored takings with a banner after an offline restart', async () => {
  const app = createShopApp();
  app.backend.handleAction('getTakings', () => createTakings({ totalMinor: 4200 }));
  await openShopSection(app, /Today/);
  await screen.findByText('£42.00');
  await app.setOnline(false);
  app.backend.rejectAction('getTakings', { code: 'unavailable' });

  await openShopSection(app, /Today/);

  expect(await screen.findByText('£42.00')).toBeOnTheScreen();
  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
});

it('counts each unit of a receipt, with a weighed line as one item', async () => {
  const app = createShopApp();
  await addReceipt(app, '1', [
    { name: 'Flat white', quantityMilli: 2000, priceMinor: 720 },
    { name: 'Comté', quantityMilli: 250, priceMinor: 600 },
  ]);
  await openShopSection(app, /Today/);
  expect(await screen.findByText(/· 3 items$/)).toBeOnTheScreen();
});
