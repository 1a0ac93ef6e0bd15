import { z } from 'zod';
import { idSchema } from '../../../../contracts/ids';
import { quantitySchema, toQuantityMilli } from '../../../../contracts/quantity';
import {
  DEFAULT_UNIT,
  itemNameSchema,
  skuSchema,
  unitSchema,
} from '../../../../contracts/shop/stock';
import { definePlatformRoute } from '../../platform/platformRoute';
import { createBatchSchema } from '../schemas';
import { getStockItems, indexItems } from './stockItems';

const itemSchema = z.object({
  itemId: idSchema,
  sku: skuSchema,
  name: itemNameSchema,
  unit: unitSchema.default(DEFAULT_UNIT),
  quantity: quantitySchema.default(0),
});

/** `quantity` applies only to a new item, so that the platform never overwrites a posted delivery. */
export const upsertStockItemsRoute = definePlatformRoute({
  schema: z.object({ items: createBatchSchema(itemSchema, 'itemId') }),

  handle: ({ items }, context) =>
    context.firestore.runTransaction(async transaction => {
      const getRef = (itemId: string) => getStockItems(context).doc(itemId);
      const stored = await transaction.getAll(...items.map(({ itemId }) => getRef(itemId)));
      const nextItems = items.map(({ itemId, quantity, ...fields }, index) => ({
        ...fields,
        id: itemId,
        quantityMilli: stored[index]?.data()?.quantityMilli ?? toQuantityMilli(quantity),
      }));
      for (const item of await indexItems(context, transaction, nextItems)) {
        transaction.set(getRef(item.id), item);
      }
    }),
});
