import type { PushPayload } from '../../functions/src/ports/pushGateway';
import type { RouteInput, RouteType } from './client';
import type { TrafficRecord } from './models';

export type Push = PushPayload & { userId: string };

/** The data of a `message.created` webhook: a reply from the AI or from staff to a customer. */
export interface CustomerReply {
  conversationId: string;
  messageId: string;
  sender: 'ai' | 'staff';
  staffId?: string;
  text: string;
  attachmentUrl?: string;
}

export function selectRequests<Type extends RouteType>(traffic: TrafficRecord[], type: Type) {
  return traffic.filter(
    (record): record is TrafficRecord<RouteInput<Type>> =>
      record.direction === 'request' && record.type === type,
  );
}

export function selectWebhooks<Data>(traffic: TrafficRecord[], type: string) {
  return traffic.filter(
    (record): record is TrafficRecord<Data> =>
      record.direction === 'webhook' && record.type === type,
  );
}

/** Returns the latest provisioned state of each member. */
export function selectMembers(traffic: TrafficRecord[]): RouteInput<'member.upsert'>[] {
  const requests = selectRequests(traffic, 'member.upsert');
  return [...new Map(requests.map(({ data }) => [data.memberId, data])).values()];
}

export function findMemberName(traffic: TrafficRecord[], memberId?: string): string | undefined {
  return selectMembers(traffic).find(member => member.memberId === memberId)?.displayName;
}
