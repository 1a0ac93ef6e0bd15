import fc from 'fast-check';
import { MINUTE_MS } from '../../../contracts/durations';
import { findClash } from '../../../functions/src/shop/bookings/findClash';

function createInterval(startMin: number, endMin: number) {
  return { startAt: startMin * MINUTE_MS, durationMin: endMin - startMin };
}

it('allows a booking to start when another ends', () => {
  const others = [createInterval(0, 60), createInterval(120, 180)];
  expect(findClash(createInterval(60, 120), others, 1)).toEqual([]);
});

it('does not add up bookings that are never simultaneous', () => {
  const others = [createInterval(0, 60), createInterval(60, 120)];
  expect(findClash(createInterval(0, 120), others, 2)).toEqual([]);
});

it('returns only the bookings of the first full moment', () => {
  const simultaneous = [createInterval(30, 90), createInterval(60, 120)];
  const others = [createInterval(0, 20), ...simultaneous];
  expect(findClash(createInterval(0, 120), others, 2)).toEqual(simultaneous);
});

it('agrees with a count of every minute', () => {
  const range = fc
    .tuple(fc.nat(100), fc.integer({ min: 1, max: 50 }))
    .map(([startMin, durationMin]) => ({ startMin, endMin: startMin + durationMin }));
  const property = fc.property(
    range,
    fc.array(range),
    fc.integer({ min: 1, max: 4 }),
    (candidate, others, capacity) => {
      const toInterval = ({ startMin, endMin }: typeof candidate) =>
        createInterval(startMin, endMin);
      const minutes = Array.from(
        { length: candidate.endMin - candidate.startMin },
        (_, index) => candidate.startMin + index,
      );
      const isFull = minutes.some(
        minute =>
          others.filter(other => other.startMin <= minute && minute < other.endMin).length >=
          capacity,
      );
      expect(findClash(toInterval(candidate), others.map(toInterval), capacity).length > 0).toBe(
        isFull,
      );
    },
  );
  fc.assert(property, { seed: 3, numRuns: 500 });
});
