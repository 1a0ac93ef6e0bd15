import { createFormatter } from '../../../src/shared/utils/createFormatter';

const nowMs = Date.parse('2027-01-12T00:30:00Z');
const london = createFormatter(
  { locale: 'en-GB', timeZone: 'Europe/London', currency: 'GBP' },
  () => nowMs,
);
const newYork = createFormatter(
  { locale: 'en-US', timeZone: 'America/New_York', currency: 'USD' },
  () => nowMs,
);

it('counts days in the business time zone', () => {
  const timeMs = Date.parse('2027-01-11T23:00:00Z');
  expect([london.formatDay(timeMs), newYork.formatDay(timeMs)]).toEqual(['Yesterday', 'Today']);
});

it('formats a calendar date without shifting it', () => {
  expect(newYork.formatCalendarDate('2027-01-12', { day: 'numeric', month: 'long' })).toBe(
    'January 12',
  );
});

it.each([
  [128460, 'GBP', '£1,284.60'],
  [-1200, 'GBP', '−£12.00'],
  [500, 'JPY', 'JP¥500'],
  [1234, 'KWD', 'KWD\u00a01.234'],
])('formats %d minor units of %s', (amountMinor, currency, expected) => {
  expect(london.formatMoney(amountMinor, currency)).toBe(expected);
});
