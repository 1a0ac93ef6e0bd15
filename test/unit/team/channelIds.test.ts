import { canAccessChannel, getDirectChannelId } from '../../../contracts/team/channelIds';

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
