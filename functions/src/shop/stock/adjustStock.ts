import { z } from 'zod';
import { idSchema } from '../../../../contracts/ids';
import { getBusinessPath } from '../../../../contracts/paths';
import { quantitySchema, toQuantityMilli } from '../../../../contracts/quantity';
import { getTimestamp } from '../../database/documents';
import { PlatformError } from '../../platform/platformError';
import { definePlatformRoute } from '../../platform/platformRoute';
import { createBatchSchema } from '../schemas';
import { addStockQuantity, getStockItems } from './stockItems';

const lineSchema = z.object({ itemId: idSchema, quantityDelta: quantitySchema });

export const adjustStockRoute = definePlatformRoute({
  schema: z.object({ adjustmentId: idSchema, lines: createBatchSchema(lineSchema, 'itemId') }),

  async handle({ adjustmentId, lines }, context) {
    const { businessId, clock, firestore } = context;
    // Items are never deleted, so this check needs no lock that concurrent sales would contend for.
    const itemRefs = lines.map(({ itemId }) => getStockItems(context).doc(itemId));
    const missingItem = (await firestore.getAll(...itemRefs)).find(item => !item.exists);
    if (missingItem) {
      throw new PlatformError(404, 'unknown_item', `No stock item has id "${missingItem.id}"`);
    }

    const recordRef = firestore.doc(
      `${getBusinessPath(businessId)}/stockAdjustments/${adjustmentId}`,
    );
    await firestore.runTransaction(async transaction => {
      if ((await transaction.get(recordRef)).exists) {
        return;
      }
      transaction.create(recordRef, { appliedAt: getTimestamp(clock) });
      for (const { itemId, quantityDelta } of lines) {
        addStockQuantity(context, transaction, itemId, toQuantityMilli(quantityDelta));
      }
    });
  },
});
