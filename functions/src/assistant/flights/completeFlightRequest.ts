import type { AssistantReply, FlightRequest } from '../../../../contracts/assistant/models';
import { addDays } from '../../../../contracts/wallClock';
import { getAirports } from './airports';
import { formatCityChoice, selectLikelyCities, type City } from './cities';
import { formatTravelDate } from './formatTravelDate';
import type { ParsedFlightRequest } from './parseFlightRequest';
import type { PlaceRole } from './vocabulary';

const MAX_DAYS_AHEAD = 366;
const DATE_SUGGESTIONS = ['Tomorrow', 'This weekend', 'Next Friday'];
const PLACE_QUESTIONS: Record<PlaceRole, string> = {
  origin: 'Where are you flying from?',
  destination: 'Where would you like to fly to?',
};

export interface Journey {
  origin: City;
  destination: City;
  date: string;
}

export interface BusinessCalendar {
  /** YYYY-MM-DD in `timeZone`. */
  today: string;
  timeZone: string;
  locale: string;
}

/** Returns the journey if the request is complete and valid, or else the next question to ask. */
export function completeFlightRequest(
  { request, unknownPlace }: ParsedFlightRequest,
  calendar: BusinessCalendar,
): { journey: Journey } | { question: AssistantReply } {
  function askForField(
    awaitedField: FlightRequest['awaitedField'],
    text: string,
    suggestions?: string[],
  ) {
    return { question: { text, suggestions, request: { ...request, awaitedField } } };
  }

  function askForPlace(role: PlaceRole, cities: City[]) {
    const choices = cities.map(city => formatCityChoice(city, cities));
    return cities.length === 0
      ? askForField(role, PLACE_QUESTIONS[role])
      : askForField(
          role,
          `Which of these are you flying ${role === 'origin' ? 'from' : 'to'}?`,
          choices,
        );
  }

  if (unknownPlace) {
    return askForField(
      unknownPlace.role,
      `I couldn't find an airport for “${unknownPlace.text}”. Try a city, or a code such as LHR.`,
    );
  }
  const listCities = (role: PlaceRole) =>
    selectLikelyCities(getAirports(request[role] ?? []), calendar.timeZone);
  const [destination, ...otherDestinations] = listCities('destination');
  if (!destination || otherDestinations.length > 0) {
    return askForPlace('destination', listCities('destination'));
  }
  const [origin, ...otherOrigins] = listCities('origin');
  if (!origin || otherOrigins.length > 0) {
    return askForPlace('origin', listCities('origin'));
  }
  if (origin.airports.some(airport => destination.airports.includes(airport))) {
    return askForField(
      'destination',
      `You'd be leaving from ${origin.name}. ${PLACE_QUESTIONS.destination}`,
    );
  }

  const { date } = request;
  if (!date) {
    return askForField('date', 'Which day would you like to fly?', DATE_SUGGESTIONS);
  }
  if (date < calendar.today) {
    const text = `${formatTravelDate(date, calendar)} has passed. Which day would you like to fly?`;
    return askForField('date', text, DATE_SUGGESTIONS);
  }
  if (date > addDays(calendar.today, MAX_DAYS_AHEAD)) {
    return askForField(
      'date',
      'I can look up to a year ahead. Which day should I try?',
      DATE_SUGGESTIONS,
    );
  }
  return { journey: { origin, destination, date } };
}
