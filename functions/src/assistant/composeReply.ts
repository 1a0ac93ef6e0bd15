import * as logger from 'firebase-functions/logger';
import type { Business } from '../../../contracts/account/models';
import {
  SUGGESTED_PROMPTS,
  type AssistantReply,
  type FlightRequest,
} from '../../../contracts/assistant/models';
import type { FlightSource } from '../ports/flightSource';
import { getWallClock } from '../timeZone';
import { getCodes } from './flights/airports';
import {
  completeFlightRequest,
  type BusinessCalendar,
  type Journey,
} from './flights/completeFlightRequest';
import { findFlightCards } from './flights/findFlightCards';
import { formatTravelDate } from './flights/formatTravelDate';
import { parseFlightRequest } from './flights/parseFlightRequest';

const TASKS_HELP = 'Anything that your computer asks to do waits for you under Task approvals.';
const FLIGHTS_HELP = 'I can look up flights: tell me where from, where to and which day.';
const NOT_SET_UP = "Flight search isn't set up for your business yet.";

export interface ReplyOptions extends Pick<Business, 'timeZone' | 'locale'> {
  flightSource: FlightSource | null;
  nowMs: number;
  previousRequest: FlightRequest;
}

async function searchJourney(
  flightSource: FlightSource,
  journey: Journey,
  calendar: BusinessCalendar,
  nowMs: number,
): Promise<AssistantReply> {
  const { origin, destination, date } = journey;
  const request = {
    origin: getCodes(origin.airports),
    destination: getCodes(destination.airports),
    date,
  };
  const route = `from ${origin.name} to ${destination.name} on ${formatTravelDate(date, calendar)}`;
  try {
    const flights = await findFlightCards(flightSource, journey, nowMs);
    if (flights.length === 0) {
      const text = `I found nothing ${route}. Try another day or airport.`;
      return { text, searchResult: 'empty', request };
    }
    const text = `${flights.length} ${flights.length === 1 ? 'option' : 'options'} ${route}.`;
    return { text, searchResult: 'found', flights, request };
  } catch (error) {
    logger.error('Flight search failed', error);
    const text = `I couldn't get flights ${route} just now.`;
    return { text, searchResult: 'failed', suggestions: ['Retry'], request };
  }
}

/** Answers one message of the user. Every fare in the reply comes from `flightSource`. */
export async function composeReply(
  text: string,
  { flightSource, nowMs, previousRequest, timeZone, locale }: ReplyOptions,
): Promise<AssistantReply> {
  if (!flightSource) {
    return { text: `${NOT_SET_UP} ${TASKS_HELP}`, request: {} };
  }
  const calendar = { today: getWallClock(nowMs, timeZone).date, timeZone, locale };
  const parsed = parseFlightRequest(text, { ...calendar, previousRequest });
  if (!parsed) {
    const help = `${FLIGHTS_HELP} ${TASKS_HELP}`;
    return { text: help, suggestions: SUGGESTED_PROMPTS, request: previousRequest };
  }
  const completion = completeFlightRequest(parsed, calendar);
  if ('question' in completion) {
    return completion.question;
  }
  const reply = await searchJourney(flightSource, completion.journey, calendar, nowMs);
  return parsed.hasSecondDate && reply.searchResult === 'found'
    ? { ...reply, text: `${reply.text} These are one way: say “back on” and a day for the return.` }
    : reply;
}
