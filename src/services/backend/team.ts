import { SHOP_CHANNEL_ID } from '../../../contracts/team/channelIds';
import {
  getReadMarkersPath,
  getTeamChannelsPath,
  getTeamMessagesPath,
  type ReadMarker,
  type TeamChannel,
  type TeamMessage,
} from '../../../contracts/team/models';
import type { DocumentSource, QuerySource } from './backend';

export function getShopChannelSource(businessId: string): DocumentSource<TeamChannel> {
  return { path: `${getTeamChannelsPath(businessId)}/${SHOP_CHANNEL_ID}` };
}

export function getDirectChannelsSource(
  businessId: string,
  userId: string,
): QuerySource<TeamChannel> {
  return {
    path: getTeamChannelsPath(businessId),
    where: [['memberIds', 'array-contains', userId]],
  };
}

/** Newest first, so that a growing limit adds older messages. */
export function getTeamMessagesSource(
  businessId: string,
  channelId: string,
): QuerySource<TeamMessage> {
  return { path: getTeamMessagesPath(businessId, channelId), orderBy: [['sentAt', 'desc']] };
}

export function getTeamMessageSource(
  businessId: string,
  { id, channelId }: Pick<TeamMessage, 'id' | 'channelId'>,
): DocumentSource<TeamMessage> {
  return { path: `${getTeamMessagesPath(businessId, channelId)}/${id}` };
}

export function getReadMarkersSource(userId: string): QuerySource<ReadMarker> {
  return { path: getReadMarkersPath(userId) };
}
