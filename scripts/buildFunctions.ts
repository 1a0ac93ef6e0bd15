import { existsSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { MODEL_DIRECTORY_NAME } from '../functions/src/ai/speech/modelDirectory';
import { buildFunctions, RELEASE_FUNCTIONS } from './functionsBundle';
import { runScript } from './runScript';

async function copySpeechModel(modelPath: string | undefined): Promise<void> {
  const destination = path.join(RELEASE_FUNCTIONS.outputDirectory, MODEL_DIRECTORY_NAME);
  await rm(destination, { recursive: true, force: true });
  if (!modelPath) {
    console.log('SPEECH_MODEL_PATH is not set: this build does not transcribe meetings.');
    return;
  }
  if (!existsSync(path.join(modelPath, 'am/final.mdl'))) {
    throw new Error(`SPEECH_MODEL_PATH must be an unpacked Vosk model, received ${modelPath}`);
  }
  await cp(modelPath, destination, { recursive: true, dereference: true });
}

runScript(async () => {
  await buildFunctions(RELEASE_FUNCTIONS);
  await copySpeechModel(process.env.SPEECH_MODEL_PATH);
});
