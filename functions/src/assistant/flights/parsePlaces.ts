import { splitSearchWords } from '../../../../contracts/search';
import type { Airport } from './airports';
import { filterByQualifier, findAirportsByCode, findAirportsByName } from './placeNames';
import {
  FILLER_WORDS,
  FLIGHT_WORDS,
  RETRY_WORDS,
  RETURN_WORDS,
  ROLES_BY_MARKER,
  type PlaceRole,
} from './vocabulary';

const MAX_NAME_WORD_COUNT = 6;

export interface PlaceMention {
  /** Undefined if no word such as "from" precedes the place. */
  role?: PlaceRole;
  /** As typed. */
  text: string;
  /** Empty if the text names no known place. */
  airports: Airport[];
}

interface Token {
  text: string;
  /** Lowercase and without accents. Empty for a separator. */
  word: string;
  /** Three capitals in a text that is not all capitals. */
  isTypedAsCode: boolean;
}

interface Match {
  airports: Airport[];
  /** The number of tokens consumed. */
  length: number;
}

function splitTokens(text: string): Token[] {
  const normalizedText = text
    .replace(/→|->|\s[-–]\s|(?<=\b[A-Z]{3})[-–](?=[A-Z]{3}\b)/g, ' to ')
    .replace(/\bout of\b/gi, 'from');
  const hasLowercase = normalizedText !== normalizedText.toUpperCase();
  return (normalizedText.match(/[\p{L}\p{M}\p{N}'’]+|;/gu) ?? []).map(part => ({
    text: part,
    word: splitSearchWords(part).join(' '),
    isTypedAsCode: hasLowercase && /^[A-Z]{3}$/.test(part),
  }));
}

function isKeyword({ word }: Token): boolean {
  const keywordSets = [ROLES_BY_MARKER, FLIGHT_WORDS, RETURN_WORDS, RETRY_WORDS];
  return word === '' || keywordSets.some(keywords => keywords.has(word));
}

function isVocabulary(token: Token): boolean {
  return isKeyword(token) || FILLER_WORDS.has(token.word);
}

/** Returns the longest name or the code at the start of `tokens`. */
function matchName(tokens: Token[]): Match {
  const words = tokens.slice(0, MAX_NAME_WORD_COUNT).map(token => token.word);
  for (let length = words.length; length > 1; length--) {
    const airports = findAirportsByName(words.slice(0, length));
    if (airports.length > 0) {
      return { airports, length };
    }
  }
  const [token] = tokens;
  if (!token || (isVocabulary(token) && !token.isTypedAsCode)) {
    return { airports: [], length: 0 };
  }
  const byName = findAirportsByName([token.word]);
  const byCode = findAirportsByCode(token.word);
  const preferredOrder = token.isTypedAsCode ? [byCode, byName] : [byName, byCode];
  return { airports: preferredOrder.find(airports => airports.length > 0) ?? [], length: 1 };
}

/** Narrows `candidates` by the words at the start of `tokens`, such as "in the UK" or "Heathrow". */
function matchQualifiers(candidates: Airport[], tokens: Token[]): Match {
  let airports = candidates;
  let length = 0;
  for (const [index, token] of tokens.entries()) {
    // "us" is the one filler word that also names a country.
    const isFiller = FILLER_WORDS.has(token.word) && token.word !== 'us';
    const matches = isFiller || isKeyword(token) ? [] : filterByQualifier(airports, token.word);
    if (matches.length > 0) {
      airports = matches;
      length = index + 1;
    } else if (!isFiller) {
      break;
    }
  }
  return { airports, length };
}

/** Returns true for "San Nowhere", whose first word begins an unknown name and is not the code SAN. */
function startsUnknownName([first, second]: Token[]): boolean {
  const isBareCode =
    first !== undefined && !first.isTypedAsCode && findAirportsByName([first.word]).length === 0;
  const isUnknownWord =
    second !== undefined &&
    !isVocabulary(second) &&
    !/^\d/.test(second.word) &&
    matchName([second]).airports.length === 0;
  return isBareCode && isUnknownWord;
}

/** Returns the mention at the start of `tokens` with its token count, which is 0 if there is none. */
function matchMention(tokens: Token[]): Match {
  const name = matchName(tokens);
  const qualifiers = matchQualifiers(name.airports, tokens.slice(name.length));
  const length = name.length + qualifiers.length;
  if (name.airports.length > 0 && (length > 1 || !startsUnknownName(tokens))) {
    return { airports: qualifiers.airports, length };
  }
  const endIndex = tokens.findIndex(isVocabulary);
  return { airports: [], length: endIndex === -1 ? tokens.length : endIndex };
}

/** Returns every run of words outside the vocabulary, in order, with the airports that it names. */
export function parsePlaces(text: string): PlaceMention[] {
  const tokens = splitTokens(text);
  const mentions: PlaceMention[] = [];
  let role: PlaceRole | undefined;
  for (let token = tokens[0]; token; token = tokens[0]) {
    const { airports, length } = matchMention(tokens);
    const matchedTokens = tokens.splice(0, Math.max(length, 1));
    if (length > 0) {
      // In "I want to order a flight", the words after "to" are a verb.
      const isVerb = airports.length === 0 && tokens.some(({ word }) => FLIGHT_WORDS.has(word));
      const typedText = matchedTokens.map(matched => matched.text).join(' ');
      mentions.push({ role: isVerb ? undefined : role, text: typedText, airports });
      role = undefined;
    } else if (isKeyword(token)) {
      role = ROLES_BY_MARKER.get(token.word);
    }
  }
  return mentions;
}

/** Returns the `candidates` that an answer such as "the one in Maine" selects, or none. */
export function parseChoice(candidates: Airport[], text: string): Airport[] {
  const tokens = splitTokens(text);
  const { airports, length } = matchQualifiers(candidates, tokens);
  const isWholeAnswer = tokens.slice(length).every(({ word }) => FILLER_WORDS.has(word));
  return isWholeAnswer && airports.length < candidates.length ? airports : [];
}
