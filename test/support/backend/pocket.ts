import { listData } from '../../../functions/src/database/documents';
import { getStockItems } from '../../../functions/src/shop/stock/stockItems';
import type { TestShop } from './testShop';

export async function addStockItems(shop: TestShop): Promise<void> {
  await shop.callPlatformOrThrow('stock_items.upsert', {
    items: [
      { itemId: 'oat', sku: 'OAT-1L', name: 'Oat milk 1 L', quantity: 6 },
      { itemId: 'syrup', sku: 'SYR-VAN', name: 'Vanilla syrup 750 ml' },
    ],
  });
}

/** Returns the thousandths on hand, by item name. */
export async function readQuantities(shop: TestShop): Promise<Record<string, number>> {
  const items = listData(await getStockItems(shop.context).get());
  return Object.fromEntries(items.map(item => [item.name, item.quantityMilli]));
}
