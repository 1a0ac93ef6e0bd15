import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createTextRecognizer } from '../../../functions/src/ai/ocr/createTextRecognizer';
import { getMedian } from '../../../functions/src/ai/ocr/statistics';
import type { RecognizedPage } from '../../../functions/src/ports/textRecognizer';
import { getRatio } from '../evalTask';

export interface RecognizedImage {
  id: string;
  page: RecognizedPage;
  elapsedMs: number;
  cpuMs: number;
}

/** Recognizes every image of directory. id is the file name without its extension. */
export async function recognizeImages(directory: string): Promise<RecognizedImage[]> {
  const fileNames = readdirSync(directory).filter(fileName =>
    /\.(jpe?g|png|webp)$/i.test(fileName),
  );
  if (fileNames.length === 0) {
    throw new Error(`directory must contain a JPEG, PNG or WebP file, received ${directory}`);
  }
  const recognizer = createTextRecognizer();
  const images = [];
  for (const fileName of fileNames.sort()) {
    const [startMs, startUsage] = [performance.now(), process.cpuUsage()];
    const page = await recognizer.recognizeText(readFileSync(path.join(directory, fileName)));
    const { user, system } = process.cpuUsage(startUsage);
    const elapsedMs = performance.now() - startMs;
    images.push({ id: path.parse(fileName).name, page, elapsedMs, cpuMs: (user + system) / 1000 });
  }
  return images;
}

export function measureResources(images: RecognizedImage[]): Record<string, number> {
  return {
    medianSeconds: getRatio(getMedian(images.map(({ elapsedMs }) => elapsedMs)), 1000),
    medianCpuSeconds: getRatio(getMedian(images.map(({ cpuMs }) => cpuMs)), 1000),
    peakMiB: Math.round(process.resourceUsage().maxRSS / 1024),
  };
}
