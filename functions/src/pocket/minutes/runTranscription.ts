import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type {
  MinutesFailure,
  TranscriptionPart,
  TranscriptLine,
} from '../../../../contracts/pocket/minutes/models';
import { listMembers } from '../../account/collections';
import { splitIntoLines } from '../../ai/minutes/splitIntoLines';
import type { BusinessContext, Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/job';
import { UnreadableAudioError } from '../../ports/speechRecognizer';
import {
  getMinutesRef,
  getSegmentKey,
  getTranscriptionTasks,
  getTranscripts,
  type StoredMinutes,
  type TranscriptionTask,
} from './collections';
import { draftMinutesJob } from './draftMinutesJob';
import { requireSegment } from './guards';
import { claimTranscription } from './transcriptionTasks';

/** A further attempt happens only after an instance has crashed or timed out. */
const MAX_ATTEMPT_COUNT = 3;

type Outcome = { lines: TranscriptLine[] } | { failure: MinutesFailure };

/** Resolves to the updated minutes, or to undefined if they are deleted or the part has finished. */
async function updatePendingPart(
  context: BusinessContext,
  transaction: Transaction,
  { minutesId, partIndex }: TranscriptionTask,
  changes: Partial<TranscriptionPart>,
): Promise<StoredMinutes | undefined> {
  const minutesRef = getMinutesRef(context, minutesId);
  const minutes = (await transaction.get(minutesRef)).data();
  const part = minutes?.parts[partIndex];
  if (!minutes || part?.state !== 'pending') {
    return undefined;
  }
  const parts = minutes.parts.with(partIndex, { ...part, ...changes });
  transaction.update(minutesRef, { parts });
  return { ...minutes, parts };
}

async function transcribePart(context: BusinessContext, task: TranscriptionTask): Promise<Outcome> {
  const { firestore, mediaStore, speechRecognizer } = context;
  const minutes = (await getMinutesRef(context, task.minutesId).get()).data();
  const part = minutes?.parts[task.partIndex];
  if (!speechRecognizer) {
    return { failure: 'not_set_up' };
  }
  if (!minutes || !part || task.attemptCount > MAX_ATTEMPT_COUNT) {
    return { failure: 'engine_error' };
  }
  const audio = await mediaStore.get(getSegmentKey(context, minutes.id, part.segmentIndex));
  if (!audio) {
    return { failure: 'unreadable' };
  }
  const words = await speechRecognizer.recognizeSpeech(audio.content, {
    offsetMs: part.startMs - requireSegment(minutes, part.segmentIndex).startMs,
    async onProgress(transcribedMs) {
      await firestore.runTransaction(transaction =>
        updatePendingPart(context, transaction, task, { transcribedMs }),
      );
    },
  });
  const members = await listMembers(context);
  const lines = splitIntoLines(words, members).map(({ startMs, endMs, text }) => ({
    startMs: part.startMs + startMs,
    endMs: part.startMs + endMs,
    text,
  }));
  return { lines };
}

/** Transcribes the task's audio. The last part of a meeting to finish starts its draft. */
export async function runTranscription(dependencies: Dependencies, taskId: string): Promise<void> {
  const task = await claimTranscription(dependencies, taskId);
  if (!task) {
    return;
  }
  const { businessId, minutesId } = task;
  const context = { ...dependencies, businessId };
  const outcome = await transcribePart(context, task).catch((error): Outcome => {
    logger.error('Transcription failed', { businessId, minutesId, cause: String(error) });
    return { failure: error instanceof UnreadableAudioError ? 'unreadable' : 'engine_error' };
  });

  await context.firestore.runTransaction(async transaction => {
    const minutes = await updatePendingPart(
      context,
      transaction,
      task,
      'lines' in outcome ? { state: 'done' } : { state: 'failed', failure: outcome.failure },
    );
    transaction.delete(getTranscriptionTasks(context).doc(taskId));
    if (minutes && 'lines' in outcome) {
      const id = String(task.partIndex);
      const transcript = { id, ownerId: minutes.ownerId, lines: outcome.lines };
      transaction.set(getTranscripts(context, minutesId).doc(id), transcript);
    }
    if (minutes?.parts.every(part => part.state !== 'pending')) {
      enqueueJob(context, transaction, draftMinutesJob, { minutesId });
    }
  });
}
