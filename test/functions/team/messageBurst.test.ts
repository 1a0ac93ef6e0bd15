import { MINUTE_MS, SECOND_MS } from '../../../contracts/durations';
import { SHOP_CHANNEL_ID } from '../../../contracts/team/channelIds';
import { MAX_RECENT_MESSAGE_COUNT, type TeamChannel } from '../../../contracts/team/models';
import { requireData } from '../../../functions/src/database/documents';
import { getTeamChannels } from '../../../functions/src/team/collections';
import { recordTeamMessage } from '../../../functions/src/team/recordTeamMessage';
import { countUnreadMessages } from '../../../src/view/screens/team/chatList';
import { START_TIME_MS } from '../../support/backend/fakes';
import { createText, type MessageIds } from '../../support/backend/team';
import { createTestShop, type TestShop } from '../../support/backend/testShop';
import { createRandom } from '../../support/soak/random';

const MESSAGE_COUNT = 200;

let shop: TestShop;
let messages: MessageIds[];
let channel: TeamChannel;

// Two members alternate, one second apart. All triggers start at once, and some run twice.
beforeAll(async () => {
  shop = await createTestShop();
  messages = await Promise.all(
    Array.from({ length: MESSAGE_COUNT }, (_, index) =>
      createText(shop, index % 2 ? shop.staff : shop.manager, SHOP_CHANNEL_ID, `Text ${index + 1}`),
    ),
  );
  const random = createRandom(1);
  const repeatedMessages = messages.filter(() => random.hasChance(10));
  await Promise.all(
    random
      .shuffle([...messages, ...repeatedMessages])
      .map(({ messageId }) => recordTeamMessage(shop.context, SHOP_CHANNEL_ID, messageId)),
  );

  const stored = requireData(await getTeamChannels(shop.context).doc(SHOP_CHANNEL_ID).get());
  channel = {
    ...stored,
    recentMessages: stored.recentMessages.map(header => ({
      ...header,
      sentAt: header.sentAt.toMillis(),
    })),
  };
}, 3 * MINUTE_MS);

it('previews the newest message', () => {
  expect(channel.lastMessagePreview).toBe(`Text ${MESSAGE_COUNT}`);
});

it('lists each of the newest messages once, newest first', () => {
  const newestMessages = messages.slice(-MAX_RECENT_MESSAGE_COUNT).reverse();

  expect(channel.recentMessages.map(({ id }) => id)).toEqual(
    newestMessages.map(({ messageId }) => messageId),
  );
});

it('gives a member who has read nothing the highest unread count', () => {
  expect(countUnreadMessages(channel, shop.owner.id, {})).toBe(MAX_RECENT_MESSAGE_COUNT);
});

it("counts only the colleague's messages after an author's read marker", () => {
  const readMarkers = { [SHOP_CHANNEL_ID]: START_TIME_MS + (MESSAGE_COUNT - 30) * SECOND_MS };

  expect(countUnreadMessages(channel, shop.staff.id, readMarkers)).toBe(15);
});

it('enqueues a notification of every message', async () => {
  const payloads = (await shop.listJobs()).map(job => JSON.stringify(job.payload));

  expect(new Set(payloads).size).toBe(MESSAGE_COUNT);
});
