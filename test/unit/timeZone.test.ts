import fc from 'fast-check';
import { MINUTE_MS } from '../../contracts/durations';
import { getWallClock, listInstants } from '../../functions/src/timeZone';
import { createFormatter } from '../../src/shared/utils/createFormatter';
import { CLOCK_CHANGES } from '../support/timeZones';

it.each([
  ['Asia/Kathmandu', '2026-06-01', '00:00', ['2026-05-31T18:15Z']],
  ['America/St_Johns', '2026-01-15', '09:00', ['2026-01-15T12:30Z']],
  ['Europe/London', '2026-03-29', '00:59', ['2026-03-29T00:59Z']],
  ['Europe/London', '2026-03-29', '01:30', []],
  ['Europe/London', '2026-03-29', '02:00', ['2026-03-29T01:00Z']],
  ['Europe/London', '2026-10-25', '01:30', ['2026-10-25T00:30Z', '2026-10-25T01:30Z']],
  ['America/Santiago', '2026-09-06', '00:00', []],
  ['Australia/Lord_Howe', '2026-10-04', '02:15', []],
  ['Australia/Lord_Howe', '2026-04-05', '01:45', ['2026-04-04T14:45Z', '2026-04-04T15:15Z']],
  ['Pacific/Chatham', '2026-09-27', '03:00', []],
  ['Pacific/Chatham', '2026-04-05', '03:00', ['2026-04-04T13:15Z', '2026-04-04T14:15Z']],
])('in %s, %s %s occurs at %j', (timeZone, date, time, expectedInstants) => {
  expect(listInstants({ date, time }, timeZone)).toEqual(expectedInstants.map(Date.parse));
});

const instantNearChange = fc
  .tuple(fc.constantFrom(...CLOCK_CHANGES), fc.integer({ min: -1800, max: 1800 }))
  .map(([{ timeZone, instant }, offsetMin]) => ({
    timeZone,
    timeMs: Date.parse(instant) + offsetMin * MINUTE_MS,
  }));

it('finds every instant again from its wall clock', () => {
  const property = fc.property(instantNearChange, ({ timeZone, timeMs }) => {
    expect(listInstants(getWallClock(timeMs, timeZone), timeZone)).toContain(timeMs);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

it("agrees with the phone's wall clock", () => {
  const property = fc.property(instantNearChange, ({ timeZone, timeMs }) => {
    const formatter = createFormatter({ timeZone, locale: 'en-US', currency: 'USD' }, Date.now);
    expect(formatter.getWallClock(timeMs)).toEqual(getWallClock(timeMs, timeZone));
  });
  fc.assert(property, { seed: 2, numRuns: 1000 });
});
