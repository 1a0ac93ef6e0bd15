import type { TranscriptionPart } from '../../../../contracts/pocket/minutes/models';
import type { ActionHandler } from '../../actions/actionHandler';
import { getMinutesRef } from './collections';
import { requireOwnMinutes } from './guards';
import { enqueueTranscription } from './transcriptionTasks';

/** Transcribes the failed parts again, or every part of a recording in which no speech was found. */
export const retryMinutes: ActionHandler<'retryMinutes'> = ({ minutesId }, context) =>
  context.firestore.runTransaction(async transaction => {
    const minutesRef = getMinutesRef(context, minutesId);
    const minutes = requireOwnMinutes(context, await transaction.get(minutesRef));
    if (minutes.state !== 'failed') {
      return;
    }
    const parts = minutes.parts.map((part): TranscriptionPart =>
      part.state === 'failed' || minutes.failure === 'no_speech'
        ? { ...part, state: 'pending', failure: null, transcribedMs: 0 }
        : part,
    );
    transaction.update(minutesRef, { state: 'processing', failure: null, parts });
    parts.forEach((part, partIndex) => {
      if (part.state === 'pending') {
        enqueueTranscription(context, transaction, minutesId, partIndex);
      }
    });
  });
