import type { ActionHandler } from '../../actions/actionHandler';
import { readHandwriting } from '../../ai/handwriting/readHandwriting';
import { recognizeInlineImage } from '../recognizeInlineImage';

export const extractHandwriting: ActionHandler<'extractHandwriting'> = async (
  { imageBase64 },
  context,
) => readHandwriting(await recognizeInlineImage(context, imageBase64));
