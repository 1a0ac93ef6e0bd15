import fc from 'fast-check';
import { Timestamp } from 'firebase-admin/firestore';
import { MAX_RECENT_MESSAGE_COUNT } from '../../../contracts/team/models';
import { createSummary } from '../../../functions/src/team/channelSummary';
import type { StoredTeamMessage } from '../../../functions/src/team/collections';

/** Every two consecutive messages have the same time. */
const messages = Array.from(
  { length: MAX_RECENT_MESSAGE_COUNT + 20 },
  (_, index): StoredTeamMessage => ({
    id: `message-${index}`,
    channelId: 'shop',
    authorId: 'ben',
    kind: 'text',
    text: `Text ${index}`,
    sentAt: Timestamp.fromMillis(Math.floor(index / 2)),
  }),
);

it('gives the same summary for any order of messages', () => {
  const expectedSummary = createSummary(messages);
  fc.assert(
    fc.property(fc.shuffledSubarray(messages, { minLength: messages.length }), shuffled => {
      expect(createSummary(shuffled)).toEqual(expectedSummary);
    }),
    { seed: 1, numRuns: 20 },
  );
});

it('keeps at most MAX_RECENT_MESSAGE_COUNT messages', () => {
  expect(createSummary(messages)?.recentMessages).toHaveLength(MAX_RECENT_MESSAGE_COUNT);
});
