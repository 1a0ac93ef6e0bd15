import type { FlightRequest } from '../../../../contracts/assistant/models';
import { splitSearchWords } from '../../../../contracts/search';
import { getAirports, getCodes } from './airports';
import { parseChoice, parsePlaces, type PlaceMention } from './parsePlaces';
import { parseTravelDate } from './parseTravelDate';
import { FLIGHT_WORDS, RETRY_WORDS, RETURN_WORDS, type PlaceRole } from './vocabulary';

/** A longer message with nothing recognized in it is a new topic and not a failed answer. */
const MAX_ANSWER_WORD_COUNT = 3;

export interface ParseOptions {
  /** YYYY-MM-DD in the business's time zone. */
  today: string;
  locale: string;
  previousRequest: FlightRequest;
}

export interface ParsedFlightRequest {
  request: FlightRequest;
  /** The first place that the user named and the airport data lacks. */
  unknownPlace?: { role: PlaceRole; text: string };
  hasSecondDate: boolean;
}

type MentionsByRole = Partial<Record<PlaceRole, PlaceMention>>;

function isKnown(mention: PlaceMention | undefined): boolean {
  return mention !== undefined && mention.airports.length > 0;
}

/** A place without "from" or "to" takes the role that is left, or else `defaultRole`. */
function assignRoles(mentions: PlaceMention[], defaultRole: PlaceRole): MentionsByRole {
  const findMention = (role: PlaceRole) => {
    const candidates = mentions.filter(mention => mention.role === role);
    return candidates.find(isKnown) ?? candidates[0];
  };
  const origin = findMention('origin');
  const destination = findMention('destination');
  const [first, second] = mentions.filter(mention => !mention.role && isKnown(mention));
  if (origin || destination) {
    return { origin: origin ?? first, destination: destination ?? first };
  }
  return second ? { origin: first, destination: second } : { [defaultRole]: first };
}

/** Reads `text` as the answer to a question about `role`: a choice, or one short name. */
function parseAnswer(
  text: string,
  mentions: PlaceMention[],
  role: PlaceRole,
  request: FlightRequest,
): MentionsByRole | undefined {
  const choice = parseChoice(getAirports(request[role] ?? []), text);
  if (choice.length > 0) {
    return { [role]: { text, airports: choice } };
  }
  const [mention, otherMention] = mentions;
  const isShort = splitSearchWords(text).length <= MAX_ANSWER_WORD_COUNT;
  return mention && !mention.role && !otherMention && isShort ? { [role]: mention } : undefined;
}

/** Combines `text` with the previous request. Returns undefined if `text` is not about flights. */
export function parseFlightRequest(
  text: string,
  { today, locale, previousRequest }: ParseOptions,
): ParsedFlightRequest | undefined {
  const { awaitedField, ...previous } = previousRequest;
  const { date, hasSecondDate, remainingText } = parseTravelDate(text, today, locale);
  const words = splitSearchWords(remainingText);
  const hasWordOf = (wordSet: ReadonlySet<string>) => words.some(word => wordSet.has(word));
  const mentions = parsePlaces(remainingText);
  const awaitedRole = awaitedField === 'date' ? undefined : awaitedField;
  const answer = awaitedRole && parseAnswer(remainingText, mentions, awaitedRole, previous);
  const places = answer ?? assignRoles(mentions, awaitedRole ?? 'destination');

  const hasPrevious = Boolean(previous.origin ?? previous.destination) || Boolean(awaitedField);
  const isFollowUp =
    hasPrevious && (date !== undefined || hasWordOf(RETRY_WORDS) || hasWordOf(RETURN_WORDS));
  const isFullyUnderstood = mentions.every(mention => isKnown(mention) || mention.role);
  const isAboutFlights =
    hasWordOf(FLIGHT_WORDS) ||
    answer !== undefined ||
    (isKnown(places.origin) && isKnown(places.destination)) ||
    (isFullyUnderstood && (mentions.some(isKnown) || isFollowUp)) ||
    (awaitedField !== undefined && mentions.length > 0 && words.length <= MAX_ANSWER_WORD_COUNT);
  if (!isAboutFlights) {
    return undefined;
  }

  const isNewRequest =
    hasWordOf(FLIGHT_WORDS) && places.destination !== undefined && awaitedRole !== 'destination';
  const isReturn = hasWordOf(RETURN_WORDS) && !awaitedField && !mentions.some(isKnown);
  const reversed = { origin: previous.destination, destination: previous.origin };
  const request: FlightRequest = isNewRequest ? {} : isReturn ? reversed : { ...previous };
  if (date !== undefined) {
    request.date = date ?? undefined;
  }

  let unknownPlace: ParsedFlightRequest['unknownPlace'];
  for (const role of ['destination', 'origin'] as const) {
    const mention = places[role];
    if (mention && isKnown(mention)) {
      request[role] = getCodes(mention.airports);
    } else if (mention) {
      request[role] = undefined;
      unknownPlace ??= { role, text: mention.text };
    }
  }
  return { request, unknownPlace, hasSecondDate };
}
