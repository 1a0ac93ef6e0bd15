import {
  compareTakings,
  listChartHours,
} from '../../../src/view/screens/shop/takings/takingsFigures';

it.each([
  [11200, 10000, '12% up on last week'],
  [7500, 10000, '25% down on last week'],
  [10010, 10000, 'Level with last week'],
  [5000, 0, undefined],
  [5000, -100, undefined],
])('compares %i with %i as %s', (totalMinor, previousMinor, expectedText) => {
  expect(compareTakings(totalMinor, previousMinor, 'last week')?.text).toBe(expectedText);
});

it('extends the chart to an hour that has only a refund', () => {
  const totalsByHour = Array.from({ length: 24 }, (_, hour) => (hour === 20 ? -500 : 0));
  expect(listChartHours(totalsByHour)).toEqual([8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20]);
});
