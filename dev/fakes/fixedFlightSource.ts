import { MINUTE_MS } from '../../contracts/durations';
import type { FlightSource } from '../../functions/src/ports/flightSource';

/** A search for flights to Reykjavik fails, to show that state. */
const FAILING_DESTINATION = 'KEF';

/** Invented flights that depart every day. Each departure is on the same date at its origin. */
const RECORDS = [
  ['MAN', 'LIS', '06:45', 175, 0, 11800],
  ['MAN', 'LIS', '11:10', 325, 1, 8600],
  ['LIS', 'MAN', '10:25', 170, 0, 10400],
  ['LHR', 'JFK', '08:20', 485, 0, 48900],
  ['LHR', 'JFK', '13:05', 700, 1, 36250],
  ['LGW', 'JFK', '16:40', 480, 0, 41200],
  ['JFK', 'LHR', '23:30', 420, 0, 45500],
  ['LBA', 'FCO', '07:15', 170, 0, 9400],
  ['LBA', 'CIA', '14:30', 340, 1, 7150],
  ['LHR', 'SYD', '20:50', 1690, 2, 1248600],
] satisfies [
  origin: string,
  destination: string,
  departureUtc: string,
  durationMin: number,
  stopCount: number,
  priceMinor: number,
][];

export const fixedFlightSource: FlightSource = {
  async searchFlights({ origins, destinations, date }) {
    if (destinations.includes(FAILING_DESTINATION)) {
      throw new Error(`The fake flight source fails for destination "${FAILING_DESTINATION}"`);
    }
    return RECORDS.filter(
      ([origin, destination]) => origins.includes(origin) && destinations.includes(destination),
    ).map(([origin, destination, departureUtc, durationMin, stopCount, priceMinor]) => {
      const departAtMs = Date.parse(`${date}T${departureUtc}:00Z`);
      const arriveAtMs = departAtMs + durationMin * MINUTE_MS;
      return {
        origin,
        destination,
        departAtMs,
        arriveAtMs,
        stopCount,
        priceMinor,
        currency: 'GBP',
      };
    });
  },
};
