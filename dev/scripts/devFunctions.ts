import { context } from 'esbuild';
import { getBuildOptions, type FunctionsBundle } from '../../scripts/functionsBundle';

export const DEV_FUNCTIONS: FunctionsBundle = {
  entryPoint: 'dev/functions/index.ts',
  outputDirectory: 'build/dev-functions',
};

/** Rebuilds index.js whenever a source file changes. The emulator reloads it. */
export async function watchDevFunctions(): Promise<void> {
  const buildContext = await context(getBuildOptions(DEV_FUNCTIONS));
  await buildContext.watch();
}
