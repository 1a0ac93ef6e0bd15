import type { ActionHandler } from '../../actions/actionHandler';
import { getSegmentKey } from './collections';
import { readOwnMinutes, requireSegment } from './guards';

export const createSegmentUpload: ActionHandler<'createSegmentUpload'> = async (
  { minutesId, segmentIndex },
  context,
) => {
  const minutes = await readOwnMinutes(context, minutesId);
  const { isUploaded, contentType, byteCount } = requireSegment(minutes, segmentIndex);
  if (isUploaded) {
    return { target: null };
  }
  const key = getSegmentKey(context, minutesId, segmentIndex);
  return { target: await context.mediaStore.getUploadTarget(key, { contentType, byteCount }) };
};
