import { SHOP_CHANNEL_ID } from '../../../contracts/team/channelIds';
import { getMessages } from '../../../functions/src/inbox/collections';
import { recordTeamMessage } from '../../../functions/src/team/recordTeamMessage';
import { createRandom } from './random';
import {
  acknowledgeNotice,
  answerCall,
  changeStock,
  createReceipts,
  decideApproval,
  sendTeamMessages,
  takeOverConversation,
} from './scenarios';
import { createSoakShop, type SoakShop } from './soakShop';

async function runRound(soak: SoakShop, id: string) {
  const [messages, conversation, call, notice, approval, stockChangeMilli, receiptTotals] =
    await Promise.all([
      sendTeamMessages(soak),
      takeOverConversation(soak, id),
      answerCall(soak, id),
      acknowledgeNotice(soak, id),
      decideApproval(soak, id),
      changeStock(soak, id),
      createReceipts(soak, id),
      soak.runSomeJobs(),
      soak.network.deliverDelayedRequests(),
    ]);
  await Promise.all(soak.phones.map(phone => phone.waitUntilSent()));

  // The message triggers run concurrently, in random order and some twice.
  const repeatedMessages = messages.filter(() => soak.random.hasChance(25));
  await Promise.all(
    soak.random
      .shuffle([...messages, ...repeatedMessages])
      .map(message => recordTeamMessage(soak.shop.context, SHOP_CHANNEL_ID, message.id)),
  );
  return { id, messages, conversation, call, notice, approval, stockChangeMilli, receiptTotals };
}

type Round = Awaited<ReturnType<typeof runRound>>;

/** The assignee taps Retry on a reply that shows as not delivered. */
async function retryFailedReplies({ shop }: SoakShop, rounds: Round[]) {
  for (const { conversationId, winners } of rounds.map(round => round.conversation)) {
    const reply = (await getMessages(shop.context, conversationId).doc('reply').get()).data();
    const [assignee] = winners;
    if (reply?.deliveryState === 'failed' && assignee) {
      await shop.callAction(assignee, 'retryReplyDelivery', {
        conversationId,
        messageId: 'reply',
      });
    }
  }
}

export type SoakResult = Awaited<ReturnType<typeof runSoak>>;

/** Runs `roundCount` rounds of every scenario in one business, then ends the faults. */
export async function runSoak(seed: number, roundCount: number) {
  const soak = await createSoakShop(createRandom(seed));
  const rounds: Round[] = [];
  try {
    for (let index = 0; index < roundCount; index++) {
      rounds.push(await runRound(soak, `round-${index}`));
    }
    await soak.network.deliverDelayedRequests();
    await retryFailedReplies(soak, rounds);
    await soak.finishJobs();
  } finally {
    await Promise.all(soak.phones.map(phone => phone.close()));
  }
  return { ...soak, rounds };
}
