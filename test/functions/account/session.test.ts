import { getUsers } from '../../../functions/src/account/collections';
import { sendCustomerMessage } from '../../support/backend/inbox';
import { createTestShop, type TestMember, type TestShop } from '../../support/backend/testShop';

let shop: TestShop;
let token: string;

beforeEach(async () => {
  shop = await createTestShop();
  token = `phone-of-${shop.businessId}`;
});

async function isOnDuty(member: TestMember) {
  return (await getUsers(shop.context).doc(member.id).get()).data()?.onDuty;
}

async function registerToken(member: TestMember) {
  await shop.callAction(member, 'registerPushToken', { token, platform: 'android' });
  await shop.runDueJobs();
}

async function endSession(member: TestMember) {
  await shop.callAction(member, 'endSession', { pushToken: token });
  await shop.runDueJobs();
}

describe('setOnDuty', () => {
  it('sets the caller on duty', async () => {
    await shop.callAction(shop.staff, 'setOnDuty', { onDuty: true });

    expect(await isOnDuty(shop.staff)).toBe(true);
  });
});

describe('registerPushToken', () => {
  it('registers the token with the gateway', async () => {
    await registerToken(shop.staff);

    expect(shop.pushGateway.registrationsByToken.get(token)).toEqual({
      token,
      platform: 'android',
      userId: shop.staff.id,
      businessId: shop.businessId,
    });
  });

  it('writes nothing when it is repeated', async () => {
    await registerToken(shop.staff);

    await shop.expectNoWrites(() =>
      shop.callAction(shop.staff, 'registerPushToken', { token, platform: 'android' }),
    );
  });

  it('moves the token from a user who did not sign out', async () => {
    await registerToken(shop.manager);

    await registerToken(shop.staff);

    expect(shop.pushGateway.registrationsByToken.get(token)?.userId).toBe(shop.staff.id);
  });

  it('sets the previous user off duty if this was their only phone', async () => {
    await registerToken(shop.manager);
    await shop.callAction(shop.manager, 'setOnDuty', { onDuty: true });

    await registerToken(shop.staff);

    expect(await isOnDuty(shop.manager)).toBe(false);
  });

  it('keeps the previous user on duty if they have another phone', async () => {
    await registerToken(shop.manager);
    const otherPhone = { token: `other-${token}`, platform: 'ios' } as const;
    await shop.callAction(shop.manager, 'registerPushToken', otherPhone);
    await shop.callAction(shop.manager, 'setOnDuty', { onDuty: true });

    await registerToken(shop.staff);

    expect(await isOnDuty(shop.manager)).toBe(true);
  });
});

describe('endSession', () => {
  it('sets the caller off duty', async () => {
    await shop.callAction(shop.staff, 'setOnDuty', { onDuty: true });

    await endSession(shop.staff);

    expect(await isOnDuty(shop.staff)).toBe(false);
  });

  it('unregisters the token', async () => {
    await registerToken(shop.staff);

    await endSession(shop.staff);

    expect(shop.pushGateway.registrationsByToken.has(token)).toBe(false);
  });

  it('keeps a token that belongs to another user', async () => {
    await registerToken(shop.staff);

    await endSession(shop.manager);

    expect(shop.pushGateway.registrationsByToken.get(token)?.userId).toBe(shop.staff.id);
  });
});

it("sends the phone none of A's notifications after A signs out and B signs in", async () => {
  await registerToken(shop.manager);
  await endSession(shop.manager);
  await registerToken(shop.staff);

  await sendCustomerMessage(shop, { text: 'Can I talk to a person?' });
  await shop.runDueJobs();

  expect(await shop.listNotifications(shop.manager)).toHaveLength(1);
  expect(shop.pushGateway.sentPushes.flatMap(push => push.tokens)).toEqual([]);
});
