import { getWidth } from './boxes';
import { CHANNEL_COUNT, type Raster, resizeRaster } from './raster';
import type { TextRegion } from './textRegion';

/** The input height of the recognition network. */
const LINE_HEIGHT = 48;
const MIN_LINE_WIDTH = 32;
const MAX_LINE_WIDTH = 2400;
const WIDTH_SCALE = 1;

/** Returns region as a straight line of text, sized for the recognition network. */
export function cropRegion(raster: Raster, region: TextRegion): Promise<Raster> {
  const width = Math.round((WIDTH_SCALE * LINE_HEIGHT * getWidth(region)) / region.height);
  return resizeRaster(
    stretchContrast(straightenRegion(raster, region)),
    clamp(width, MIN_LINE_WIDTH, MAX_LINE_WIDTH),
    LINE_HEIGHT,
  );
}

/** Shifts each pixel column of region so that its center line becomes horizontal. */
function straightenRegion(raster: Raster, region: TextRegion): Raster {
  const width = Math.ceil(getWidth(region));
  const height = Math.ceil(region.height);
  const pixels = Buffer.alloc(width * height * CHANNEL_COUNT);
  for (let x = 0; x < width; x += 1) {
    const sourceX = clamp(Math.round(region.left) + x, 0, raster.width - 1);
    const top = region.getCenterY(sourceX) - height / 2;
    const fraction = top - Math.floor(top);
    for (let y = 0; y < height; y += 1) {
      for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
        const upper = readPixel(raster, sourceX, Math.floor(top) + y, channel);
        const lower = readPixel(raster, sourceX, Math.floor(top) + y + 1, channel);
        pixels[(y * width + x) * CHANNEL_COUNT + channel] = upper + fraction * (lower - upper);
      }
    }
  }
  return { pixels, width, height };
}

/** Spreads the values of a shadowed or faded line over the full range. */
function stretchContrast(raster: Raster): Raster {
  let minimum = 255;
  let maximum = 0;
  for (const value of raster.pixels) {
    minimum = Math.min(minimum, value);
    maximum = Math.max(maximum, value);
  }
  const gain = 255 / Math.max(maximum - minimum, 64);
  return {
    ...raster,
    pixels: Buffer.from(raster.pixels.map(value => 255 - (maximum - value) * gain)),
  };
}

function readPixel(raster: Raster, x: number, y: number, channel: number): number {
  const index = clamp(y, 0, raster.height - 1) * raster.width + x;
  return raster.pixels[index * CHANNEL_COUNT + channel] ?? 0;
}

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
