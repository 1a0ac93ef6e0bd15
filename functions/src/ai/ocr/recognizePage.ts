import { getWidth } from './boxes';
import type { RecognizedPage } from '../../ports/textRecognizer';
import { arrangeRows } from './arrangeRows';
import { findUprightText } from './findUprightText';
import type { Models } from './models';
import type { Raster } from './raster';
import { readRegion } from './readRegion';
import type { Segment } from './segment';

/** Bounds the time that a photo of dense text or texture can take. */
const MAX_REGION_COUNT = 800;
/** A segment without any word of this confidence is a stain or a pattern. */
const MIN_WORD_CONFIDENCE = 0.1;

export async function recognizePage(photo: Raster, models: Models): Promise<RecognizedPage> {
  const { raster, regions } = await findUprightText(photo, models);
  const widestRegions = regions
    .toSorted((a, b) => getWidth(b) - getWidth(a))
    .slice(0, MAX_REGION_COUNT);
  const segments: Segment[] = [];
  for (const region of widestRegions) {
    segments.push(await readRegion(raster, region, models));
  }
  const textSegments = segments.filter(({ words }) =>
    words.some(({ confidence }) => confidence >= MIN_WORD_CONFIDENCE),
  );
  return { rows: arrangeRows(textSegments) };
}
