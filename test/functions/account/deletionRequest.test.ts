import { DELETION_GRACE_PERIOD_MS } from '../../../contracts/account/deletion';
import { DAY_MS, MINUTE_MS } from '../../../contracts/durations';
import { getBusinesses, getUsers } from '../../../functions/src/account/collections';
import { runAction } from '../../../functions/src/actions/runAction';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { START_TIME_MS } from '../../support/backend/fakes';
import { createTestShop, type TestMember, type TestShop } from '../../support/backend/testShop';

let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
});

async function getRequestTimes(member: TestMember) {
  const user = (await getUsers(shop.context).doc(member.id).get()).data();
  const business = (await getBusinesses(shop.context).doc(shop.businessId).get()).data();
  return {
    account: user?.deletionRequestedAt?.toMillis(),
    business: business?.deletionRequestedAt?.toMillis(),
  };
}

it("marks only the account on a staff member's request", async () => {
  await shop.callAction(shop.staff, 'requestDeletion', { scope: 'account' });
  expect(await getRequestTimes(shop.staff)).toEqual({ account: START_TIME_MS });
});

it("marks the business too on the only owner's request", async () => {
  await shop.callAction(shop.owner, 'requestDeletion', { scope: 'account' });
  expect(await getRequestTimes(shop.owner)).toEqual({
    account: START_TIME_MS,
    business: START_TIME_MS,
  });
});

it('leaves the business when another owner stays', async () => {
  await shop.addMember('owner', 'Second Owner');
  await shop.callAction(shop.owner, 'requestDeletion', { scope: 'account' });
  expect(await getRequestTimes(shop.owner)).toEqual({ account: START_TIME_MS });
});

it('marks the business when the last remaining owner leaves', async () => {
  const secondOwner = await shop.addMember('owner', 'Second Owner');
  await shop.callAction(shop.owner, 'requestDeletion', { scope: 'account' });
  await shop.callAction(secondOwner, 'requestDeletion', { scope: 'account' });
  expect(await getRequestTimes(secondOwner)).toMatchObject({ business: START_TIME_MS });
});

it('keeps the first date when a request is repeated', async () => {
  await shop.callAction(shop.staff, 'requestDeletion', { scope: 'account' });
  shop.clock.advanceTime(DAY_MS);
  await shop.callAction(shop.staff, 'requestDeletion', { scope: 'account' });
  expect(await getRequestTimes(shop.staff)).toEqual({ account: START_TIME_MS });
});

it.each(['requestDeletion', 'cancelDeletion'] as const)(
  'rejects %s of the business by a manager',
  async action => {
    await expectRefusal(shop.callAction(shop.manager, action, { scope: 'business' }), {
      code: 'forbidden',
    });
  },
);

it('rejects a request whose password was entered over 5 minutes ago', async () => {
  const caller = { userId: shop.staff.id, signedInAtMs: START_TIME_MS - 6 * MINUTE_MS };
  const request = { action: 'requestDeletion', input: { scope: 'account' } };
  await expectRefusal(runAction(shop.context, 'handleAccountAction', caller, request), {
    code: 'password_required',
  });
});

it("clears both requests on the only owner's cancellation", async () => {
  await shop.callAction(shop.owner, 'requestDeletion', { scope: 'account' });
  await shop.callAction(shop.owner, 'cancelDeletion', { scope: 'account' });
  expect(await getRequestTimes(shop.owner)).toEqual({});
});

it("leaves the business's request on a staff member's cancellation", async () => {
  await shop.callAction(shop.owner, 'requestDeletion', { scope: 'business' });
  await shop.callAction(shop.staff, 'requestDeletion', { scope: 'account' });
  await shop.callAction(shop.staff, 'cancelDeletion', { scope: 'account' });
  expect(await getRequestTimes(shop.staff)).toEqual({ business: START_TIME_MS });
});

it('rejects a cancellation after the grace period', async () => {
  await shop.callAction(shop.staff, 'requestDeletion', { scope: 'account' });
  shop.clock.advanceTime(DELETION_GRACE_PERIOD_MS);
  await expectRefusal(shop.callAction(shop.staff, 'cancelDeletion', { scope: 'account' }), {
    code: 'grace_period_ended',
  });
});
