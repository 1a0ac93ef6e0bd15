import type { ActionInput } from '../../../contracts/actions';
import { MAX_ACTIVE_NOTICE_COUNT } from '../../../contracts/notices/models';
import type { Role } from '../../../contracts/roles';
import { requireData } from '../../../functions/src/database/documents';
import { getNotices } from '../../../functions/src/notices/collections';
import type { TillNotice } from '../../../functions/src/notices/listTillNotices';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { removeMember } from '../../support/backend/removeMember';
import { createTestShop, type TestMember, type TestShop } from '../../support/backend/testShop';

const noticeId = 'card-reader';
const CONTENT = { title: 'Card reader 2 is out of order', body: 'Use till 1.' };

let shop: TestShop;
let allStaff: TestMember[];

beforeEach(async () => {
  shop = await createTestShop();
  allStaff = [shop.staff, shop.secondStaff, shop.thirdStaff];
});

function postNotice(fields: Partial<ActionInput<'createNotice'>> = {}, author = shop.manager) {
  return shop.callAction(author, 'createNotice', { noticeId, ...CONTENT, ...fields });
}

async function acknowledgeNotice(...members: TestMember[]) {
  for (const member of members) {
    await shop.callAction(member, 'acknowledgeNotice', { noticeId });
  }
}

function withdrawNotice(member = shop.owner) {
  return shop.callAction(member, 'withdrawNotice', { noticeId });
}

async function readNotice() {
  return requireData(await getNotices(shop.context).doc(noticeId).get());
}

async function listTillNotices() {
  const body = await shop.callPlatformOrThrow('notices.list', { tillId: 'till-2' });
  return (body as { notices: TillNotice[] }).notices;
}

function changeRole({ id, ...member }: TestMember, role: Role) {
  return shop.callPlatformOrThrow('member.upsert', { memberId: id, ...member, role });
}

describe('createNotice', () => {
  it('addresses the members who are staff when it is posted', async () => {
    await postNotice();
    await shop.addMember('staff', 'Nina Newcomer');

    expect(new Set((await readNotice()).recipientIds)).toEqual(
      new Set(allStaff.map(member => member.id)),
    );
  });

  it('notifies each recipient once if the request is repeated', async () => {
    await postNotice();
    await postNotice();
    await shop.runDueJobs();

    expect(shop.pushGateway.sentPushes.map(push => push.userId).sort()).toEqual(
      allStaff.map(member => member.id).sort(),
    );
  });

  it.each([
    ['a title of 80 characters', { title: 't'.repeat(80) }],
    ['a body of 1000 characters', { body: 'b'.repeat(1000) }],
  ])('accepts %s', async (_name, fields) => {
    await postNotice(fields);

    expect(await readNotice()).toMatchObject(fields);
  });

  it.each([
    ['a blank title', { title: '  ' }],
    ['a title of 81 characters', { title: 't'.repeat(81) }],
    ['a blank body', { body: '\n' }],
    ['a body of 1001 characters', { body: 'b'.repeat(1001) }],
  ])('refuses %s', (_name, fields) => expectRefusal(postNotice(fields), { code: 'invalid_input' }));

  it('refuses staff', () => expectRefusal(postNotice({}, shop.staff), { code: 'forbidden' }));

  it('refuses a notice in a business without staff', async () => {
    await Promise.all(allStaff.map(member => changeRole(member, 'manager')));

    await expectRefusal(postNotice(), { code: 'no_notice_recipients' });
  });

  it('refuses more than MAX_ACTIVE_NOTICE_COUNT active notices', async () => {
    await postNotice();
    const notice = await readNotice();
    await Promise.all(
      Array.from({ length: MAX_ACTIVE_NOTICE_COUNT - 1 }, () =>
        getNotices(shop.context).add(notice),
      ),
    );

    await expectRefusal(postNotice({ noticeId: 'extra' }), { code: 'too_many_notices' });
  });
});

describe('a posted notice', () => {
  beforeEach(() => postNotice());

  it('stays on the tills while a recipient is outstanding', async () => {
    await acknowledgeNotice(shop.staff, shop.secondStaff);

    expect(await listTillNotices()).toMatchObject([
      { noticeId, ...CONTENT, acknowledgedCount: 2, recipientCount: 3 },
    ]);
  });

  it('leaves the tills after the last acknowledgement', async () => {
    await acknowledgeNotice(...allStaff);

    expect(await listTillNotices()).toEqual([]);
  });

  it('completes if its last two recipients acknowledge at once', async () => {
    await acknowledgeNotice(shop.staff);
    await Promise.all([acknowledgeNotice(shop.secondStaff), acknowledgeNotice(shop.thirdStaff)]);

    expect((await readNotice()).state).toBe('completed');
  });

  it('counts a repeated acknowledgement once', async () => {
    await acknowledgeNotice(shop.staff, shop.staff);

    expect((await readNotice()).ackUserIds).toEqual([shop.staff.id]);
  });

  it('is acknowledged for the caller even if the input names a colleague', async () => {
    const input = { noticeId, userId: shop.secondStaff.id };
    await shop.callAction(shop.staff, 'acknowledgeNotice', input);

    expect((await readNotice()).ackUserIds).toEqual([shop.staff.id]);
  });

  it('refuses an acknowledgement from the owner', () =>
    expectRefusal(acknowledgeNotice(shop.owner), { code: 'not_notice_recipient' }));

  it('cannot be withdrawn by staff', () =>
    expectRefusal(withdrawNotice(shop.staff), { code: 'forbidden' }));

  it('leaves the tills when it is withdrawn', async () => {
    await withdrawNotice();

    expect(await listTillNotices()).toEqual([]);
  });

  it('refuses an acknowledgement once it is withdrawn', async () => {
    await withdrawNotice();

    await expectRefusal(acknowledgeNotice(shop.staff), { code: 'notice_withdrawn' });
  });

  it('stays completed if it is withdrawn afterwards', async () => {
    await acknowledgeNotice(...allStaff);
    await withdrawNotice();

    expect((await readNotice()).state).toBe('completed');
  });

  it('stops counting the acknowledgement of a member who leaves', async () => {
    await acknowledgeNotice(shop.staff);
    await removeMember(shop, shop.staff);

    expect(await listTillNotices()).toMatchObject([{ acknowledgedCount: 0, recipientCount: 2 }]);
  });

  it('completes when its last outstanding recipient leaves', async () => {
    await acknowledgeNotice(shop.staff, shop.secondStaff);
    await removeMember(shop, shop.thirdStaff);

    expect((await readNotice()).state).toBe('completed');
  });

  it('stops counting a recipient who becomes a manager', async () => {
    await changeRole(shop.staff, 'manager');
    await shop.runDueJobs();

    expect((await readNotice()).recipientIds).not.toContain(shop.staff.id);
  });

  it('keeps a recipient who is staff again before the job runs', async () => {
    await changeRole(shop.staff, 'manager');
    await changeRole(shop.staff, 'staff');
    await shop.runDueJobs();

    expect((await readNotice()).recipientIds).toContain(shop.staff.id);
  });
});

it('refuses notices.list for a till that the business does not have', async () => {
  expect(await shop.callPlatform('notices.list', { tillId: 'till-9' })).toMatchObject({
    status: 404,
    body: { error: { code: 'unknown_till' } },
  });
});
