import { createHash } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { DAY_MS } from '../../../../contracts/durations';
import { AppError } from '../../../../contracts/errors';
import type { LineValues } from '../../../../contracts/pocket/models';
import { getTimestamp, listData } from '../../database/documents';
import type { BusinessContext } from '../../dependencies';
import { getStockIntakes } from '../collections';
import { getCompactName } from './nameSimilarity';

const DUPLICATE_WINDOW_MS = 7 * DAY_MS;

/**
 * Hashes the total quantity of each item name, in any order. It uses names and not ids, so that two
 * phones that both add a line as a new item produce the same fingerprint.
 */
export function createFingerprint(
  items: readonly Pick<LineValues, 'name' | 'quantityMilli'>[],
): string {
  const quantitiesByName = new Map<string, number>();
  for (const { name, quantityMilli } of items) {
    const key = getCompactName(name);
    quantitiesByName.set(key, (quantitiesByName.get(key) ?? 0) + quantityMilli);
  }
  const entries = [...quantitiesByName].map(entry => entry.join('=')).sort();
  return createHash('sha256').update(entries.join('\n')).digest('hex');
}

/** Throws `duplicate_intake` if an intake with `fingerprint` was posted within DUPLICATE_WINDOW_MS. */
export async function assertNotDuplicate(
  context: BusinessContext,
  transaction: Transaction,
  fingerprint: string,
): Promise<void> {
  const query = getStockIntakes(context)
    .where('fingerprint', '==', fingerprint)
    .where('postedAt', '>', getTimestamp(context.clock, -DUPLICATE_WINDOW_MS))
    .orderBy('postedAt', 'desc')
    .limit(1);
  const [intake] = listData(await transaction.get(query));
  if (intake) {
    const { postedBy, postedAt } = intake;
    throw new AppError({ code: 'duplicate_intake', postedBy, postedAtMs: postedAt.toMillis() });
  }
}
