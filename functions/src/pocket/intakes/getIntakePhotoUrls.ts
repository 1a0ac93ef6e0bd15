import type { ActionHandler } from '../../actions/actionHandler';
import { requireData } from '../../database/documents';
import { getStockIntakes } from '../collections';

export const getIntakePhotoUrls: ActionHandler<'getIntakePhotoUrls'> = async (
  { intakeId },
  context,
) => {
  const { sourceImageKeys } = requireData(await getStockIntakes(context).doc(intakeId).get());
  return { urls: await Promise.all(sourceImageKeys.map(key => context.mediaStore.getUrl(key))) };
};
