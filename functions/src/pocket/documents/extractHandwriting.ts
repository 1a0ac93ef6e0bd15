import type { ActionHandler } from '../../actions/actionHandler';
import { readHandwriting } from '../../ai/handwriting/readHandwriting';
import { recognizePage } from '../recognizePage';

export const extractHandwriting: ActionHandler<'extractHandwriting'> = async (
  { imageBase64 },
  context,
) => readHandwriting(await recognizePage(context, imageBase64));
