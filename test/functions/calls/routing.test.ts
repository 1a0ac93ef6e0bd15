import { RING_TIMEOUT_MS } from '../../../contracts/calls/models';
import { CALLBACK_MESSAGE } from '../../../functions/src/calls/closeCall';
import {
  answerCall,
  callId,
  escalateCall,
  readCall,
  setMembersOnDuty,
} from '../../support/backend/calls';
import { listMessages, readConversation } from '../../support/backend/inbox';
import { advanceTimeAndRunJobs } from '../../support/backend/jobs';
import { listEventData } from '../../support/backend/listEventData';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
});

it('misses the call at once when nobody is on duty', async () => {
  expect(await escalateCall(shop)).toEqual({ state: 'missed' });
});

it('sends no callback message outside the reply window', async () => {
  await escalateCall(shop, { channel: 'messaging' });

  expect(await listMessages(shop, 'ai')).toEqual([]);
});

it('gives the voice assistant the callback text of a missed call', async () => {
  await escalateCall(shop);
  await shop.runDueJobs();

  expect(listEventData(shop, 'call.ended')).toMatchObject([
    { callId, reason: 'nobody_available', callbackMessage: CALLBACK_MESSAGE },
  ]);
});

it('answers 404 when an unknown call is hung up', async () => {
  expect((await shop.callPlatform('call.hang_up', { callId })).status).toBe(404);
});

describe('with two users on duty', () => {
  beforeEach(async () => {
    await setMembersOnDuty(shop, shop.staff, shop.secondStaff);
    await escalateCall(shop);
  });

  it('rings exactly the users on duty', async () => {
    const { recipientIds } = await readCall(shop);

    expect(recipientIds.sort()).toEqual([shop.staff.id, shop.secondStaff.id].sort());
  });

  it('stores the summary in the thread', async () => {
    expect(await listMessages(shop, 'system')).toMatchObject([
      { event: 'call_escalated', text: 'Was charged twice.' },
    ]);
  });

  it('ignores a second escalation with the same callId', async () => {
    const call = await readCall(shop);

    await escalateCall(shop, { summary: 'Another summary.' });

    expect(await readCall(shop)).toEqual(call);
  });

  it('keeps ringing for the colleague after one decline', async () => {
    await shop.callAction(shop.staff, 'declineCall', { callId });

    expect(await readCall(shop)).toMatchObject({
      state: 'ringing',
      declinedUserIds: [shop.staff.id],
    });
  });

  it('misses the call at once when everyone has declined', async () => {
    await shop.callAction(shop.staff, 'declineCall', { callId });
    await shop.callAction(shop.secondStaff, 'declineCall', { callId });

    expect(await readCall(shop)).toMatchObject({ state: 'missed', endReason: 'declined' });
  });

  it('counts going off duty as a decline', async () => {
    await shop.callAction(shop.staff, 'setOnDuty', { onDuty: false });
    await shop.runDueJobs();

    expect((await readCall(shop)).declinedUserIds).toEqual([shop.staff.id]);
  });

  it('still rings 1 ms before the timeout', async () => {
    await advanceTimeAndRunJobs(shop, RING_TIMEOUT_MS - 1);

    expect((await readCall(shop)).state).toBe('ringing');
  });

  it('stops every ring when the customer hangs up', async () => {
    await shop.callPlatformOrThrow('call.hang_up', { callId });

    expect(await readCall(shop)).toMatchObject({ state: 'missed', endReason: 'customer_hung_up' });
  });

  describe('after the ring timeout', () => {
    beforeEach(() => advanceTimeAndRunJobs(shop, RING_TIMEOUT_MS));

    it('misses the call', async () => {
      expect(await readCall(shop)).toMatchObject({ state: 'missed', endReason: 'no_answer' });
    });

    it('sets needs_person', async () => {
      expect((await readConversation(shop)).status).toBe('needs_person');
    });

    it('shows the missed call in the thread', async () => {
      expect((await listMessages(shop, 'system')).at(-1)?.event).toBe('call_missed');
    });

    it('sends the callback message to the customer', () => {
      expect(listEventData(shop, 'message.created')).toMatchObject([{ text: CALLBACK_MESSAGE }]);
    });
  });

  describe('when one of them is in a call', () => {
    beforeEach(async () => {
      await answerCall(shop, shop.staff);
      await escalateCall(shop, { callId: 'call-2', conversationId: 'conversation-2' });
    });

    it('rings only the other user', async () => {
      expect((await readCall(shop, 'call-2')).recipientIds).toEqual([shop.secondStaff.id]);
    });

    it('gives the busy user a silent notification', async () => {
      await shop.runDueJobs();

      expect(await shop.listNotifications(shop.staff)).toContainEqual(
        expect.objectContaining({ id: 'call.call-2', isSilent: true }),
      );
    });
  });
});
