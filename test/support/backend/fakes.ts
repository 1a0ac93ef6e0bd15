import { createDiskMediaStore } from '../../../dev/fakes/diskMediaStore';
import { fixedFlightSource } from '../../../dev/fakes/fixedFlightSource';
import { createMemoryPlatformGateway } from '../../../dev/fakes/memoryPlatformGateway';
import { createMemoryPushGateway } from '../../../dev/fakes/memoryPushGateway';
import { sampleSpeechRecognizer } from '../../../dev/fakes/sampleSpeechRecognizer';
import { createSettableClock } from '../../../dev/fakes/settableClock';
import type { FaqMatcher } from '../../../functions/src/ports/faqMatcher';
import type { TaskScheduler } from '../../../functions/src/ports/taskScheduler';
import type { RecognizedPage } from '../../../functions/src/ports/textRecognizer';
import { setUpMediaServer } from './media';

/** A Tuesday. The time in the test shop's zone, Europe/London, is also 12:00. */
export const START_TIME_MS = Date.parse('2026-03-10T12:00:00Z');

const getMediaOptions = setUpMediaServer();

const exactFaqMatcher: FaqMatcher = {
  findFaqId: async (text, faqs) => faqs.find(faq => faq.question === text)?.id,
};

/** Returns a new fake for every port. */
export function createFakes() {
  return {
    clock: createSettableClock(START_TIME_MS),
    faqMatcher: exactFaqMatcher,
    flightSource: fixedFlightSource,
    mediaStore: createDiskMediaStore(getMediaOptions()),
    platformGateway: createMemoryPlatformGateway(),
    pushGateway: createMemoryPushGateway(),
    speechRecognizer: { recognizeSpeech: jest.fn(sampleSpeechRecognizer.recognizeSpeech) },
    // Only records its calls: a job runs when the test calls runDueJobs.
    taskScheduler: { scheduleJob: jest.fn(async () => {}) } satisfies TaskScheduler,
    textRecognizer: { recognizeText: jest.fn(async (): Promise<RecognizedPage> => ({ rows: [] })) },
  };
}
