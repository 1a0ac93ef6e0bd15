import { SECOND_MS } from '../../../contracts/durations';
import type { NotificationContent } from '../../../contracts/notifications/models';
import { getUsers } from '../../../functions/src/account/collections';
import { notifyUsers, type Audience } from '../../../functions/src/notifications/notifyUsers';
import { createTestShop, type TestShop } from '../../support/backend/testShop';

jest.mock('firebase-functions/logger');

const content: NotificationContent = {
  id: 'event-1',
  kind: 'needs_person',
  title: 'Zoë needs a person',
  body: 'Is anyone there?',
  target: { type: 'conversation', id: 'conversation-1' },
};
let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
});

async function notifyAudience(audience: Audience) {
  await shop.context.firestore.runTransaction(async transaction =>
    notifyUsers(shop.context, transaction, audience, content),
  );
  await shop.runDueJobs();
}

function getRecipientIds() {
  return new Set(shop.pushGateway.sentPushes.map(push => push.userId));
}

it('stores the notification for the recipient', async () => {
  await notifyAudience([shop.staff.id]);

  expect(await shop.listNotifications(shop.staff)).toMatchObject([content]);
});

it("pushes it to the recipient's tokens", async () => {
  const token = `phone-of-${shop.staff.id}`;
  await shop.callAction(shop.staff, 'registerPushToken', { token, platform: 'ios' });

  await notifyAudience([shop.staff.id]);

  expect(shop.pushGateway.sentPushes).toEqual([
    { ...content, userId: shop.staff.id, tokens: [token] },
  ]);
});

it('selects the managers and the owner for "managers", whoever is on duty', async () => {
  await shop.callAction(shop.staff, 'setOnDuty', { onDuty: true });

  await notifyAudience('managers');

  expect(getRecipientIds()).toEqual(new Set([shop.owner.id, shop.manager.id]));
});

it('selects only the members on duty for "onDutyOrManagers"', async () => {
  await shop.callAction(shop.staff, 'setOnDuty', { onDuty: true });

  await notifyAudience('onDutyOrManagers');

  expect(getRecipientIds()).toEqual(new Set([shop.staff.id]));
});

it('selects the managers for "onDutyOrManagers" when nobody is on duty', async () => {
  await notifyAudience('onDutyOrManagers');

  expect(getRecipientIds()).toEqual(new Set([shop.owner.id, shop.manager.id]));
});

it('skips a member of another business', async () => {
  const otherShop = await createTestShop();

  await notifyAudience([otherShop.staff.id, shop.staff.id]);

  expect(getRecipientIds()).toEqual(new Set([shop.staff.id]));
});

it('skips only the member who disabled that kind', async () => {
  const users = getUsers(shop.context);
  await users.doc(shop.owner.id).update({ notificationPreferences: { needs_person: false } });
  await users.doc(shop.manager.id).update({ notificationPreferences: { call: false } });

  await notifyAudience('managers');

  expect(getRecipientIds()).toEqual(new Set([shop.manager.id]));
});

it('stores the notification while the push gateway fails', async () => {
  shop.pushGateway.isFailing = true;

  await notifyAudience([shop.staff.id]);

  expect(await shop.listNotifications(shop.staff)).toHaveLength(1);
});

it('retries a failed push without rewriting the notification', async () => {
  shop.pushGateway.isFailing = true;
  await notifyAudience([shop.staff.id]);
  const notificationsBefore = await shop.listNotifications(shop.staff);
  shop.pushGateway.isFailing = false;

  shop.clock.advanceTime(SECOND_MS);
  await shop.runDueJobs();

  expect(shop.pushGateway.sentPushes).toHaveLength(1);
  expect(await shop.listNotifications(shop.staff)).toEqual(notificationsBefore);
});
