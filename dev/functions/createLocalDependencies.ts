import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { systemClock } from '../../functions/src/adapters/systemClock';
import { createWebhookPlatformGateway } from '../../functions/src/adapters/webhookPlatformGateway';
import { createWebhookPushGateway } from '../../functions/src/adapters/webhookPushGateway';
import { createFaqMatcher } from '../../functions/src/ai/faq/createFaqMatcher';
import { createTextRecognizer } from '../../functions/src/ai/ocr/createTextRecognizer';
import { parseTurnSettings } from '../../functions/src/calls/turnSettings';
import { createSpeechRecognizer } from '../../functions/src/ai/speech/createSpeechRecognizer';
import { createFirestore } from '../../functions/src/database/createFirestore';
import type { Dependencies } from '../../functions/src/dependencies';
import { processJob } from '../../functions/src/jobs/processJob';
import {
  PLATFORM_API_SECRET,
  PLATFORM_WEBHOOK_SECRET,
  PROJECT_ID,
  SIMULATOR_URL,
} from '../environment';
import { createDiskMediaStore } from '../fakes/diskMediaStore';
import { fixedFlightSource } from '../fakes/fixedFlightSource';
import { sampleSpeechRecognizer } from '../fakes/sampleSpeechRecognizer';
import { createTimerTaskScheduler } from '../fakes/timerTaskScheduler';
import { MEDIA_DIRECTORY } from './mediaDirectory';

/** Connects the functions' code to the emulators, the simulator and the real AI engines. */
export function createLocalDependencies(): Dependencies {
  const app = initializeApp({ projectId: PROJECT_ID });
  const webhookEndpoint = { url: `${SIMULATOR_URL}/webhooks`, secret: PLATFORM_WEBHOOK_SECRET };
  const speechModelPath = process.env.SPEECH_MODEL_PATH;
  const dependencies: Dependencies = {
    auth: getAuth(app),
    clock: systemClock,
    faqMatcher: createFaqMatcher(),
    firestore: createFirestore(app),
    flightSource: fixedFlightSource,
    mediaStore: createDiskMediaStore({
      directory: MEDIA_DIRECTORY,
      baseUrl: `${SIMULATOR_URL}/media`,
    }),
    platformApiSecret: PLATFORM_API_SECRET,
    platformGateway: createWebhookPlatformGateway(webhookEndpoint),
    pushGateway: createWebhookPushGateway(webhookEndpoint),
    speechRecognizer: speechModelPath
      ? createSpeechRecognizer(speechModelPath)
      : sampleSpeechRecognizer,
    taskScheduler: createTimerTaskScheduler(jobId => processJob(dependencies, jobId)),
    textRecognizer: createTextRecognizer(),
    turn: parseTurnSettings(process.env),
  };
  return dependencies;
}
