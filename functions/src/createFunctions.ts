import { onInit } from 'firebase-functions/v2/core';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { onCall, onRequest, type CallableOptions } from 'firebase-functions/v2/https';
import { setGlobalOptions, type GlobalOptions } from 'firebase-functions/v2/options';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { onTaskDispatched } from 'firebase-functions/v2/tasks';
import type { CallableName } from '../../contracts/actions';
import { eraseDueData } from './account/deletion/eraseDueData';
import { runAction } from './actions/runAction';
import { toHttpsError } from './actions/toHttpsError';
import type { Dependencies } from './dependencies';
import { processJob } from './jobs/processJob';
import { handlePlatformRequest } from './platform/handlePlatformRequest';
import { runTranscription } from './pocket/minutes/runTranscription';
import { TRANSCRIPTION_TIMEOUT_SEC } from './pocket/minutes/transcriptionTasks';
import { recordTeamMessage } from './team/recordTeamMessage';

type DeploymentOptions = Pick<GlobalOptions, 'region' | 'minInstances' | 'secrets'>;

/** A job may load the sentence encoder, which needs more memory than an action. */
const JOB_OPTIONS = { memory: '1GiB', timeoutSeconds: 540 } as const;

/** One page occupies both CPUs. maxInstances bounds the cost. */
const OCR_OPTIONS = { concurrency: 1, cpu: 2, memory: '2GiB', maxInstances: 10 } as const;

/** One file per instance. maxInstances lets the 12 files of a 2-hour meeting run at once. */
const TRANSCRIPTION_OPTIONS = {
  concurrency: 1,
  cpu: 2,
  memory: '2GiB',
  maxInstances: 12,
  timeoutSeconds: TRANSCRIPTION_TIMEOUT_SEC,
} as const;

/**
 * Builds every Cloud Function. `createDependencies` runs once when an instance starts, and not
 * during deployment, when secrets are unavailable.
 */
export function createFunctions(
  createDependencies: () => Dependencies,
  { region, minInstances, secrets }: DeploymentOptions,
) {
  let dependencies: Dependencies;
  onInit(() => {
    dependencies = createDependencies();
  });
  setGlobalOptions({ region, secrets, memory: '512MiB', timeoutSeconds: 60, maxInstances: 20 });

  function createCallable(callableName: CallableName, options: CallableOptions = {}) {
    return onCall(options, async ({ auth, data }) => {
      const caller = auth && { userId: auth.uid, signedInAtMs: auth.token.auth_time * 1000 };
      const response = await runAction(dependencies, callableName, caller, data).catch(error => {
        throw toHttpsError(error);
      });
      // The SDK encodes undefined as null, which contradicts an optional field's type. JSON omits it.
      return JSON.parse(JSON.stringify(response));
    });
  }

  const callables = {
    handleAccountAction: createCallable('handleAccountAction'),
    handleCallsAction: createCallable('handleCallsAction', { minInstances }),
    handleInboxAction: createCallable('handleInboxAction'),
    handleTeamAction: createCallable('handleTeamAction'),
    handlePocketAction: createCallable('handlePocketAction'),
    handleOcrAction: createCallable('handleOcrAction', OCR_OPTIONS),
    handleMinutesAction: createCallable('handleMinutesAction'),
    handleShopAction: createCallable('handleShopAction'),
    handleNoticeAction: createCallable('handleNoticeAction'),
    handleAssistantAction: createCallable('handleAssistantAction'),
  } satisfies Record<CallableName, unknown>;

  return {
    ...callables,
    platformApi: onRequest({ minInstances, cors: true }, async (request, response) => {
      const { status, body } = await handlePlatformRequest(dependencies, request);
      response.status(status).json(body);
    }),
    eraseDueData: onSchedule(
      { schedule: 'every 60 minutes', timeoutSeconds: 1800, maxInstances: 1 },
      () => eraseDueData(dependencies),
    ),
    transcribeMeetingAudio: onDocumentCreated(
      { ...TRANSCRIPTION_OPTIONS, document: 'transcriptionTasks/{taskId}', retry: true },
      event => runTranscription(dependencies, event.params.taskId),
    ),
    recordTeamMessage: onDocumentCreated(
      {
        document: 'businesses/{businessId}/teamChannels/{channelId}/messages/{messageId}',
        retry: true,
      },
      ({ params: { businessId, channelId, messageId } }) =>
        recordTeamMessage({ ...dependencies, businessId }, channelId, messageId),
    ),
    runNewJob: onDocumentCreated({ ...JOB_OPTIONS, document: 'jobs/{jobId}', retry: true }, event =>
      processJob(dependencies, event.params.jobId),
    ),
    runScheduledJob: onTaskDispatched<{ jobId: string }>(
      { ...JOB_OPTIONS, retryConfig: { maxAttempts: 20, minBackoffSeconds: 1 } },
      request => processJob(dependencies, request.data.jobId),
    ),
  };
}
