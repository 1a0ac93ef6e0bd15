import { listData } from '../../../functions/src/database/documents';
import type { RecognizedPage } from '../../../functions/src/ports/textRecognizer';
import { getStockItems } from '../../../functions/src/shop/stock/stockItems';
import type { TestShop } from './testShop';

const CHARACTER_WIDTH = 14;
const ROW_HEIGHT = 40;
const TEXT_HEIGHT = 24;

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

/** Lays `lines` out in a monospaced font, as the recognizer would report them. */
export function createRecognizedPage(lines: string[]): RecognizedPage {
  const rows = lines.map((line, rowIndex) =>
    [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
      text,
      confidence: 0.99,
      box: {
        left: index * CHARACTER_WIDTH,
        right: (index + text.length) * CHARACTER_WIDTH,
        top: rowIndex * ROW_HEIGHT,
        bottom: rowIndex * ROW_HEIGHT + TEXT_HEIGHT,
      },
    })),
  );
  return { rows };
}
