import { SECOND_MS } from '../../../../contracts/durations';
import type { ActionHandler } from '../../actions/actionHandler';
import { deleteOwnedMedia } from '../../database/deleteData';
import { getTimestamp } from '../../database/documents';
import type { BusinessContext } from '../../dependencies';
import { enqueueJob, type Job } from '../../jobs/job';
import { MEDIA_URL_LIFETIME_SEC } from '../../ports/mediaStore';
import { getMinutesRef, getTranscripts } from './collections';
import { requireOwnMinutes } from './guards';

/** An upload that starts just before its URL expires takes further time to arrive. */
const LATE_UPLOAD_DELAY_MS = 2 * MEDIA_URL_LIFETIME_SEC * SECOND_MS;

/** Removes audio whose upload was still in flight when its minutes were deleted. */
export const removeLateAudioJob: Job<{ minutesId: string }> = {
  name: 'removeLateAudio',
  async run({ minutesId }, context) {
    const minutesRef = getMinutesRef(context, minutesId);
    if (!(await minutesRef.get()).exists) {
      await deleteOwnedMedia(context, minutesRef.path);
    }
  },
};

/** Removes the media first, so that a failure leaves the document for another attempt. */
export async function removeMinutes(context: BusinessContext, minutesId: string): Promise<void> {
  const minutesRef = getMinutesRef(context, minutesId);
  await deleteOwnedMedia(context, minutesRef.path);
  await context.firestore.runTransaction(async transaction => {
    const transcripts = await transaction.get(getTranscripts(context, minutesId).select());
    transcripts.forEach(transcript => transaction.delete(transcript.ref));
    transaction.delete(minutesRef);
    const runAt = getTimestamp(context.clock, LATE_UPLOAD_DELAY_MS);
    enqueueJob(context, transaction, removeLateAudioJob, { minutesId }, runAt);
  });
}

export const deleteMinutes: ActionHandler<'deleteMinutes'> = async ({ minutesId }, context) => {
  const snapshot = await getMinutesRef(context, minutesId).get();
  if (snapshot.exists) {
    requireOwnMinutes(context, snapshot);
    await removeMinutes(context, minutesId);
  }
};
