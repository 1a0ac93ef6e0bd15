import type { RecognizedPage } from '../../ports/textRecognizer';
import { arrangeRows } from './arrangeRows';
import { getHeight, getWidth } from './boxes';
import type { CropScale } from './cropRegion';
import { findUprightText } from './findUprightText';
import type { Models } from './models';
import type { Raster } from './raster';
import { readRegion } from './readRegion';
import type { Segment } from './segment';
import { getMedian, getSum } from './statistics';
import type { TextRegion } from './textRegion';
import { getLegibility, joinText, type Words } from './words';

/** Bounds the time that a photo of dense text or texture can take. */
const MAX_REGION_COUNT = 800;
/** A segment without any word of this confidence is a stain or a pattern. */
const MIN_WORD_CONFIDENCE = 0.1;
const SAMPLE_REGION_COUNT = 4;
/** Below this mean confidence the samples can be handwriting, whose loops need a taller crop. */
const MIN_CLEAR_CONFIDENCE = 0.72;
const TALL_HEIGHT_SCALE = 1.3;
/** The character widths, in line heights, between which the network is both exact and fast. */
const MIN_CHARACTER_WIDTH = 0.35;
const MAX_CHARACTER_WIDTH = 0.41;
const MIN_WIDTH_SCALE = 0.7;
const MAX_WIDTH_SCALE = 1.3;
/** A narrower region, in line heights, is probably a figure or a code, and is never narrowed. */
const MIN_NARROWED_ASPECT_RATIO = 4.5;

export async function recognizePage(photo: Raster, models: Models): Promise<RecognizedPage> {
  const { raster, regions } = await findUprightText(photo, models);
  const widestRegions = regions
    .toSorted((a, b) => getWidth(b) - getWidth(a))
    .slice(0, MAX_REGION_COUNT);

  async function readRegions(batch: TextRegion[], scale: CropScale): Promise<Segment[]> {
    // sharp resizes the next crops on its own threads while the network reads one.
    const segments = await Promise.all(
      batch.map(region => {
        const isShort = getWidth(region) < MIN_NARROWED_ASPECT_RATIO * region.height;
        const width = isShort ? Math.max(scale.width, 1) : scale.width;
        return readRegion(raster, region, { ...scale, width }, models);
      }),
    );
    return segments.filter(({ words }) =>
      words.some(({ confidence }) => confidence >= MIN_WORD_CONFIDENCE),
    );
  }

  // The widest regions show which crop suits the page's type or handwriting.
  const sampleRegions = widestRegions.slice(0, SAMPLE_REGION_COUNT);
  let samples = await readRegions(sampleRegions, { width: 1, height: 1 });
  let heightScale = 1;
  if (!isClear(samples)) {
    const tallSamples = await readRegions(sampleRegions, { width: 1, height: TALL_HEIGHT_SCALE });
    if (getLegibility(listWords(tallSamples)) > getLegibility(listWords(samples))) {
      [samples, heightScale] = [tallSamples, TALL_HEIGHT_SCALE];
    }
  }
  const scale = { width: getWidthScale(samples, heightScale), height: heightScale };
  const otherSegments = await readRegions(widestRegions.slice(SAMPLE_REGION_COUNT), scale);
  return { rows: arrangeRows([...samples, ...otherSegments]) };
}

function listWords(segments: Segment[]): Words {
  return segments.flatMap(({ words }) => words);
}

function isClear(segments: Segment[]): boolean {
  const words = listWords(segments);
  const characterCount = getSum(words.map(({ text }) => text.length));
  return getLegibility(words) >= MIN_CLEAR_CONFIDENCE * characterCount;
}

/** Widens condensed type, whose characters get dropped, and narrows wide type to save time. */
function getWidthScale(samples: Segment[], heightScale: number): number {
  const widths = samples.map(
    ({ box, words }) => getWidth(box) / (heightScale * getHeight(box)) / joinText(words).length,
  );
  if (widths.length === 0) {
    return 1;
  }
  const wideningScale = MIN_CHARACTER_WIDTH / getMedian(widths);
  // A page can mix typefaces, so the narrowest sample limits the narrowing.
  const narrowingScale = Math.min(1, MAX_CHARACTER_WIDTH / Math.min(...widths));
  return wideningScale > 1
    ? Math.min(wideningScale, MAX_WIDTH_SCALE)
    : Math.max(narrowingScale, MIN_WIDTH_SCALE);
}
