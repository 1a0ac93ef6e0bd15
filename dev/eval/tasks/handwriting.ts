import { distance } from 'fastest-levenshtein';
import { z } from 'zod';
import { readHandwriting } from '../../../functions/src/ai/handwriting/readHandwriting';
import { getRatio, readJsonFiles, type EvalTask } from '../evalTask';
import { measureResources, recognizeImages } from './recognizeImages';

function normalizeText(text: string): string {
  return text.toLowerCase().replace(/\s/g, '');
}

async function createPredictions(directory: string) {
  const images = await recognizeImages(directory);
  return images.map(({ id, page }) => ({ id, text: readHandwriting(page).text }));
}

async function measureQuality(directory: string) {
  const labels = readJsonFiles(directory, z.object({ text: z.string() }));
  const images = await recognizeImages(directory);
  let [errorCount, characterCount] = [0, 0];
  for (const { id, page } of images) {
    const expected = normalizeText(labels.find(label => label.id === id)?.content.text ?? '');
    errorCount += distance(normalizeText(readHandwriting(page).text), expected);
    characterCount += expected.length;
  }
  const characterErrorRate = getRatio(errorCount, characterCount);
  return { total: { characterCount, characterErrorRate, ...measureResources(images) } };
}

export const handwritingTask: EvalTask = { createPredictions, measureQuality };
