import { DELETION_GRACE_PERIOD_MS, type DeletionScope } from '../../../contracts/account/deletion';
import { DAY_MS, MINUTE_MS } from '../../../contracts/durations';
import { getBusinessPath, getUserPath } from '../../../contracts/paths';
import { getDirectChannelId, SHOP_CHANNEL_ID } from '../../../contracts/team/channelIds';
import { eraseDueData } from '../../../functions/src/account/deletion/eraseDueData';
import { advanceTimeAndRunJobs } from '../../support/backend/jobs';
import { uploadFile } from '../../support/backend/media';
import { removeMember } from '../../support/backend/removeMember';
import { createPhoto, createText, runTriggers } from '../../support/backend/team';
import { createTestShop, type TestMember, type TestShop } from '../../support/backend/testShop';

/** Years before the other files' clocks, so that `eraseDueData` finds only this file's requests due. */
const REQUEST_TIME_MS = Date.parse('2020-06-01T12:00:00Z');
const PRIVATE_TEXT = 'private-marker';
const CUSTOMER_REPLY = 'Your table is ready';

jest.mock('firebase-functions/logger');

let shop: TestShop;

/** Stores data of `member` in every feature. Whatever erasure must remove contains PRIVATE_TEXT or their name. */
async function storeMemberData(target: TestShop, member: TestMember) {
  const { callAction, callPlatformOrThrow } = target;
  const conversationId = 'conversation';
  const directChannelId = getDirectChannelId(member.id, target.manager.id);
  await callAction(member, 'registerPushToken', { token: member.id, platform: 'ios' });
  await callPlatformOrThrow('customer_message.create', {
    conversationId,
    channel: 'web',
    customerName: 'Zoë Clark',
    customerHandle: 'zoe',
    messageId: 'question',
    text: 'Hello',
  });
  await callAction(member, 'takeOverConversation', { conversationId });
  await callAction(member, 'sendReply', {
    conversationId,
    messageId: 'reply',
    text: CUSTOMER_REPLY,
  });
  await callAction(member, 'transferConversation', {
    conversationId,
    assigneeId: target.manager.id,
  });
  await callPlatformOrThrow('till_approval.create', {
    approvalId: 'drawer',
    type: 'drawer_open',
    tillId: 'till-1',
    tillName: 'Front',
    requestedBy: member.id,
  });
  await callAction(member, 'askAssistant', { messageId: 'question', text: PRIVATE_TEXT });
  await callPlatformOrThrow('assistant_task.propose', {
    memberId: member.id,
    taskId: 'task',
    computerName: 'Laptop',
    description: PRIVATE_TEXT,
    action: PRIVATE_TEXT,
  });
  await callAction(member, 'saveDocument', {
    documentId: 'page',
    title: PRIVATE_TEXT,
    text: PRIVATE_TEXT,
  });

  const audio = Buffer.from('audio');
  const segments = [{ durationMs: 1000, byteCount: audio.length, contentType: 'audio/mp4' }];
  await callAction(member, 'createMinutes', {
    minutesId: 'meeting',
    title: PRIVATE_TEXT,
    startedAtMs: 0,
    bookmarksMs: [],
    segments,
  });
  const upload = await callAction(member, 'createSegmentUpload', {
    minutesId: 'meeting',
    segmentIndex: 0,
  });
  await (upload.target && uploadFile(upload.target, audio));

  await runTriggers(
    target,
    await createText(target, target.manager, directChannelId, 'Can you cover Friday?'),
    await createPhoto(target, member, directChannelId),
    await createText(target, member, SHOP_CHANNEL_ID, PRIVATE_TEXT),
  );
}

async function requestDeletion(member: TestMember, scope: DeletionScope, elapsedMs: number) {
  shop.clock.setTimeMs(REQUEST_TIME_MS);
  await shop.callAction(member, 'requestDeletion', { scope });
  shop.clock.advanceTime(elapsedMs);
}

async function runErasure() {
  await eraseDueData(shop.context);
  await shop.runDueJobs();
}

async function eraseAfterGracePeriod(member: TestMember, scope: DeletionScope) {
  await requestDeletion(member, scope, DELETION_GRACE_PERIOD_MS);
  await runErasure();
}

