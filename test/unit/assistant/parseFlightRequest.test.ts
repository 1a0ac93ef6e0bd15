import fc from 'fast-check';
import { addDays } from '../../../contracts/wallClock';
import { AIRPORTS, getAirports } from '../../../functions/src/assistant/flights/airports';
import { completeFlightRequest } from '../../../functions/src/assistant/flights/completeFlightRequest';
import { parseFlightRequest } from '../../../functions/src/assistant/flights/parseFlightRequest';

fc.configureGlobal({ seed: 20270112, numRuns: 500 });

const CALENDAR = { today: '2027-01-12', timeZone: 'Europe/London', locale: 'en-GB' };

const anyAirport = fc.constantFrom(...AIRPORTS);
const largeAirport = fc.constantFrom(...AIRPORTS.filter(airport => airport.isLarge));
const phrasing = fc.constantFrom<(origin: string, destination: string, day: string) => string>(
  (origin, destination, day) => `Flights from ${origin} to ${destination} on ${day}`,
  (origin, destination, day) => `I want to fly to ${destination} from ${origin} on ${day}, please`,
  (origin, destination, day) => `${origin} to ${destination} on ${day}`,
  (origin, destination, day) => `on ${day}, any flights from ${origin} to ${destination}?`,
);
const typingStyle = fc.constantFrom<(text: string) => string>(
  text => text,
  text => text.toLowerCase(),
  text => text.toUpperCase(),
  text => text.normalize('NFD').replace(/\p{M}/gu, ''),
  text => `  ${text.replace(/ /g, '  ')} `,
);

function parseRequest(text: string, today = CALENDAR.today) {
  return parseFlightRequest(text, { ...CALENDAR, today, previousRequest: {} });
}

it('reads any two airport codes in any phrasing', () => {
  fc.assert(
    fc.property(anyAirport, anyAirport, phrasing, (origin, destination, createText) => {
      expect(parseRequest(createText(origin.iata, destination.iata, '3 March'))?.request).toEqual({
        origin: [origin.iata],
        destination: [destination.iata],
        date: '2027-03-03',
      });
    }),
  );
});

it("finds a large airport by its city's name, whatever the case, accents and spacing", () => {
  fc.assert(
    fc.property(largeAirport, largeAirport, phrasing, typingStyle, (from, to, createText, type) => {
      expect(parseRequest(type(createText(from.city, to.city, '3 March')))?.request).toEqual({
        origin: expect.arrayContaining([from.iata]),
        destination: expect.arrayContaining([to.iata]),
        date: '2027-03-03',
      });
    }),
  );
});

it('reads a day and month as their next occurrence, on any day of the year', () => {
  const dayCount = fc.integer({ min: 0, max: 364 });
  fc.assert(
    fc.property(dayCount, dayCount, phrasing, (todayIndex, daysAhead, createText) => {
      const today = addDays('2026-01-01', todayIndex);
      const date = addDays(today, daysAhead);
      const options = { timeZone: 'UTC', day: 'numeric', month: 'long' } as const;
      const day = new Date(date).toLocaleDateString('en-GB', options);
      expect(parseRequest(createText('Leeds', 'Rome', day), today)?.request.date).toBe(date);
    }),
  );
});

it('resolves every ambiguous city name with each choice that it offers', () => {
  const unresolvedChoices = [...new Set(AIRPORTS.map(airport => airport.city))].flatMap(city => {
    const parsed = parseRequest(`Fly from LBA to ${city} on 3 March`);
    const completion = parsed && completeFlightRequest(parsed, CALENDAR);
    if (!completion || !('question' in completion)) {
      return [];
    }
    const { suggestions = [], request: previousRequest } = completion.question;
    return suggestions.filter(choice => {
      const answer = parseFlightRequest(choice, { ...CALENDAR, previousRequest });
      return !answer || !('journey' in completeFlightRequest(answer, CALENDAR));
    });
  });
  expect(unresolvedChoices).toEqual([]);
});

describe('arbitrary text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.nat(10_000).map(String),
    anyAirport.map(airport => airport.city),
    fc.constantFrom('fly', 'from', 'to', 'back', 'next', 'Friday', 'March', '31st', 'in', 'years'),
  );
  const anyRequest = fc
    .array(fragment, { maxLength: 12 })
    .map(fragments => parseRequest(fragments.join(' '))?.request ?? {});

  it('yields only known airports', () => {
    fc.assert(
      fc.property(anyRequest, ({ origin = [], destination = [] }) => {
        const codes = [...origin, ...destination];
        expect(getAirports(codes)).toHaveLength(codes.length);
      }),
    );
  });

  it('yields only valid dates', () => {
    fc.assert(
      fc.property(anyRequest, ({ date = CALENDAR.today }) => {
        expect(Date.parse(date)).not.toBeNaN();
      }),
    );
  });
});
