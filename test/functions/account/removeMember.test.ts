import { expectRefusal } from '../../support/backend/expectRefusal';
import {
  readConversation,
  sendCustomerMessage,
  startAssignedConversation,
} from '../../support/backend/inbox';
import { removeMember } from '../../support/backend/removeMember';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
});

it("refuses the member's next action", async () => {
  await removeMember(shop, shop.staff);

  await expectRefusal(shop.callAction(shop.staff, 'setOnDuty', { onDuty: true }), {
    code: 'not_member',
  });
});

it('deletes the Auth user', async () => {
  await removeMember(shop, shop.staff);

  await expect(shop.context.auth.getUser(shop.staff.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

it("unregisters the member's push tokens", async () => {
  const token = `phone-of-${shop.staff.id}`;
  await shop.callAction(shop.staff, 'registerPushToken', { token, platform: 'ios' });
  await shop.runDueJobs();

  await removeMember(shop, shop.staff);

  expect(shop.pushGateway.registrationsByToken.size).toBe(0);
});

it("returns the member's conversations to the team", async () => {
  await startAssignedConversation(shop, shop.staff);

  await removeMember(shop, shop.staff);

  expect(await readConversation(shop)).toMatchObject({ status: 'needs_person', assigneeId: null });
});

it('deletes the notifications, which a later membership with that id could read', async () => {
  await startAssignedConversation(shop, shop.staff);
  await sendCustomerMessage(shop);
  await shop.runDueJobs();

  await removeMember(shop, shop.staff);

  expect(await shop.listNotifications(shop.staff)).toEqual([]);
});

it('ignores a member of another business', async () => {
  const otherShop = await createTestShop();

  await otherShop.expectNoWrites(() => removeMember(shop, otherShop.staff));
});
