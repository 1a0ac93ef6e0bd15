import { findComponents, type Point } from './findComponents';
import type { Models } from './models';
import { type Raster, resizeRaster } from './raster';
import { getMean, getSum } from './statistics';

/** The core of one text line, which is thinner and shorter than its glyphs. */
export interface TextCore {
  /** In the coordinates of the detection input. */
  points: Point[];
  /** Raster pixels for each pixel of the detection input. */
  scale: Point;
}

const DETECTION_PIXEL_COUNT = 800_000;
const MAX_UPSCALE = 1.5;
const MAX_SIDE_LENGTH = 4096;
/** The network requires each side of its input to be a multiple of this. */
const STRIDE = 32;
const MIN_PIXEL_PROBABILITY = 0.2;
const MIN_CORE_PIXEL_COUNT = 6;

export async function detectText(raster: Raster, models: Models): Promise<TextCore[]> {
  const zoom = Math.min(
    MAX_UPSCALE,
    MAX_SIDE_LENGTH / Math.max(raster.width, raster.height),
    Math.sqrt(DETECTION_PIXEL_COUNT / (raster.width * raster.height)),
  );
  const width = Math.ceil((raster.width * zoom) / STRIDE) * STRIDE;
  const height = Math.ceil((raster.height * zoom) / STRIDE) * STRIDE;
  const probabilities = await models.runDetection(await resizeRaster(raster, width, height));
  const scale = { x: raster.width / width, y: raster.height / height };
  return findComponents(probabilities, width, MIN_PIXEL_PROBABILITY)
    .filter(points => points.length >= MIN_CORE_PIXEL_COUNT)
    .map(points => ({ points, scale }));
}

/** Returns the direction of the text lines, in degrees clockwise from horizontal, up to ±90. */
export function getTextAngle(cores: TextCore[]): number {
  const moments = cores.map(({ points }) => {
    const meanX = getMean(points.map(({ x }) => x));
    const meanY = getMean(points.map(({ y }) => y));
    const sine = getMean(points.map(({ x, y }) => 2 * (x - meanX) * (y - meanY)));
    const cosine = getMean(points.map(({ x, y }) => (x - meanX) ** 2 - (y - meanY) ** 2));
    // Each core then votes in proportion to its length.
    const divisor = Math.sqrt(Math.hypot(sine, cosine)) || 1;
    return { sine: sine / divisor, cosine: cosine / divisor };
  });
  const doubleAngle = Math.atan2(
    getSum(moments.map(({ sine }) => sine)),
    getSum(moments.map(({ cosine }) => cosine)),
  );
  return (doubleAngle * 90) / Math.PI;
}
