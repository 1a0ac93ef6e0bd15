import { HOUR_MS } from '../../../contracts/durations';
import { getReplyWindowRemainingMs } from '../../../contracts/inbox/replyWindow';

it.each([
  [0, 24],
  [23, 1],
  [24, 0],
  [30, 0],
])("%i h after the customer's message leaves %i h", (elapsedHours, remainingHours) => {
  expect(getReplyWindowRemainingMs('messaging', 0, elapsedHours * HOUR_MS)).toBe(
    remainingHours * HOUR_MS,
  );
});

it('is closed until the customer has written', () => {
  expect(getReplyWindowRemainingMs('messaging', null, 0)).toBe(0);
});

it('is unlimited on the web channel', () => {
  expect(getReplyWindowRemainingMs('web', null, 0)).toBe(Infinity);
});
