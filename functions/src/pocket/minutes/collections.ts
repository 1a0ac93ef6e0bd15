import type { Timestamp } from 'firebase-admin/firestore';
import {
  getMinutesPath,
  getTranscriptsPath,
  type Minutes,
  type Transcript,
} from '../../../../contracts/pocket/minutes/models';
import { getCollection } from '../../database/documents';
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

export function getMinutesCollection({ firestore, businessId }: BusinessContext) {
  return getCollection<StoredMinutes>(firestore, getMinutesPath(businessId));
}

export function getMinutesRef(context: BusinessContext, minutesId: string) {
  return getMinutesCollection(context).doc(minutesId);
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
