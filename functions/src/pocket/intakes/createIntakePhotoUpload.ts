import { DAY_MS } from '../../../../contracts/durations';
import type { ActionHandler } from '../../actions/actionHandler';
import { getTimestamp } from '../../database/documents';
import { enqueueJob, type Job } from '../../jobs/job';
import { getIntakePhotoKey, getStockIntakes } from '../collections';

const UNUSED_PHOTO_LIFETIME_MS = DAY_MS;

/** Removes a photo whose intake was not posted. The phone uploads it again if it posts later. */
export const removeUnusedPhotoJob: Job<{ intakeId: string; key: string }> = {
  name: 'removeUnusedIntakePhoto',
  async run({ intakeId, key }, context) {
    const intake = (await getStockIntakes(context).doc(intakeId).get()).data();
    if (!intake?.sourceImageKeys.includes(key)) {
      await context.mediaStore.remove(key);
    }
  },
};

export const createIntakePhotoUpload: ActionHandler<'createIntakePhotoUpload'> = async (
  { intakeId, pageId, ...metadata },
  context,
) => {
  const key = getIntakePhotoKey(context, intakeId, pageId);
  const isPosted = await context.firestore.runTransaction(async transaction => {
    const { exists } = await transaction.get(getStockIntakes(context).doc(intakeId));
    if (!exists) {
      const runAt = getTimestamp(context.clock, UNUSED_PHOTO_LIFETIME_MS);
      enqueueJob(context, transaction, removeUnusedPhotoJob, { intakeId, key }, runAt);
    }
    return exists;
  });
  return isPosted ? {} : { target: await context.mediaStore.getUploadTarget(key, metadata) };
};
