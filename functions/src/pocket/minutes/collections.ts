import type { DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import { AppError } from '../../../../contracts/errors';
import {
  getMinutesPath,
  getTranscriptsPath,
  type AudioSegment,
  type Minutes,
  type Transcript,
} from '../../../../contracts/pocket/minutes/models';
import type { ActionContext } from '../../actions/actionHandler';
import { getCollection, requireData } from '../../database/documents';
import type { BusinessContext, Dependencies } from '../../dependencies';

export type StoredMinutes = Minutes<Timestamp>;

/** Creating this document starts the transcription function. Finishing deletes it. */
export interface TranscriptionTask {
  businessId: string;
  minutesId: string;
  partIndex: number;
  attemptCount: number;
  /** Until this time, the instance that claimed the task may still be working on it. */
  leaseExpiresAt: Timestamp | null;
}

export function getMinutesRef({ firestore, businessId }: BusinessContext, minutesId: string) {
  return getCollection<StoredMinutes>(firestore, getMinutesPath(businessId)).doc(minutesId);
}

export function getTranscripts({ firestore, businessId }: BusinessContext, minutesId: string) {
  return getCollection<Transcript>(firestore, getTranscriptsPath(businessId, minutesId));
}

export function getTranscriptionTasks({ firestore }: Dependencies) {
  return getCollection<TranscriptionTask>(firestore, 'transcriptionTasks');
}

export function getMediaPrefix(context: BusinessContext, minutesId: string): string {
  return `${getMinutesRef(context, minutesId).path}/`;
}

export function getSegmentKey(context: BusinessContext, minutesId: string, segmentIndex: number) {
  return `${getMediaPrefix(context, minutesId)}audio-${segmentIndex}`;
}

/** Returns the caller's minutes. Those of another user are `not_found`, as absent ones are. */
export function requireOwnMinutes(
  { user }: ActionContext,
  snapshot: DocumentSnapshot<StoredMinutes>,
): StoredMinutes {
  const minutes = requireData(snapshot);
  if (minutes.ownerId !== user.id) {
    throw new AppError({ code: 'not_found' });
  }
  return minutes;
}

export async function readOwnMinutes(context: ActionContext, minutesId: string) {
  return requireOwnMinutes(context, await getMinutesRef(context, minutesId).get());
}

export function requireSegment({ segments }: StoredMinutes, segmentIndex: number): AudioSegment {
  const segment = segments[segmentIndex];
  if (!segment) {
    throw new AppError({ code: 'not_found' });
  }
  return segment;
}
