import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { createStockSearchFields, getStockItemsPath } from '../../../contracts/shop/stock';
import { getReceiptsPath, type Receipt, type Takings } from '../../../contracts/shop/takings';
import { addDays } from '../../../contracts/wallClock';
import { business, staff } from '../../support/app/members';
import {
  createShopApp,
  createTakings,
  getBusinessToday,
  openShopSection,
} from '../../support/app/shop';
import { applyChange, enterText, pressControl, type TestApp } from '../../support/app/testApp';

function addReceipt({ backend }: TestApp, id: string) {
  const receipt: Receipt = {
    id,
    number: id,
    totalMinor: 360,
    currency: 'GBP',
    paymentType: 'card',
    createdAt: Date.now(),
    date: getBusinessToday(),
    lines: [],
  };
  return applyChange(() => backend.putDocuments(getReceiptsPath(business.id), receipt));
}

function createItem(name: string, sku: string) {
  return {
    id: sku,
    name,
    sku,
    quantityMilli: 2500,
    unit: 'kg',
    ...createStockSearchFields(name, sku),
  };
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

it('shows the last takings and their time after an offline restart', async () => {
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

it('searches stock as the user types', async () => {
  const app = createShopApp();
  const items = [createItem('Decaf beans', 'DEC')];
  app.backend.handleAction('searchStock', () => ({ items, hasMore: false }));
  await openShopSection(app, /Stock/);
  await enterText('Search by name or SKU', ' dec');
  expect(await screen.findByText('2.5')).toBeOnTheScreen();
  expect(app.backend.getActionInputs('searchStock')).toEqual([{ text: 'dec' }]);
});

it('searches the stored items offline', async () => {
  const app = createShopApp();
  app.backend.putDocuments(
    getStockItemsPath(business.id),
    createItem('Crème fraîche', 'CRF'),
    createItem('Butter', 'BUT'),
  );
  await openShopSection(app, /Stock/);
  await screen.findByText('Butter');
  await app.setOnline(false);
  await enterText('Search by name or SKU', 'creme');
  await waitForElementToBeRemoved(() => screen.queryByText('Butter'));
  expect(screen.getByText('Crème fraîche')).toBeOnTheScreen();
});
