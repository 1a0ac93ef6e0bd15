import type { FlightOption } from '../../../contracts/assistant/models';
import { MINUTE_MS } from '../../../contracts/durations';
import {
  formatDayOffset,
  formatFlightDuration,
  listDistinctions,
} from '../../../src/view/screens/assistant/flightLabels';

function createFlight(durationMin: number, priceMinor = 100, currency = 'GBP'): FlightOption {
  const times = { departAtMs: 0, arriveAtMs: durationMin * MINUTE_MS };
  return { origin: 'MAN', destination: 'LIS', stopCount: 0, priceMinor, currency, ...times };
}

function listAllDistinctions(flights: FlightOption[]) {
  return flights.map(flight => listDistinctions(flight, flights));
}

it.each([
  [50, '50 min'],
  [125, '2 h 05'],
])('formats %d minutes as "%s"', (durationMin, expected) => {
  expect(formatFlightDuration(createFlight(durationMin))).toBe(expected);
});

it('marks an arrival on the previous local day', () => {
  expect(formatDayOffset(-1)).toBe('−1 day');
});

it('marks the fastest flight', () => {
  expect(listAllDistinctions([createFlight(60), createFlight(90)])).toEqual([['Fastest'], []]);
});

it('marks the cheapest flight', () => {
  expect(listAllDistinctions([createFlight(60, 200), createFlight(60, 100)])).toEqual([
    [],
    ['Cheapest'],
  ]);
});

it('does not mark the only flight', () => {
  expect(listAllDistinctions([createFlight(60)])).toEqual([[]]);
});

it('does not compare prices in different currencies', () => {
  expect(listAllDistinctions([createFlight(60, 200), createFlight(60, 100, 'EUR')])).toEqual([
    [],
    [],
  ]);
});