/** Lists what remains under `path`. A subcollection can outlive its document. */
async function listRemainingPaths(path: string): Promise<string[]> {
  const ref = shop.context.firestore.doc(path);
  const collections = await ref.listCollections();
  const mediaKeys = await shop.mediaStore.listKeys(`${path}/`);
  return [
    ...((await ref.get()).exists ? [path] : []),
    ...collections.map(({ id }) => id),
    ...mediaKeys,
  ];
}

async function listAuthUsers(...members: TestMember[]) {
  return (await shop.context.auth.getUsers(members.map(({ email }) => ({ email })))).users;
}

beforeEach(async () => {
  shop = await createTestShop();
  shop.clock.setTimeMs(REQUEST_TIME_MS);
});

describe('inside the grace period', () => {
  it('erases nothing a minute before its end', async () => {
    await requestDeletion(shop.owner, 'account', DELETION_GRACE_PERIOD_MS - MINUTE_MS);
    await shop.expectNoWrites(() => eraseDueData(shop.context));
  });

  it('erases nothing after a cancellation', async () => {
    await requestDeletion(shop.owner, 'account', DELETION_GRACE_PERIOD_MS - MINUTE_MS);
    await shop.callAction(shop.owner, 'cancelDeletion', { scope: 'account' });
    shop.clock.advanceTime(DELETION_GRACE_PERIOD_MS);
    await shop.expectNoWrites(() => eraseDueData(shop.context));
  });
});

describe('an account', () => {
  it('leaves no sign-in, name, e-mail, private data or media', async () => {
    const { staff } = shop;
    await storeMemberData(shop, staff);
    await eraseAfterGracePeriod(staff, 'account');

    const { documentsByPath, mediaKeys } = await shop.readStoredData();
    const markers = [staff.displayName, staff.email, PRIVATE_TEXT];
    const matches = Object.entries(documentsByPath).filter(([, data]) =>
      markers.some(marker => JSON.stringify(data).includes(marker)),
    );
    expect([
      ...matches,
      ...mediaKeys,
      ...(await listRemainingPaths(getUserPath(staff.id))),
      ...(await listAuthUsers(staff)),
    ]).toEqual([]);
  });

  it("keeps the shop's records under the opaque id", async () => {
    await storeMemberData(shop, shop.staff);
    await eraseAfterGracePeriod(shop.staff, 'account');
    const { documentsByPath } = await shop.readStoredData();
    expect(Object.values(documentsByPath)).toContainEqual(
      expect.objectContaining({ text: CUSTOMER_REPLY, staffId: shop.staff.id }),
    );
  });

  it('is reported to the platform', async () => {
    await eraseAfterGracePeriod(shop.staff, 'account');
    expect(shop.platformGateway.sentEvents).toMatchObject([
      { type: 'member.erased', data: { memberId: shop.staff.id } },
    ]);
  });

  it('cannot be provisioned again', async () => {
    const { id: memberId, email, displayName } = shop.staff;
    await eraseAfterGracePeriod(shop.staff, 'account');
    const response = await shop.callPlatform('member.upsert', {
      memberId,
      email,
      displayName,
      role: 'staff',
    });
    expect(response).toMatchObject({ status: 410, body: { error: { code: 'account_erased' } } });
  });

  it('is erased by the next run after an interruption', async () => {
    await shop.callAction(shop.staff, 'saveDocument', {
      documentId: 'page',
      title: PRIVATE_TEXT,
      text: PRIVATE_TEXT,
    });
    shop.mediaStore.setFault('fail');
    await eraseAfterGracePeriod(shop.staff, 'account');
    shop.mediaStore.setFault('none');
    await runErasure();
    expect(JSON.stringify(await shop.readStoredData())).not.toContain(PRIVATE_TEXT);
  });
});

