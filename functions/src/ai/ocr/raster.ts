import sharp, { type Sharp } from 'sharp';
import { InvalidImageError } from '../../ports/textRecognizer';

/** Interleaved 8-bit RGB pixels. */
export interface Raster {
  pixels: Buffer;
  width: number;
  height: number;
}

export const CHANNEL_COUNT = 3;

/** Admits the full resolution of a 50-megapixel phone camera. */
const MAX_INPUT_PIXEL_COUNT = 52_000_000;
const MAX_DECODED_PIXEL_COUNT = 2048 * 2048;
const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];

/** Decodes image and applies its EXIF orientation. Rejects with InvalidImageError. */
export async function decodeImage(image: Buffer): Promise<Raster> {
  try {
    const pipeline = sharp(image, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, failOn: 'error' });
    const { format, autoOrient } = await pipeline.metadata();
    if (!SUPPORTED_FORMATS.includes(format)) {
      throw new RangeError(`format must be one of ${SUPPORTED_FORMATS}, received ${format}`);
    }
    const { width, height } = autoOrient;
    const scale = Math.min(1, Math.sqrt(MAX_DECODED_PIXEL_COUNT / (width * height)));
    return await toRaster(
      pipeline
        .autoOrient()
        .resize(Math.ceil(width * scale))
        .flatten({ background: 'white' })
        .toColourspace('srgb'),
    );
  } catch (cause) {
    throw new InvalidImageError(`image cannot be decoded: ${String(cause)}`, { cause });
  }
}

export function resizeRaster(raster: Raster, width: number, height: number): Promise<Raster> {
  return toRaster(toPipeline(raster).resize(width, height, { fit: 'fill' }));
}

/** Rotates raster clockwise, enlarging it to keep its corners. */
export function rotateRaster(raster: Raster, degrees: number): Promise<Raster> {
  return toRaster(toPipeline(raster).rotate(degrees, { background: 'gray' }));
}

/** Returns copyCount copies of raster side by side. */
export function repeatRaster(raster: Raster, copyCount: number): Promise<Raster> {
  const right = (copyCount - 1) * raster.width;
  return toRaster(toPipeline(raster).extend({ right, extendWith: 'repeat' }));
}

function toPipeline({ pixels, width, height }: Raster): Sharp {
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
}

async function toRaster(pipeline: Sharp): Promise<Raster> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
