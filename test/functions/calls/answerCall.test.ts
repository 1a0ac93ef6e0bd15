import { createHmac } from 'node:crypto';
import { RING_TIMEOUT_MS } from '../../../contracts/calls/models';
import { HOUR_MS, SECOND_MS } from '../../../contracts/durations';
import {
  answerCall,
  callId,
  escalateCall,
  readCall,
  setMembersOnDuty,
} from '../../support/backend/calls';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { conversationId, listMessages, readConversation } from '../../support/backend/inbox';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
});

it('leaves one winner among 20 concurrent answers', async () => {
  const members = await Promise.all(
    Array.from({ length: 20 }, (_, index) => shop.addMember('staff', `Member ${index}`)),
  );
  await setMembersOnDuty(shop, ...members);
  await escalateCall(shop);

  const results = await Promise.all(
    members.map(member =>
      answerCall(shop, member).then(
        () => member.id,
        error => error.details?.code,
      ),
    ),
  );

  const { answeredBy } = await readCall(shop);
  expect(results.filter(result => result !== 'call_taken')).toEqual([answeredBy]);
});

describe('with a ringing call', () => {
  beforeEach(async () => {
    await setMembersOnDuty(shop, shop.staff, shop.secondStaff);
    await escalateCall(shop);
  });

  it('assigns an unassigned conversation to the answerer', async () => {
    await answerCall(shop, shop.staff);

    expect(await readConversation(shop)).toMatchObject({
      status: 'staff',
      assigneeId: shop.staff.id,
    });
  });

  it("keeps a colleague's assignment", async () => {
    await shop.callAction(shop.manager, 'takeOverConversation', { conversationId });

    await answerCall(shop, shop.staff);

    expect((await readConversation(shop)).assigneeId).toBe(shop.manager.id);
  });

  it('records a repeated answer from the same phone once', async () => {
    await answerCall(shop, shop.staff);
    await answerCall(shop, shop.staff);

    const events = (await listMessages(shop, 'system')).map(({ event }) => event);
    expect(events).toEqual(['call_escalated', 'call_answered']);
  });

  it("refuses the answerer's second phone", async () => {
    await answerCall(shop, shop.staff);

    await expectRefusal(shop.callAction(shop.staff, 'answerCall', { callId, peerId: 'tablet' }), {
      code: 'call_taken',
    });
  });

  it('refuses an answer after the deadline, before the expiry job has run', async () => {
    shop.clock.advanceTime(RING_TIMEOUT_MS);

    await expectRefusal(answerCall(shop, shop.staff), { code: 'call_missed' });
  });

  it('refuses a user for whom the call did not ring', async () => {
    await setMembersOnDuty(shop, shop.thirdStaff);

    await expectRefusal(answerCall(shop, shop.thirdStaff), { code: 'forbidden' });
  });

  it('refuses a member of another business', async () => {
    const otherShop = await createTestShop();

    await expectRefusal(answerCall(shop, otherShop.staff), { code: 'not_found' });
  });

  it('returns no ICE server when TURN is not set up', async () => {
    expect(await answerCall(shop, shop.staff)).toEqual({ iceServers: [] });
  });

  it('returns TURN credentials that expire after an hour', async () => {
    const turn = { urls: ['turn:turn.example.com:3478'], secret: 'a-secret-for-tests' };
    shop.context.turn = turn;

    const { iceServers } = await answerCall(shop, shop.staff);

    const username = `${(shop.clock.getTimeMs() + HOUR_MS) / SECOND_MS}:${callId}`;
    const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
    expect(iceServers).toEqual([{ urls: turn.urls, username, credential }]);
  });
});
