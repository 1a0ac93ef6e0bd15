import { APPROVAL_LIFETIME_MS, type Decision } from '../../../contracts/shop/approvals';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { listEventData } from '../../support/backend/listEventData';
import { createTestShop, type TestMember, type TestShop } from '../../support/backend/testShop';

const approvalId = 'refund-1';

let shop: TestShop;

function requestRefund(
  fields: { approvalId?: string; tillId?: string; requestedBy?: string; amountMinor?: number } = {},
) {
  return shop.callPlatform('till_approval.create', {
    approvalId,
    type: 'refund',
    amountMinor: 1200,
    tillId: 'till-1',
    tillName: 'Front counter',
    requestedBy: shop.staff.id,
    reason: 'Wrong cake',
    ...fields,
  });
}

function decideApproval(member: TestMember, decision: Decision) {
  return shop.callAction(member, 'decideTillApproval', { approvalId, decision });
}

const readStatus = () => shop.callPlatformOrThrow('till_approval.get', { approvalId });

async function listOutcomes() {
  await shop.runDueJobs();
  return listEventData(shop, 'till_approval.resolved');
}

beforeEach(async () => {
  shop = await createTestShop();
  await requestRefund();
});

it('notifies only the managers', async () => {
  await shop.runDueJobs();

  const expected = { title: 'Refund £12.00?', body: 'Sam Staff · Front counter · Wrong cake' };
  const notifications = await Promise.all(
    [shop.owner, shop.manager, shop.staff].map(shop.listNotifications),
  );
  expect(notifications).toMatchObject([[expected], [expected], []]);
});

it('accepts a drawer request without an amount or a reason', async () => {
  const response = await shop.callPlatform('till_approval.create', {
    approvalId: 'drawer-1',
    type: 'drawer_open',
    tillId: 'till-2',
    tillName: 'Terrace',
    requestedBy: shop.staff.id,
  });

  expect(response.body).toMatchObject({ state: 'pending', expiresAt: '2026-03-10T12:05:00.000Z' });
});

it('does not reopen a decided request when the till repeats it', async () => {
  await decideApproval(shop.manager, 'denied');

  expect((await requestRefund()).body).toMatchObject({ state: 'denied' });
});

it.each([
  [{ tillId: 'till-9' }, 'unknown_till'],
  [{ requestedBy: 'nobody' }, 'unknown_member'],
  [{ amountMinor: 0 }, 'invalid_input'],
])('refuses a request with %j', async (fields, code) => {
  const { body } = await requestRefund({ approvalId: 'refund-2', ...fields });

  expect(body).toMatchObject({ error: { code } });
});

it.each(['approved', 'denied'] as const)(
  'tells the till that it was %s, by whom and when',
  async state => {
    shop.clock.advanceTime(APPROVAL_LIFETIME_MS - 1);
    await decideApproval(shop.manager, state);

    expect(await listOutcomes()).toMatchObject([
      { state, decidedBy: shop.manager.id, decidedAt: '2026-03-10T12:04:59.999Z' },
    ]);
  },
);

it('refuses a second decision', async () => {
  await decideApproval(shop.manager, 'approved');

  await expectRefusal(decideApproval(shop.owner, 'denied'), { code: 'approval_not_pending' });
});

it('records one decision when two managers decide at once', async () => {
  const results = await Promise.allSettled([
    decideApproval(shop.manager, 'approved'),
    decideApproval(shop.owner, 'denied'),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await listOutcomes()).toMatchObject([
    { state: results[0].status === 'fulfilled' ? 'approved' : 'denied' },
  ]);
});

it('refuses a decision at 5 minutes, before the expiry job has run', async () => {
  shop.clock.advanceTime(APPROVAL_LIFETIME_MS);

  await expectRefusal(decideApproval(shop.manager, 'approved'), { code: 'approval_not_pending' });
});

it('tells the till when a request expires', async () => {
  shop.clock.advanceTime(APPROVAL_LIFETIME_MS);

  expect(await listOutcomes()).toMatchObject([{ state: 'expired', decidedBy: null }]);
});

it('keeps a decision when the expiry job runs', async () => {
  await decideApproval(shop.manager, 'approved');
  shop.clock.advanceTime(APPROVAL_LIFETIME_MS);
  await shop.runDueJobs();

  expect(await readStatus()).toMatchObject({ state: 'approved' });
});
