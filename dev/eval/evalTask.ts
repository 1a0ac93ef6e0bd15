import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ZodType } from 'zod';

export interface EvalTask {
  /** Runs the production code over directory without reading expected values. */
  createPredictions(directory: string): Promise<{ id: string }[]>;
  /** Runs the production code over directory and returns one row of metrics for each label. */
  measureQuality(directory: string): Promise<Record<string, Record<string, number>>>;
}

/** Parses every JSON file of directory with schema. id is the file name without its extension. */
export function readJsonFiles<Content>(
  directory: string,
  schema: ZodType<Content>,
): { id: string; content: Content }[] {
  const fileNames = readdirSync(directory).filter(fileName => fileName.endsWith('.json'));
  if (fileNames.length === 0) {
    throw new Error(`directory must contain a .json file, received ${directory}`);
  }
  return fileNames.sort().map(fileName => ({
    id: path.parse(fileName).name,
    content: schema.parse(JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'))),
  }));
}

/** Returns numerator / denominator to three decimals, or NaN if both are 0. */
export function getRatio(numerator: number, denominator: number): number {
  return Number((numerator / denominator).toFixed(3));
}
