import { getCallSessions } from '../../../functions/src/calls/collections';
import { requireData } from '../../../functions/src/database/documents';
import { conversationId } from './inbox';
import type { RouteInput, TestMember, TestShop } from './testShop';

/** Every shop is new, so each test can use the same call id. */
export const callId = 'call-1';

export function getPeerIds(member: TestMember) {
  return { callId, peerId: `phone-${member.id}` };
}

export async function setMembersOnDuty(shop: TestShop, ...members: TestMember[]): Promise<void> {
  await Promise.all(members.map(member => shop.callAction(member, 'setOnDuty', { onDuty: true })));
}

export function escalateCall(shop: TestShop, fields: Partial<RouteInput<'call.escalate'>> = {}) {
  return shop.callPlatformOrThrow('call.escalate', {
    callId,
    conversationId,
    channel: 'web',
    customerName: 'Omar Diallo',
    customerHandle: 'omar@example.com',
    summary: 'Was charged twice.',
    ...fields,
  });
}

export function answerCall(shop: TestShop, member: TestMember) {
  return shop.callAction(member, 'answerCall', getPeerIds(member));
}

export async function readCall(shop: TestShop, id = callId) {
  return requireData(await getCallSessions(shop.context).doc(id).get());
}
