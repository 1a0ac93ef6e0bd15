import type { Timestamp } from 'firebase-admin/firestore';
import {
  getTeamChannelsPath,
  getTeamMessagesPath,
  type TeamChannel,
  type TeamMessage,
} from '../../../contracts/team/models';
import { getCollection } from '../database/documents';
import type { BusinessContext } from '../dependencies';

export type StoredTeamChannel = TeamChannel<Timestamp>;
export type StoredTeamMessage = TeamMessage<Timestamp>;

export function getTeamChannels({ firestore, businessId }: BusinessContext) {
  return getCollection<StoredTeamChannel>(firestore, getTeamChannelsPath(businessId));
}

export function getTeamMessages({ firestore, businessId }: BusinessContext, channelId: string) {
  return getCollection<StoredTeamMessage>(firestore, getTeamMessagesPath(businessId, channelId));
}
