import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../contracts/durations';
import { limitBacklog } from '../../../src/shared/redux/notifications/limitBacklog';

const NOW_MS = Date.parse('2027-01-12T09:00:00Z');

function getKeptAges(agesMs: number[]): number[] {
  const notifications = agesMs.map(ageMs => ({ createdAt: NOW_MS - ageMs }));
  return limitBacklog(notifications, NOW_MS).map(({ createdAt }) => NOW_MS - createdAt);
}

it('keeps every notification of a live burst', () => {
  const agesMs = [1, 2, 3, 4, 5, 6].map(seconds => seconds * SECOND_MS);
  expect(getKeptAges(agesMs)).toEqual(agesMs);
});

it('keeps the three newest notifications of a backlog', () => {
  const agesMs = [2, 3, 4, 5, 6].map(minutes => minutes * MINUTE_MS);
  expect(getKeptAges(agesMs)).toEqual(agesMs.slice(0, 3));
});

it('drops a notification that is older than an hour', () => {
  expect(getKeptAges([HOUR_MS + 1])).toEqual([]);
});