describe('a member whom the platform removes', () => {
  async function listStoredPaths(collectionPattern: RegExp): Promise<string[]> {
    const { documentsByPath, mediaKeys } = await shop.readStoredData();
    return [...Object.keys(documentsByPath), ...mediaKeys].filter(path =>
      collectionPattern.test(path),
    );
  }
  const listPrivatePaths = () => listStoredPaths(/\/(minutes|documents)\//);
  const listTeamPaths = () => listStoredPaths(/\/teamChannels\//);

  function addAgain({ id, ...member }: TestMember) {
    return shop.callPlatformOrThrow('member.upsert', { memberId: id, ...member, role: 'staff' });
  }

  beforeEach(() => storeMemberData(shop, shop.staff));

  it('loses their minutes and documents after the grace period', async () => {
    await removeMember(shop, shop.staff);
    await advanceTimeAndRunJobs(shop, DELETION_GRACE_PERIOD_MS);
    expect(await listPrivatePaths()).toEqual([]);
  });

  it('keeps their team messages after the grace period', async () => {
    const pathsBefore = await listTeamPaths();
    await removeMember(shop, shop.staff);
    await advanceTimeAndRunJobs(shop, DELETION_GRACE_PERIOD_MS);
    await runErasure();
    expect(await listTeamPaths()).toEqual(pathsBefore);
  });

  it('keeps their minutes and documents if they are added again in the grace period', async () => {
    const pathsBefore = await listPrivatePaths();
    await removeMember(shop, shop.staff);
    await advanceTimeAndRunJobs(shop, DELETION_GRACE_PERIOD_MS - MINUTE_MS);
    await addAgain(shop.staff);
    await advanceTimeAndRunJobs(shop, MINUTE_MS);
    expect(await listPrivatePaths()).toEqual(pathsBefore);
  });

  it('gets a whole grace period after a second removal', async () => {
    const pathsBefore = await listPrivatePaths();
    await removeMember(shop, shop.staff);
    await addAgain(shop.staff);
    shop.clock.advanceTime(DAY_MS);
    await removeMember(shop, shop.staff);
    await advanceTimeAndRunJobs(shop, DELETION_GRACE_PERIOD_MS - MINUTE_MS);
    expect(await listPrivatePaths()).toEqual(pathsBefore);
  });

  it('is erased on the date of their own earlier request', async () => {
    await requestDeletion(shop.staff, 'account', DAY_MS);
    await removeMember(shop, shop.staff);
    await advanceTimeAndRunJobs(shop, DELETION_GRACE_PERIOD_MS - DAY_MS);
    await runErasure();
    expect(JSON.stringify(await shop.readStoredData())).not.toContain(PRIVATE_TEXT);
  });
});

describe('a business', () => {
  it('leaves only its tombstone', async () => {
    const members = [shop.owner, shop.manager, shop.staff, shop.secondStaff, shop.thirdStaff];
    const paths = [getBusinessPath(shop.businessId), ...members.map(({ id }) => getUserPath(id))];
    await storeMemberData(shop, shop.staff);
    await eraseAfterGracePeriod(shop.owner, 'business');

    const { documentsByPath } = await shop.readStoredData();
    const storedPaths = Object.keys(documentsByPath).filter(path => documentsByPath[path]);
    const remainingPaths = (await Promise.all(paths.map(listRemainingPaths))).flat();
    expect([...storedPaths, ...remainingPaths, ...(await listAuthUsers(...members))]).toEqual([
      `tombstones/business.${shop.businessId}`,
    ]);
  });

  it('leaves another business untouched', async () => {
    const otherShop = await createTestShop();
    await storeMemberData(otherShop, otherShop.staff);
    await otherShop.expectNoWrites(() => eraseAfterGracePeriod(shop.owner, 'business'));
  });

  it("reports both erasures of an only owner's request to the platform", async () => {
    await eraseAfterGracePeriod(shop.owner, 'account');
    expect(shop.platformGateway.sentEvents.map(({ type }) => type).sort()).toEqual([
      'business.erased',
      'member.erased',
    ]);
  });

  it("refuses the platform's later requests", async () => {
    await eraseAfterGracePeriod(shop.owner, 'business');
    const response = await shop.callPlatform('faqs.replace', { faqs: [] });
    expect(response).toMatchObject({ status: 410, body: { error: { code: 'business_erased' } } });
  });
});
