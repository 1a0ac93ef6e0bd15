import { expectRefusal } from '../../support/backend/expectRefusal';
import {
  conversationId,
  listMessages,
  readConversation,
  sendCustomerMessage,
} from '../../support/backend/inbox';
import { createTestShop, type TestMember, type TestShop } from '../../support/backend/testShop';

let shop: TestShop;

async function startConversation() {
  shop = await createTestShop();
  await sendCustomerMessage(shop);
}

function takeOver(member: TestMember) {
  return shop.callAction(member, 'takeOverConversation', { conversationId });
}

describe('one call at a time', () => {
  beforeEach(startConversation);

  it('assigns the conversation to the caller', async () => {
    await takeOver(shop.staff);

    expect(await readConversation(shop)).toMatchObject({
      status: 'staff',
      assigneeId: shop.staff.id,
    });
  });

  it('records the take-over in the thread', async () => {
    await takeOver(shop.staff);

    expect(await listMessages(shop, 'system')).toMatchObject([
      { event: 'taken_over', staffId: shop.staff.id },
    ]);
  });

  it("refuses a later caller, even a manager, with the assignee's name", async () => {
    await takeOver(shop.staff);

    await expectRefusal(takeOver(shop.manager), {
      code: 'conversation_taken',
      assigneeName: shop.staff.displayName,
    });
  });

  it('writes nothing when the assignee repeats it', async () => {
    await takeOver(shop.staff);

    await shop.expectNoWrites(() => takeOver(shop.staff));
  });
});

describe('20 concurrent calls', () => {
  let members: TestMember[];
  let outcomes: unknown[];

  beforeAll(async () => {
    await startConversation();
    members = await Promise.all(
      Array.from({ length: 20 }, (_, index) => shop.addMember('staff', `Member ${index}`)),
    );
    outcomes = await Promise.all(
      members.map(member =>
        takeOver(member).then(
          () => 'assigned',
          error => error.details,
        ),
      ),
    );
  });

  it("refuse every caller but the assignee with the assignee's name", async () => {
    const { assigneeId } = await readConversation(shop);
    const assignee = members.find(member => member.id === assigneeId);
    const refusal = { code: 'conversation_taken', assigneeName: assignee?.displayName };

    expect(outcomes).toEqual(members.map(member => (member === assignee ? 'assigned' : refusal)));
  });

  it('record one take-over', async () => {
    expect(await listMessages(shop, 'system')).toHaveLength(1);
  });
});
