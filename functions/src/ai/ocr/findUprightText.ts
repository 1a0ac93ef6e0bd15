import { getWidth } from './boxes';
import { cropRegion } from './cropRegion';
import { decodeWords } from './decodeWords';
import { detectText, getTextAngle } from './detectText';
import type { Models } from './models';
import { type Raster, rotateRaster } from './raster';
import { recognizeFrames } from './readRegion';

import { type TextRegion, toTextRegions } from './textRegion';
import { getLegibility } from './words';

export interface UprightText {
  raster: Raster;
  regions: TextRegion[];
}

/** Regions follow a smaller tilt without a second detection pass. */
const MAX_TILT_DEGREES = 10;
const SAMPLE_REGION_COUNT = 4;
/** The width of each sample, in line heights. */
const SAMPLE_ASPECT_RATIO = 5;
/** Photos are usually upright, so the inverted samples must be this many times more legible. */
const MIN_INVERTED_LEGIBILITY_RATIO = 1.2;
const DECISIVE_LEGIBILITY_DIFFERENCE = 6;

/** Detects the text of photo, rotating photo first if the text is tilted, sideways or inverted. */
export async function findUprightText(photo: Raster, models: Models): Promise<UprightText> {
  const cores = await detectText(photo, models);
  const angle = getTextAngle(cores);
  const text =
    Math.abs(angle) > MAX_TILT_DEGREES
      ? await detectRotated(photo, -angle, models)
      : { raster: photo, regions: toTextRegions(cores) };
  return (await isInverted(text, models)) ? invertText(text) : text;
}

async function detectRotated(photo: Raster, degrees: number, models: Models): Promise<UprightText> {
  const quarterTurnDegrees = Math.round(degrees / 90) * 90;
  const isNearQuarterTurn = Math.abs(degrees - quarterTurnDegrees) <= MAX_TILT_DEGREES;
  const raster = await rotateRaster(photo, isNearQuarterTurn ? quarterTurnDegrees : degrees);
  return { raster, regions: toTextRegions(await detectText(raster, models)) };
}

async function isInverted({ raster, regions }: UprightText, models: Models): Promise<boolean> {
  const samples = regions
    .toSorted((a, b) => getWidth(b) - getWidth(a))
    .slice(0, SAMPLE_REGION_COUNT);
  let uprightLegibility = 0;
  let invertedLegibility = 0;
  for (const region of samples) {
    const right = Math.min(region.right, region.left + SAMPLE_ASPECT_RATIO * region.height);
    const line = await cropRegion(raster, { ...region, right });
    uprightLegibility += await measureLegibility(line, models);
    invertedLegibility += await measureLegibility(await rotateRaster(line, 180), models);
    if (Math.abs(uprightLegibility - invertedLegibility) > DECISIVE_LEGIBILITY_DIFFERENCE) {
      break;
    }
  }
  return invertedLegibility > MIN_INVERTED_LEGIBILITY_RATIO * uprightLegibility;
}

async function measureLegibility(line: Raster, models: Models): Promise<number> {
  return getLegibility(decodeWords(await recognizeFrames(line, models)));
}

async function invertText({ raster, regions }: UprightText): Promise<UprightText> {
  return {
    raster: await rotateRaster(raster, 180),
    regions: regions.map(region => ({
      left: raster.width - region.right,
      right: raster.width - region.left,
      height: region.height,
      getCenterY: x => raster.height - region.getCenterY(raster.width - x),
    })),
  };
}
