import type { Box } from '../../ports/textRecognizer';
import { toFrames, type Frame } from './alphabet';
import { getWidth } from './boxes';
import { cropRegion, type CropScale } from './cropRegion';
import { decodeWords, getCharacterSteps } from './decodeWords';
import { findReadings } from './findReadings';
import type { Models } from './models';
import { repeatRaster, type Raster } from './raster';
import type { Segment } from './segment';
import type { TextRegion } from './textRegion';

/** A more confident word has no alternative worth searching for. */
const MAX_AMBIGUOUS_CONFIDENCE = 0.98;
const MIN_RECOGNIZED_CONFIDENCE = 0.9;
const MAX_LONE_CHARACTER_ASPECT_RATIO = 1.5;

export async function recognizeFrames(line: Raster, models: Models): Promise<Frame[]> {
  return toFrames(await models.runRecognition(line), models.alphabet);
}

/** Recognizes the words of region, with boxes in the coordinates of raster. */
export async function readRegion(
  raster: Raster,
  region: TextRegion,
  scale: CropScale,
  models: Models,
): Promise<Segment> {
  const frames = await recognizeLine(await cropRegion(raster, region, scale), models);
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

/**
 * The network also reads rotated text, so it takes a lone "1" for "-". A lone character that is not
 * clearly a digit is read again between two copies of itself, which show the writing direction.
 */
async function recognizeLine(line: Raster, models: Models): Promise<Frame[]> {
  const frames = await recognizeFrames(line, models);
  const words = decodeWords(frames);
  const isRecognized = words.some(
    ({ text, confidence }) => /\d|../.test(text) && confidence > MIN_RECOGNIZED_CONFIDENCE,
  );
  if (isRecognized || line.width > MAX_LONE_CHARACTER_ASPECT_RATIO * line.height) {
    return frames;
  }
  const repeatedFrames = await recognizeFrames(await repeatRaster(line, 3), models);
  return repeatedFrames.slice(frames.length, 2 * frames.length);
}

function getBox(region: TextRegion, left: number, right: number): Box {
  const centerY = region.getCenterY((left + right) / 2);
  return { left, right, top: centerY - region.height / 2, bottom: centerY + region.height / 2 };
}
