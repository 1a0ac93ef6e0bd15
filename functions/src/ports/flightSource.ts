import type { FlightOption } from '../../../contracts/assistant/models';

export interface FlightQuery {
  /** IATA codes. A city can have several airports. */
  origins: string[];
  destinations: string[];
  /** The departure date at the origin, as YYYY-MM-DD. */
  date: string;
}

export interface FlightSource {
  /** Resolves to one-way options in any order. Rejects on failure, and when `signal` aborts. */
  searchFlights(query: FlightQuery, signal: AbortSignal): Promise<FlightOption[]>;
}
