import { getWidth } from './boxes';
import type { Box } from '../../ports/textRecognizer';
import { type Frame, toFrames } from './alphabet';
import { cropRegion } from './cropRegion';
import { decodeWords } from './decodeWords';
import { findReadings } from './findReadings';
import type { Models } from './models';
import type { Raster } from './raster';
import type { Segment } from './segment';
import type { TextRegion } from './textRegion';

/** A more confident word has no alternative worth searching for. */
const MAX_AMBIGUOUS_CONFIDENCE = 0.995;

export async function recognizeFrames(line: Raster, models: Models): Promise<Frame[]> {
  return toFrames(await models.runRecognition(line), models.alphabet);
}

/** Recognizes the words of region, with boxes in the coordinates of raster. */
export async function readRegion(
  raster: Raster,
  region: TextRegion,
  models: Models,
): Promise<Segment> {
  const frames = await recognizeFrames(await cropRegion(raster, region), models);
  const stepWidth = getWidth(region) / frames.length;
  const words = decodeWords(frames).map(({ text, confidence, startStep, endStep }) => ({
    text,
    confidence,
    // A character is emitted at its center, about one step inside its edges.
    box: getBox(
      region,
      region.left + (startStep - 0.5) * stepWidth,
      region.left + (endStep + 0.5) * stepWidth,
    ),
    readings:
      confidence < MAX_AMBIGUOUS_CONFIDENCE
        ? findReadings(frames.slice(Math.max(0, startStep - 1), endStep + 1))
        : undefined,
  }));
  const left = words[0]?.box.left ?? region.left;
  const right = words.at(-1)?.box.right ?? region.right;
  const slope = (region.getCenterY(right) - region.getCenterY(left)) / (right - left);
  return { words, slope, box: getBox(region, left, right) };
}

function getBox(region: TextRegion, left: number, right: number): Box {
  const centerY = region.getCenterY((left + right) / 2);
  return { left, right, top: centerY - region.height / 2, bottom: centerY + region.height / 2 };
}
