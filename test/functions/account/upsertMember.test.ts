import { randomUUID } from 'node:crypto';
import { getUsers } from '../../../functions/src/account/collections';
import { createTestShop, type RouteInput, type TestShop } from '../../support/backend/testShop';

let shop: TestShop;
let member: RouteInput<'member.upsert'>;

beforeEach(async () => {
  shop = await createTestShop();
  const memberId = randomUUID();
  member = { memberId, email: `${memberId}@example.com`, role: 'staff', displayName: 'Ana' };
});

async function readUser() {
  return (await getUsers(shop.context).doc(member.memberId).get()).data();
}

it('creates the membership document', async () => {
  await shop.callPlatform('member.upsert', member);

  expect(await readUser()).toEqual({
    id: member.memberId,
    businessId: shop.businessId,
    role: 'staff',
    displayName: 'Ana',
    onDuty: false,
    notificationPreferences: {},
    deletionRequestedAt: null,
  });
});

it('creates the Auth user with memberId as its uid', async () => {
  await shop.callPlatform('member.upsert', member);

  expect((await shop.context.auth.getUser(member.memberId)).email).toBe(member.email);
});

it('normalizes the e-mail', async () => {
  await shop.callPlatform('member.upsert', { ...member, email: `${member.email.toUpperCase()} ` });

  expect((await shop.context.auth.getUser(member.memberId)).email).toBe(member.email);
});

it('changes the role', async () => {
  await shop.callPlatformOrThrow('member.upsert', member);

  await shop.callPlatform('member.upsert', { ...member, role: 'manager' });

  expect(await readUser()).toMatchObject({ role: 'manager' });
});

it('keeps the name, which the member can edit', async () => {
  await shop.callPlatformOrThrow('member.upsert', member);

  await shop.callPlatform('member.upsert', { ...member, displayName: 'Other' });

  expect(await readUser()).toMatchObject({ displayName: 'Ana' });
});

it('changes the e-mail', async () => {
  await shop.callPlatformOrThrow('member.upsert', member);

  await shop.callPlatform('member.upsert', { ...member, email: `new-${member.email}` });

  expect((await shop.context.auth.getUser(member.memberId)).email).toBe(`new-${member.email}`);
});

it('answers 200 to each of several concurrent copies', async () => {
  const responses = await Promise.all(
    [1, 2, 3].map(() => shop.callPlatform('member.upsert', member, { eventId: 'event-1' })),
  );

  expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
});

it('refuses an e-mail that another user has', async () => {
  await shop.expectNoWrites(async () => {
    const response = await shop.callPlatform('member.upsert', {
      ...member,
      email: shop.owner.email,
    });

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'email_in_use' } } });
  });
});

it('refuses a member of another business', async () => {
  const { owner } = await createTestShop();

  const response = await shop.callPlatform('member.upsert', { ...member, memberId: owner.id });

  expect(response).toMatchObject({
    status: 409,
    body: { error: { code: 'member_of_other_business' } },
  });
});

it('keeps the e-mail of a member of another business', async () => {
  const { owner } = await createTestShop();

  await shop.callPlatform('member.upsert', { ...member, memberId: owner.id });

  expect((await shop.context.auth.getUser(owner.id)).email).toBe(owner.email);
});
