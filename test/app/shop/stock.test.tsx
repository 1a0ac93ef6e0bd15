import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { createStockSearchFields, getStockItemsPath } from '../../../contracts/shop/stock';
import { business } from '../../support/app/members';
import { createShopApp, openShopSection } from '../../support/app/shop';
import { enterText } from '../../support/app/testApp';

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
