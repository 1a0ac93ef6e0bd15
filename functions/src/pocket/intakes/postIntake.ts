import { AppError } from '../../../../contracts/errors';
import type { PostedLine } from '../../../../contracts/pocket/models';
import { fromQuantityMilli } from '../../../../contracts/quantity';
import { getNameKey } from '../../../../contracts/shop/stock';
import { readBusiness } from '../../account/collections';
import type { ActionContext, ActionHandler } from '../../actions/actionHandler';
import { getTimestamp } from '../../database/documents';
import type { BusinessContext } from '../../dependencies';
import { sendPlatformEvent } from '../../platform/sendPlatformEvent';
import { getIntakePhotoKey, getStockIntakes, type StoredIntake } from '../collections';
import { assertNotDuplicate, createFingerprint } from './duplicateIntakes';
import { applyAdditions, readAdditions, type AppliedAddition } from './stockAdditions';

type PostInput = Parameters<ActionHandler<'postIntake'>>[0];

async function assertUploaded({ mediaStore }: BusinessContext, keys: string[]): Promise<void> {
  const metadata = await Promise.all(keys.map(key => mediaStore.getMetadata(key)));
  if (metadata.includes(undefined)) {
    throw new AppError({ code: 'upload_failed' });
  }
}

function listPostedLines({ item, storedItem, lines }: AppliedAddition): PostedLine[] {
  return lines.map(({ quantityMilli, unitCostMinor }, index) => ({
    stockItemId: item.id,
    name: item.name,
    sku: item.sku,
    quantityMilli,
    unitCostMinor,
    isNewItem: !storedItem && index === 0,
  }));
}

function mapNameKeysToItemIds(additions: AppliedAddition[]): Record<string, string> {
  const entries = additions.flatMap(({ item, lines }) =>
    lines.map(line => [getNameKey(line.name), item.id]),
  );
  return Object.fromEntries(entries.filter(([nameKey]) => nameKey !== ''));
}

function createPostedEvent({
  id,
  supplierName,
  currency,
  postedBy,
  postedAt,
  lines,
}: StoredIntake) {
  return {
    id: `stock_intake.${id}`,
    type: 'stock_intake.posted',
    data: {
      intakeId: id,
      supplierName,
      currency,
      postedBy,
      postedAt: postedAt.toDate().toISOString(),
      lines: lines.map(({ stockItemId, quantityMilli, ...fields }) => ({
        itemId: stockItemId,
        quantity: fromQuantityMilli(quantityMilli),
        ...fields,
      })),
    },
  };
}

/**
 * Checks for a duplicate, changes the stock, stores the intake and enqueues its event in one
 * transaction. Creating the intake fails if it exists, which undoes the rest. Quantities are
 * increments, so the items are read before the transaction and it takes no read locks on them.
 */
async function commitIntake(
  { intakeId, supplierName, pageIds, lines, isDuplicateConfirmed }: PostInput,
  context: ActionContext,
): Promise<void> {
  const sourceImageKeys = pageIds.map(pageId => getIntakePhotoKey(context, intakeId, pageId));
  const [{ currency }, additions] = await Promise.all([
    readBusiness(context),
    readAdditions(context, lines),
    assertUploaded(context, sourceImageKeys),
  ]);
  const fingerprint = createFingerprint(additions);

  await context.firestore.runTransaction(async transaction => {
    if (!isDuplicateConfirmed) {
      await assertNotDuplicate(context, transaction, fingerprint);
    }
    const appliedAdditions = await applyAdditions(context, transaction, additions);
    const itemIdsByNameKey = mapNameKeysToItemIds(appliedAdditions);
    const intake: StoredIntake = {
      id: intakeId,
      state: 'posted',
      supplierName: supplierName || undefined,
      sourceImageKeys,
      lines: appliedAdditions.flatMap(listPostedLines),
      currency,
      postedBy: context.user.id,
      postedAt: getTimestamp(context.clock),
      fingerprint,
      itemIdsByNameKey,
      nameKeys: Object.keys(itemIdsByNameKey),
    };
    transaction.create(getStockIntakes(context).doc(intakeId), intake);
    sendPlatformEvent(context, transaction, createPostedEvent(intake));
  });
}

export const postIntake: ActionHandler<'postIntake'> = async (input, context) => {
  try {
    await commitIntake(input, context);
    return { wasAlreadyPosted: false };
  } catch (error) {
    // A repeat fails on what its first attempt wrote: the fingerprint, a SKU or the intake itself.
    if ((await getStockIntakes(context).doc(input.intakeId).get()).exists) {
      return { wasAlreadyPosted: true };
    }
    throw error;
  }
};
