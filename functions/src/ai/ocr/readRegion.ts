import { getWidth } from './boxes';
import type { Box } from '../../ports/textRecognizer';
import { type Frame, toFrames } from './alphabet';
import { cropRegion } from './cropRegion';
import { decodeWords, getCharacterSteps } from './decodeWords';
import { findReadings } from './findReadings';
import type { Models } from './models';
import type { Raster } from './raster';
import type { Segment } from './segment';
import type { TextRegion } from './textRegion';

/** A more confident word has no alternative worth searching for. */
const MAX_AMBIGUOUS_CONFIDENCE = 0.98;

export async function recognizeFrames(line: Raster, models: Models): Promise<Frame[]> {
  return toFrames(await models.runRecognition(line), models.alphabet);
}

/** Recognizes the words of region, with boxes in the coordinates of raster. */
export async function readRegion(
  raster: Raster,
  region: TextRegion,
  widthScale: number,
  models: Models,
): Promise<Segment> {
  const frames = await recognizeFrames(await cropRegion(raster, region, widthScale), models);
  const stepWidth = getWidth(region) / frames.length;
  const decodedWords = decodeWords(frames);
  // A character is emitted at its center, so a word extends half a character beyond its steps.
  const marginSteps = (getCharacterSteps(decodedWords) - 1) / 2;
  const words = decodedWords.map(({ text, confidence, startStep, endStep }) => ({
    text,
    confidence,
    box: getBox(
      region,
      region.left + (startStep - marginSteps) * stepWidth,
      region.left + (endStep + marginSteps) * stepWidth,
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
