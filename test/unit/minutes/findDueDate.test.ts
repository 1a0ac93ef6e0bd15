import fc from 'fast-check';
import { addDays } from '../../../contracts/wallClock';
import { findDueDate } from '../../../functions/src/ai/minutes/findDueDate';

const MONDAY = '2027-01-11';

it.each([
  ['order cups today', '2027-01-11'],
  ['order cups tomorrow', '2027-01-12'],
  ['order cups tomorrow morning', '2027-01-12'],
  ['order cups by wednesday', '2027-01-13'],
  ['order cups on friday', '2027-01-15'],
  ['order cups by monday', '2027-01-18'],
  ['order cups next tuesday', '2027-01-19'],
  ['order cups in two weeks', '2027-01-25'],
  ['order cups this week', '2027-01-15'],
  ['order cups by the end of next week', '2027-01-22'],
  ['order cups before the end of the month', '2027-01-31'],
  ['order cups by the twenty second', '2027-01-22'],
  ['order cups by the fifth', '2027-02-05'],
  ['order cups by the first of march', '2027-03-01'],
  ['order cups by march third', '2027-03-03'],
  ['order cups by the second of january', '2028-01-02'],
])('resolves "%s" to %s', (text, date) => {
  expect(findDueDate(text, MONDAY)).toEqual({ date, remainingText: 'order cups' });
});

it.each([
  'put up the february rota',
  'ring the dairy about saturday',
  'check the fridge every monday',
  "clean up after last friday's party",
  'order the sun dried tomatoes now',
  'check the second till',
])('finds no deadline in "%s"', text => {
  expect(findDueDate(text, MONDAY)).toBeUndefined();
});

it('prefers the date after "by" to one that describes the task', () => {
  expect(findDueDate('order cakes for saturday by thursday', MONDAY)).toEqual({
    date: '2027-01-14',
    remainingText: 'order cakes for saturday',
  });
});

it('ends the week on Sunday when it is said on a Saturday', () => {
  expect(findDueDate('order cups this week', '2027-01-16')?.date).toBe('2027-01-17');
});

it('resolves a day and month to their next occurrence, on any day of the year', () => {
  const dayCount = fc.integer({ min: 0, max: 364 });
  fc.assert(
    fc.property(dayCount, dayCount, (meetingIndex, daysAhead) => {
      const meetingDate = addDays('2026-01-01', meetingIndex);
      const date = addDays(meetingDate, daysAhead);
      const options = { timeZone: 'UTC', day: 'numeric', month: 'long' } as const;
      const text = `order cups by ${new Date(date).toLocaleDateString('en-GB', options)}`;
      expect(findDueDate(text.toLowerCase(), meetingDate)).toEqual({
        date,
        remainingText: 'order cups',
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});
