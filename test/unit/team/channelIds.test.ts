import fc from 'fast-check';
import {
  canAccessChannel,
  getColleagueId,
  getDirectChannelId,
} from '../../../contracts/team/channelIds';

it('gives both members the same direct channel id', () => {
  expect(getDirectChannelId('priya', 'ben')).toBe(getDirectChannelId('ben', 'priya'));
});

it.each(['shop', 'ben.priya', 'adam.ben'])('gives ben access to %s', channelId => {
  expect(canAccessChannel(channelId, 'ben')).toBe(true);
});

it.each(['ben', 'ben.ben', 'priya.ben', 'ben.jo.priya', 'benjamin.jo', 'ben.', ''])(
  'gives ben no access to "%s"',
  channelId => {
    expect(canAccessChannel(channelId, 'ben')).toBe(false);
  },
);

it('reads any two user ids back from their direct channel id', () => {
  const userId = fc.stringMatching(/^[A-Za-z0-9][\w-]{0,8}$/);
  fc.assert(
    fc.property(userId, userId, (firstId, secondId) => {
      fc.pre(firstId !== secondId);
      expect(getColleagueId(getDirectChannelId(firstId, secondId), firstId)).toBe(secondId);
    }),
    { seed: 1, numRuns: 500 },
  );
});
