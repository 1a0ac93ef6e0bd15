import { getWidth } from './boxes';
import { CHANNEL_COUNT, resizeRaster, type Raster } from './raster';
import type { TextRegion } from './textRegion';

/** The input height of the recognition network. */
const LINE_HEIGHT = 48;
/** The input width for each time step of its output. */
const STEP_WIDTH = 8;
const MIN_LINE_WIDTH = 32;
const MAX_LINE_WIDTH = 2400;
/** Limits the gain, so that the noise of blank paper does not become ink. */
const MIN_CONTRAST = 64;

export interface CropScale {
  /** Stretches the characters horizontally. */
  width: number;
  /** Takes in more of the raster above and below the region. */
  height: number;
}

/** Returns region as a straight line of text, sized for the recognition network. */
export function cropRegion(
  raster: Raster,
  region: TextRegion,
  scale: CropScale = { width: 1, height: 1 },
): Promise<Raster> {
  const height = scale.height * region.height;
  const width = (scale.width * LINE_HEIGHT * getWidth(region)) / height;
  const line = straightenRegion(raster, { ...region, height });
  stretchContrast(line);
  return resizeRaster(
    line,
    clampValue(STEP_WIDTH * Math.round(width / STEP_WIDTH), MIN_LINE_WIDTH, MAX_LINE_WIDTH),
    LINE_HEIGHT,
  );
}

/** Shifts each pixel column of region so that its center line becomes horizontal. */
function straightenRegion(raster: Raster, region: TextRegion): Raster {
  const width = Math.ceil(getWidth(region));
  const height = Math.ceil(region.height);
  const pixels = Buffer.alloc(width * height * CHANNEL_COUNT);
  for (let x = 0; x < width; x += 1) {
    const sourceX = clampValue(Math.round(region.left) + x, 0, raster.width - 1);
    const top = region.getCenterY(sourceX) - height / 2;
    const fraction = top - Math.floor(top);
    for (let y = 0; y < height; y += 1) {
      const upperOffset = getOffset(raster, sourceX, Math.floor(top) + y);
      const lowerOffset = getOffset(raster, sourceX, Math.floor(top) + y + 1);
      for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
        const upper = raster.pixels[upperOffset + channel] ?? 0;
        const lower = raster.pixels[lowerOffset + channel] ?? 0;
        pixels[(y * width + x) * CHANNEL_COUNT + channel] = upper + fraction * (lower - upper);
      }
    }
  }
  return { pixels, width, height };
}

/** Spreads the values of a shadowed or faded line over the full range, in place. */
function stretchContrast({ pixels }: Raster): void {
  let minimum = 255;
  let maximum = 0;
  for (let index = 0; index < pixels.length; index += 1) {
    minimum = Math.min(minimum, pixels[index] ?? 0);
    maximum = Math.max(maximum, pixels[index] ?? 0);
  }
  const gain = 255 / Math.max(maximum - minimum, MIN_CONTRAST);
  for (let index = 0; index < pixels.length; index += 1) {
    pixels[index] = 255 - (maximum - (pixels[index] ?? 0)) * gain;
  }
}

function getOffset({ width, height }: Raster, x: number, y: number): number {
  return (clampValue(y, 0, height - 1) * width + x) * CHANNEL_COUNT;
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
