import { expectRefusal } from '../../support/backend/expectRefusal';
import {
  conversationId,
  readConversation,
  sendCustomerMessage,
  startAssignedConversation,
} from '../../support/backend/inbox';
import { createTestShop, type TestMember, type TestShop } from '../../support/backend/testShop';

let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
  await startAssignedConversation(shop, shop.staff);
});

describe.each([
  ['handBackConversation', 'ai'],
  ['closeConversation', 'closed'],
] as const)('%s', (action, status) => {
  it.each(['staff', 'manager'] as const)(`sets status ${status} when %s calls it`, async caller => {
    await shop.callAction(shop[caller], action, { conversationId });

    expect(await readConversation(shop)).toMatchObject({ status, assigneeId: null });
  });

  it('refuses staff who are not the assignee', async () => {
    await expectRefusal(shop.callAction(shop.secondStaff, action, { conversationId }), {
      code: 'conversation_taken',
      assigneeName: shop.staff.displayName,
    });
  });

  it('writes nothing when it is repeated', async () => {
    await shop.callAction(shop.staff, action, { conversationId });

    await shop.expectNoWrites(() => shop.callAction(shop.staff, action, { conversationId }));
  });
});

it('lets anyone close an unassigned conversation', async () => {
  await shop.callAction(shop.staff, 'handBackConversation', { conversationId });

  await shop.callAction(shop.secondStaff, 'closeConversation', { conversationId });

  expect((await readConversation(shop)).status).toBe('closed');
});

describe('transferConversation', () => {
  function transferTo(assignee: TestMember, caller: TestMember) {
    return shop.callAction(caller, 'transferConversation', {
      conversationId,
      assigneeId: assignee.id,
    });
  }

  it.each(['staff', 'manager'] as const)('assigns the colleague when %s calls it', async caller => {
    await transferTo(shop.secondStaff, shop[caller]);

    expect((await readConversation(shop)).assigneeId).toBe(shop.secondStaff.id);
  });

  it('notifies the new assignee', async () => {
    await transferTo(shop.secondStaff, shop.staff);
    await shop.runDueJobs();

    expect(await shop.listNotifications(shop.secondStaff)).toMatchObject([
      { title: 'Sam Staff passed Zoë Clark to you' },
    ]);
  });

  it('refuses staff who are not the assignee', async () => {
    await expectRefusal(transferTo(shop.thirdStaff, shop.secondStaff), {
      code: 'conversation_taken',
    });
  });

  it('refuses an assignee from another business', async () => {
    const otherShop = await createTestShop();

    await expectRefusal(transferTo(otherShop.staff, shop.staff), { code: 'colleague_not_found' });
  });

  it('writes nothing when it is repeated', async () => {
    await transferTo(shop.secondStaff, shop.staff);

    await shop.expectNoWrites(() => transferTo(shop.secondStaff, shop.staff));
  });
});

describe('markConversationRead', () => {
  beforeEach(() => sendCustomerMessage(shop));

  it('clears unreadCount when the assignee reads', async () => {
    await shop.callAction(shop.staff, 'markConversationRead', { conversationId });

    expect((await readConversation(shop)).unreadCount).toBe(0);
  });

  it('keeps unreadCount when a colleague reads', async () => {
    await shop.callAction(shop.manager, 'markConversationRead', { conversationId });

    expect((await readConversation(shop)).unreadCount).toBe(1);
  });
});
