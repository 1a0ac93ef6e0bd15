import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import { dependencies, name, version } from '../functions/package.json';

export interface FunctionsBundle {
  entryPoint: string;
  outputDirectory: string;
}

export const RELEASE_FUNCTIONS: FunctionsBundle = {
  entryPoint: 'functions/src/index.ts',
  outputDirectory: 'functions/dist',
};

export function getBuildOptions({ entryPoint, outputDirectory }: FunctionsBundle): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    format: 'cjs',
  };
}

/** Writes a directory that the Firebase CLI can run or deploy: index.js, package.json and .npmrc. */
export async function buildFunctions(bundle: FunctionsBundle): Promise<void> {
  const { outputDirectory } = bundle;
  const engines = { node: '22' };
  const manifest = { name, version, private: true, main: 'index.js', engines, dependencies };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  await copyFile('.npmrc', path.join(outputDirectory, '.npmrc'));
  await build(getBuildOptions(bundle));
}
