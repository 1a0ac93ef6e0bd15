import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { AppError } from '../../../../contracts/errors';
import type { AudioSegment } from '../../../../contracts/pocket/minutes/models';
import type { ActionContext } from '../../actions/actionHandler';
import { requireData } from '../../database/documents';
import { type StoredMinutes, getMinutesRef } from './collections';

/** Returns the caller's minutes. Those of another user are `not_found`, as absent ones are. */
export function requireOwnMinutes(
  { user }: ActionContext,
  snapshot: DocumentSnapshot<StoredMinutes>,
): StoredMinutes {
  const minutes = requireData(snapshot);
  if (minutes.ownerId !== user.id) {
    throw new AppError({ code: 'not_found' });
  }
  return minutes;
}

export async function readOwnMinutes(context: ActionContext, minutesId: string) {
  return requireOwnMinutes(context, await getMinutesRef(context, minutesId).get());
}

export function requireSegment({ segments }: StoredMinutes, segmentIndex: number): AudioSegment {
  const segment = segments[segmentIndex];
  if (!segment) {
    throw new AppError({ code: 'not_found' });
  }
  return segment;
}
