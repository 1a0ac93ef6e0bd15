import {
  getMinutesPath,
  getTranscriptsPath,
  type Minutes,
  type Transcript,
} from '../../../contracts/pocket/minutes/models';
import type { DocumentSource, QuerySource } from './backend';

export function getMinutesListSource(businessId: string, userId: string): QuerySource<Minutes> {
  return {
    path: getMinutesPath(businessId),
    where: [['ownerId', '==', userId]],
    orderBy: [['startedAt', 'desc']],
  };
}

export function getMinutesSource(businessId: string, minutesId: string): DocumentSource<Minutes> {
  return { path: `${getMinutesPath(businessId)}/${minutesId}` };
}

export function getTranscriptsSource(
  businessId: string,
  userId: string,
  minutesId: string,
): QuerySource<Transcript> {
  return { path: getTranscriptsPath(businessId, minutesId), where: [['ownerId', '==', userId]] };
}
