import { existsSync } from 'node:fs';
import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { defineInt, defineString } from 'firebase-functions/params';
import { createS3MediaStore } from './adapters/s3MediaStore';
import { systemClock } from './adapters/systemClock';
import { createTaskQueueScheduler } from './adapters/taskQueueScheduler';
import { createWebhookPlatformGateway } from './adapters/webhookPlatformGateway';
import { createWebhookPushGateway } from './adapters/webhookPushGateway';
import { createFaqMatcher } from './ai/faq/createFaqMatcher';
import { createTextRecognizer } from './ai/ocr/createTextRecognizer';
import { createSpeechRecognizer } from './ai/speech/createSpeechRecognizer';
import { MODEL_DIRECTORY_NAME } from './ai/speech/modelDirectory';
import { parseTurnSettings } from './calls/turnSettings';
import { createFunctions } from './createFunctions';
import { createFirestore } from './database/createFirestore';
import type { Dependencies } from './dependencies';
import { parseSettings, SECRET_NAMES } from './settings';

const region = defineString('REGION', { description: 'The region of every function.' });
const minInstances = defineInt('MIN_INSTANCES', {
  default: 0,
  description: 'Warm instances of the platform API and of the call actions.',
});

function createDependencies(): Dependencies {
  const settings = parseSettings(process.env);
  const app = initializeApp();
  const secret = settings.PLATFORM_WEBHOOK_SECRET;
  const speechModelPath = path.join(__dirname, MODEL_DIRECTORY_NAME);
  return {
    auth: getAuth(app),
    clock: systemClock,
    faqMatcher: createFaqMatcher(),
    firestore: createFirestore(app),
    flightSource: null,
    mediaStore: createS3MediaStore({
      bucketUrl: settings.S3_BUCKET_URL,
      region: settings.S3_REGION,
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    }),
    platformApiSecret: settings.PLATFORM_API_SECRET,
    platformGateway: createWebhookPlatformGateway({ url: settings.PLATFORM_WEBHOOK_URL, secret }),
    pushGateway: createWebhookPushGateway({ url: settings.PUSH_WEBHOOK_URL, secret }),
    speechRecognizer: existsSync(speechModelPath) ? createSpeechRecognizer(speechModelPath) : null,
    taskScheduler: createTaskQueueScheduler(region.value()),
    textRecognizer: createTextRecognizer(),
    turn: parseTurnSettings(process.env),
  };
}

// Cloud Run sets K_SERVICE. Invalid settings then fail the deployment, and the previous revision
// keeps serving. The Firebase CLI also loads this module, without settings, to list the functions.
if (process.env.K_SERVICE) {
  parseSettings(process.env);
  parseTurnSettings(process.env);
}

module.exports = createFunctions(createDependencies, {
  region,
  minInstances,
  secrets: [...SECRET_NAMES, 'TURN_SECRET'],
});
