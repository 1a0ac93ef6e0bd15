import { AppError } from '../../../../contracts/errors';
import type { ActionHandler } from '../../actions/actionHandler';
import { getMinutesRef, getSegmentKey } from './collections';
import { requireOwnMinutes, requireSegment } from './guards';
import { enqueueTranscription } from './transcriptionTasks';

/** Starts the transcription of a stored segment. After this succeeds, the phone deletes its copy. */
export const confirmSegmentUpload: ActionHandler<'confirmSegmentUpload'> = async (
  { minutesId, segmentIndex },
  context,
) => {
  const stored = await context.mediaStore.getMetadata(
    getSegmentKey(context, minutesId, segmentIndex),
  );
  await context.firestore.runTransaction(async transaction => {
    const minutesRef = getMinutesRef(context, minutesId);
    const minutes = requireOwnMinutes(context, await transaction.get(minutesRef));
    const segment = requireSegment(minutes, segmentIndex);
    if (segment.isUploaded) {
      return;
    }
    if (stored?.byteCount !== segment.byteCount) {
      throw new AppError({ code: 'upload_failed' });
    }
    transaction.update(minutesRef, {
      segments: minutes.segments.with(segmentIndex, { ...segment, isUploaded: true }),
    });
    minutes.parts.forEach((part, partIndex) => {
      if (part.segmentIndex === segmentIndex) {
        enqueueTranscription(context, transaction, minutesId, partIndex);
      }
    });
  });
};
