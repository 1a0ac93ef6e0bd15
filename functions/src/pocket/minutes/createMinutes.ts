import { Timestamp } from 'firebase-admin/firestore';
import { MAX_PART_DURATION_MS } from '../../../../contracts/pocket/minutes/limits';
import {
  sumDurationsMs,
  type AudioSegment,
  type TranscriptionPart,
} from '../../../../contracts/pocket/minutes/models';
import type { ActionHandler } from '../../actions/actionHandler';
import { getMinutesRef } from './collections';
import { requireOwnMinutes } from './guards';

function splitIntoParts(segment: AudioSegment, segmentIndex: number): TranscriptionPart[] {
  const partCount = Math.ceil(segment.durationMs / MAX_PART_DURATION_MS);
  return Array.from({ length: partCount }, (_, index) => {
    const offsetMs = index * MAX_PART_DURATION_MS;
    return {
      segmentIndex,
      startMs: segment.startMs + offsetMs,
      durationMs: Math.min(MAX_PART_DURATION_MS, segment.durationMs - offsetMs),
      transcribedMs: 0,
      state: 'pending',
      failure: null,
    };
  });
}

/** Declares a meeting and its audio files, which the phone then uploads. */
export const createMinutes: ActionHandler<'createMinutes'> = (input, context) =>
  context.firestore.runTransaction(async transaction => {
    const minutesRef = getMinutesRef(context, input.minutesId);
    const existing = await transaction.get(minutesRef);
    if (existing.exists) {
      requireOwnMinutes(context, existing);
      return;
    }
    const segments = input.segments.map((segment, index) => ({
      ...segment,
      startMs: sumDurationsMs(input.segments.slice(0, index)),
      isUploaded: false,
    }));
    transaction.create(minutesRef, {
      id: input.minutesId,
      ownerId: context.user.id,
      state: 'processing',
      failure: null,
      startedAt: Timestamp.fromMillis(Math.min(input.startedAtMs, context.clock.getTimeMs())),
      durationMs: sumDurationsMs(segments),
      bookmarksMs: input.bookmarksMs,
      segments,
      parts: segments.flatMap(splitIntoParts),
      title: input.title,
      summary: '',
      decisions: [],
      actions: [],
    });
  });
