import { AppError } from '../../../../contracts/errors';
import type { ActionHandler } from '../../actions/actionHandler';
import { getSegmentKey } from './collections';
import { readOwnMinutes, requireSegment } from './guards';

export const getSegmentUrl: ActionHandler<'getSegmentUrl'> = async (
  { minutesId, segmentIndex },
  context,
) => {
  if (!requireSegment(await readOwnMinutes(context, minutesId), segmentIndex).isUploaded) {
    throw new AppError({ code: 'not_found' });
  }
  return { url: await context.mediaStore.getUrl(getSegmentKey(context, minutesId, segmentIndex)) };
};
