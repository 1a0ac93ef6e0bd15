import { HEARTBEAT_TIMEOUT_MS } from '../../../contracts/calls/models';
import {
  answerCall,
  callId,
  escalateCall,
  getPeerIds,
  readCall,
  setMembersOnDuty,
} from '../../support/backend/calls';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { listMessages, readConversation } from '../../support/backend/inbox';
import { advanceTimeAndRunJobs } from '../../support/backend/jobs';
import { listEventData } from '../../support/backend/listEventData';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

let shop: TestShop;

function sendOffer(revision: number, member = shop.staff) {
  const offer = { revision, sdp: `offer-${revision}` };
  return shop.callAction(member, 'sendCallOffer', { ...getPeerIds(member), offer });
}

function acceptOffer(revision: number) {
  return shop.callPlatformOrThrow('call.accept_offer', { callId, revision, sdp: 'answer' });
}

function sendHeartbeat(revision: number, member = shop.staff) {
  return shop.callAction(member, 'sendCallHeartbeat', { ...getPeerIds(member), revision });
}

function hangUp(member = shop.staff) {
  return shop.callAction(member, 'endCall', { ...getPeerIds(member), reason: 'staff_hung_up' });
}

beforeEach(async () => {
  shop = await createTestShop();
  await setMembersOnDuty(shop, shop.staff, shop.secondStaff);
  await escalateCall(shop);
  await answerCall(shop, shop.staff);
  await sendOffer(1);
});

describe('signalling', () => {
  it('sends the offer to the platform without waiting for a job', () => {
    expect(listEventData(shop, 'call.offered')).toMatchObject([
      { callId, revision: 1, sdp: 'offer-1' },
    ]);
  });

  it("returns the platform's answer for a repeated offer", async () => {
    await acceptOffer(1);

    expect(await sendOffer(1)).toEqual({ answer: { revision: 1, sdp: 'answer' } });
  });

  it('delivers a repeated offer that the platform did not accept at first', async () => {
    shop.platformGateway.isFailing = true;
    await expect(sendOffer(2)).rejects.toThrow();
    shop.platformGateway.isFailing = false;

    await sendOffer(2);

    expect(listEventData(shop, 'call.offered').at(-1)).toMatchObject({ revision: 2 });
  });

  it('ignores an answer to a superseded offer', async () => {
    await sendOffer(2);

    await acceptOffer(1);

    expect((await readCall(shop)).answer).toBeNull();
  });

  it('ignores an offer that a newer one has overtaken', async () => {
    await sendOffer(3);

    await sendOffer(2);

    expect((await readCall(shop)).offer?.revision).toBe(3);
  });

  it('stays reconnecting after a heartbeat for the previous offer', async () => {
    await sendOffer(2);

    await sendHeartbeat(1);

    expect((await readCall(shop)).state).toBe('reconnecting');
  });

  it('becomes active after a heartbeat for the new offer', async () => {
    await sendOffer(2);

    await sendHeartbeat(2);

    expect((await readCall(shop)).state).toBe('active');
  });

  it.each([
    ['an offer', () => sendOffer(2, shop.secondStaff)],
    ['a heartbeat', () => sendHeartbeat(1, shop.secondStaff)],
    ['a hang-up', () => hangUp(shop.secondStaff)],
  ])('refuses %s from anyone but the answerer', (_, sendRequest) =>
    expectRefusal(sendRequest(), { code: 'forbidden' }),
  );

  it('refuses an offer after the customer has hung up', async () => {
    await shop.callPlatformOrThrow('call.hang_up', { callId });

    await expectRefusal(sendOffer(2), { code: 'call_ended' });
  });
});

describe('ending', () => {
  it('tells the platform once about a repeated hang-up', async () => {
    await hangUp();
    await hangUp();
    await shop.runDueJobs();

    expect(listEventData(shop, 'call.ended')).toMatchObject([
      { state: 'ended', reason: 'staff_hung_up' },
    ]);
  });

  it('keeps the conversation with the answerer after a hang-up', async () => {
    await hangUp();

    expect((await readConversation(shop)).assigneeId).toBe(shop.staff.id);
  });

  it('erases the session descriptions', async () => {
    await acceptOffer(1);

    await hangUp();

    expect(await readCall(shop)).toMatchObject({ offer: null, answer: null });
  });

  it('keeps a call whose phone sends heartbeats', async () => {
    await advanceTimeAndRunJobs(shop, HEARTBEAT_TIMEOUT_MS - 1);
    await sendHeartbeat(1);

    await advanceTimeAndRunJobs(shop, HEARTBEAT_TIMEOUT_MS - 1);

    expect((await readCall(shop)).state).toBe('active');
  });

  it('ends a call whose phone has stopped sending heartbeats', async () => {
    await advanceTimeAndRunJobs(shop, HEARTBEAT_TIMEOUT_MS - 1);

    await advanceTimeAndRunJobs(shop, 1);

    expect(await readCall(shop)).toMatchObject({ state: 'ended', endReason: 'connection_lost' });
  });

  it('sets needs_person after a dropped call', async () => {
    await advanceTimeAndRunJobs(shop, HEARTBEAT_TIMEOUT_MS);

    expect((await readConversation(shop)).status).toBe('needs_person');
  });

  it('shows a dropped call in the thread', async () => {
    await advanceTimeAndRunJobs(shop, HEARTBEAT_TIMEOUT_MS);

    expect((await listMessages(shop, 'system')).at(-1)?.event).toBe('call_dropped');
  });

  it.each([
    ['goes off duty', () => shop.callAction(shop.staff, 'setOnDuty', { onDuty: false })],
    ['signs out', () => shop.callAction(shop.staff, 'endSession', { pushToken: 'installation-1' })],
    ['is removed', () => shop.callPlatformOrThrow('member.remove', { memberId: shop.staff.id })],
  ])('ends the call when the answerer %s', async (_, leave) => {
    await leave();
    await shop.runDueJobs();

    expect(await readCall(shop)).toMatchObject({ state: 'ended', endReason: 'staff_left' });
  });
});
