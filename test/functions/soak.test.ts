import { MINUTE_MS } from '../../contracts/durations';
import { getBusinessPath } from '../../contracts/paths';
import { SHOP_CHANNEL_ID } from '../../contracts/team/channelIds';
import type { NewTeamMessage } from '../../contracts/team/models';
import { getCallSessions } from '../../functions/src/calls/collections';
import { listData } from '../../functions/src/database/documents';
import {
  getAttachmentKey,
  getConversations,
  getMessages,
} from '../../functions/src/inbox/collections';
import { getNotices } from '../../functions/src/notices/collections';
import { getIntakePhotoKey } from '../../functions/src/pocket/collections';
import { getTillApprovals } from '../../functions/src/shop/approvals/approvals';
import { getTeamChannels, getTeamMessages } from '../../functions/src/team/collections';
import { readQuantities } from '../support/backend/pocket';
import { runSoak, type SoakResult } from '../support/soak/runSoak';
import { SALES_DATE } from '../support/soak/scenarios';

const SEED = Number(process.env.SOAK_SEED ?? 1);
const ROUND_COUNT = Number(process.env.SOAK_ROUND_COUNT ?? 2);

jest.mock('firebase-functions/logger');

let results: [SoakResult, SoakResult];

const sumNumbers = (numbers: number[]) => numbers.reduce((sum, number) => sum + number, 0);
const listIds = (items: Iterable<{ id: string }>) => Array.from(items, ({ id }) => id);

beforeAll(
  async () => {
    results = await Promise.all([runSoak(SEED, ROUND_COUNT), runSoak(SEED + 1, ROUND_COUNT)]);
  },
  (2 + ROUND_COUNT) * MINUTE_MS,
);

describe.each([0, 1] as const)('business %d after a soak under faults', index => {
  const listQueuedMessages = () => results[index].rounds.flatMap(round => round.messages);

  async function listStoredMessages() {
    return listData(
      await getTeamMessages(results[index].shop.context, SHOP_CHANNEL_ID).orderBy('sentAt').get(),
    );
  }

  it('stores each queued team message once', async () => {
    expect(listIds(await listStoredMessages()).sort()).toEqual(
      listIds(listQueuedMessages()).sort(),
    );
  });

  it("keeps the order of each author's texts", async () => {
    const groupTexts = (messages: NewTeamMessage[]) =>
      results[index].members.map(({ id }) =>
        listIds(messages.filter(({ authorId, kind }) => authorId === id && kind === 'text')),
      );
    expect(groupTexts(await listStoredMessages())).toEqual(groupTexts(listQueuedMessages()));
  });

  it('stores the media of each file message, customer message and intake', async () => {
    const { rounds, shop } = results[index];
    const expectedKeys = [
      ...listQueuedMessages().flatMap(message => (message.kind === 'text' ? [] : message.mediaKey)),
      ...rounds.flatMap(({ id, conversation }) => [
        getAttachmentKey(shop.context, conversation.conversationId, 'question'),
        getIntakePhotoKey(shop.context, id, 'page'),
      ]),
    ];
    expect((await shop.mediaStore.listKeys(getBusinessPath(shop.businessId))).sort()).toEqual(
      expectedKeys.sort(),
    );
  });

  it('summarizes the chat with its newest message', async () => {
    const channel = (
      await getTeamChannels(results[index].shop.context).doc(SHOP_CHANNEL_ID).get()
    ).data();
    expect(channel?.recentMessages[0]?.id).toBe((await listStoredMessages()).at(-1)?.id);
  });

  it("notifies a member once of each colleague's message", async () => {
    const { shop } = results[index];
    const notifications = (await shop.listNotifications(shop.owner)).filter(
      ({ kind }) => kind === 'team_message',
    );
    expect(notifications).toHaveLength(
      listQueuedMessages().filter(({ authorId }) => authorId !== shop.owner.id).length,
    );
  });

  it('gives each take-over one winner, who is the assignee', async () => {
    const { rounds, shop } = results[index];
    for (const { conversationId, winners } of rounds.map(round => round.conversation)) {
      const conversation = await getConversations(shop.context).doc(conversationId).get();
      expect(listIds(winners)).toEqual([conversation.data()?.assigneeId]);
    }
  });

  it("stores each customer's message and its staff reply once", async () => {
    const { rounds, shop } = results[index];
    for (const { conversationId } of rounds.map(round => round.conversation)) {
      const messages = await getMessages(shop.context, conversationId).orderBy('sentAt').get();
      const senders = listData(messages).map(({ sender }) => sender);
      expect(senders.filter(sender => sender === 'customer' || sender === 'staff')).toEqual([
        'customer',
        'staff',
      ]);
    }
  });

  it('delivers each staff reply once', () => {
    const replies = results[index]
      .listEvents('message.created')
      .filter(data => 'sender' in data && data.sender === 'staff');
    expect(replies).toHaveLength(ROUND_COUNT);
  });

  it('gives each call one answerer', async () => {
    const { rounds, shop } = results[index];
    for (const { callId, winners } of rounds.map(round => round.call)) {
      expect(listIds(winners)).toEqual([
        (await getCallSessions(shop.context).doc(callId).get()).data()?.answeredBy,
      ]);
    }
  });

  it('completes each notice with one acknowledgement per member of staff', async () => {
    const { shop, staff } = results[index];
    const notices = listData(await getNotices(shop.context).get());
    expect(notices.map(({ state, ackUserIds }) => [state, ackUserIds.sort()])).toEqual(
      Array(ROUND_COUNT).fill(['completed', listIds(staff).sort()]),
    );
  });

  it('gives each till approval one decider', async () => {
    const { rounds, shop } = results[index];
    for (const { approvalId, winners } of rounds.map(round => round.approval)) {
      const decidedBy = (await getTillApprovals(shop.context).doc(approvalId).get()).data()
        ?.decidedBy;
      expect(listIds(winners)).toEqual([decidedBy]);
    }
  });

  it('tells the till each outcome once', () => {
    expect(results[index].listEvents('till_approval.resolved')).toHaveLength(ROUND_COUNT);
  });

  it('tells the platform of each intake once', () => {
    expect(results[index].listEvents('stock_intake.posted')).toHaveLength(ROUND_COUNT);
  });

  it('has stock equal to deliveries minus sales', async () => {
    const { rounds, shop } = results[index];
    expect(await readQuantities(shop)).toEqual({
      'Oat milk': sumNumbers(rounds.map(round => round.stockChangeMilli)),
    });
  });

  it('has takings equal to the sum of its receipts', async () => {
    const { rounds, shop } = results[index];
    const totals = rounds.flatMap(round => round.receiptTotals);
    const takings = await shop.callAction(shop.owner, 'getTakings', { date: SALES_DATE });
    expect(takings).toMatchObject({ totalMinor: sumNumbers(totals), receiptCount: totals.length });
  });

  it('leaves no job unfinished', async () => {
    expect(await results[index].shop.listJobs()).toEqual([]);
  });

  it('has no id of the other business in its data, events or pushes', async () => {
    const { shop } = results[index];
    const other = results[index === 0 ? 1 : 0];
    const content = JSON.stringify([
      await shop.readStoredData(),
      shop.platformGateway.sentEvents,
      shop.pushGateway.sentPushes,
    ]);
    expect(
      [other.shop.businessId, ...listIds(other.members)].filter(id => content.includes(id)),
    ).toEqual([]);
  });
});
