import { getMedian } from './statistics';
import type { TextRegion } from './textRegion';
import { getHeight, getWidth } from './boxes';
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
/** The character width, in line heights, below which the network starts to drop characters. */
const MIN_CHARACTER_WIDTH = 0.41;
const MIN_WIDTH_SCALE = 0.6;
/** A narrower region, in line heights, is probably a figure or a code, and is cheap to read. */
const MIN_SCALED_ASPECT_RATIO = 4.5;
const SAMPLE_SEGMENT_COUNT = 3;

export async function recognizePage(photo: Raster, models: Models): Promise<RecognizedPage> {
  const { raster, regions } = await findUprightText(photo, models);
  const widestRegions = regions
    .toSorted((a, b) => getWidth(b) - getWidth(a))
    .slice(0, MAX_REGION_COUNT);
  const segments: Segment[] = [];
  for (const region of widestRegions) {
    const widthScale = getWidthScale(region, segments);
    segments.push(await readRegion(raster, region, widthScale, models));
  }
  const textSegments = segments.filter(({ words }) =>
    words.some(({ confidence }) => confidence >= MIN_WORD_CONFIDENCE),
  );
  return { rows: arrangeRows(textSegments) };
}

/** Recognition time is proportional to width, so a page of wide characters is read narrowed. */
function getWidthScale(region: TextRegion, segments: Segment[]): number {
  if (
    segments.length < SAMPLE_SEGMENT_COUNT ||
    getWidth(region) < MIN_SCALED_ASPECT_RATIO * region.height
  ) {
    return 1;
  }
  const characterWidths = segments.slice(0, SAMPLE_SEGMENT_COUNT).map(({ box, words }) => {
    const characterCount = words.map(({ text }) => text).join(' ').length;
    return getWidth(box) / getHeight(box) / Math.max(characterCount, 1);
  });
  return Math.min(1, Math.max(MIN_WIDTH_SCALE, MIN_CHARACTER_WIDTH / getMedian(characterWidths)));
}
