import type { FlightCard, FlightOption } from '../../../../contracts/assistant/models';
import { DAY_MS, SECOND_MS } from '../../../../contracts/durations';
import type { FlightSource } from '../../ports/flightSource';
import { getWallClock } from '../../timeZone';
import { getAirports, getCodes } from './airports';
import type { Journey } from './completeFlightRequest';

const SEARCH_TIMEOUT_MS = 20 * SECOND_MS;
const MAX_CARD_COUNT = 5;

function getTimeZone(code: string): string {
  const [airport] = getAirports([code]);
  if (!airport) {
    throw new RangeError(`The flight source returned the unknown airport code "${code}"`);
  }
  return airport.timezone;
}

function createCard(flight: FlightOption): FlightCard {
  const originTimeZone = getTimeZone(flight.origin);
  const destinationTimeZone = getTimeZone(flight.destination);
  const departureDate = getWallClock(flight.departAtMs, originTimeZone).date;
  const arrivalDate = getWallClock(flight.arriveAtMs, destinationTimeZone).date;
  const arrivalDayOffset = (Date.parse(arrivalDate) - Date.parse(departureDate)) / DAY_MS;
  return { ...flight, originTimeZone, destinationTimeZone, arrivalDayOffset };
}

/** Resolves to the cheapest flights that depart after `nowMs`, in order of departure. */
export async function findFlightCards(
  flightSource: FlightSource,
  { origin, destination, date }: Journey,
  nowMs: number,
): Promise<FlightCard[]> {
  const flights = await flightSource.searchFlights(
    { origins: getCodes(origin.airports), destinations: getCodes(destination.airports), date },
    AbortSignal.timeout(SEARCH_TIMEOUT_MS),
  );
  return flights
    .filter(flight => flight.departAtMs > nowMs)
    .sort((a, b) => a.priceMinor - b.priceMinor)
    .slice(0, MAX_CARD_COUNT)
    .sort((a, b) => a.departAtMs - b.departAtMs)
    .map(createCard);
}
