import { splitSearchWords } from '../../../../contracts/search';
import { AIRPORTS, getAirports, type Airport } from './airports';

const GENERIC_WORDS = new Set(['airport', 'international', 'intl', 'regional', 'municipal']);
/** People omit a city's name from one of these words on, as in "Newcastle upon Tyne". */
const CITY_SUFFIX_WORDS = new Set(['city', 'upon', 'am', 'de']);
const MIN_SHORT_NAME_LENGTH = 5;

/** Names in common use that the airport data lacks, with the city's name in that data. */
const CITY_ALIASES: Record<string, string> = {
  nyc: 'new york city',
  la: 'los angeles',
  vegas: 'las vegas',
  lisboa: 'lisbon',
  roma: 'rome',
  milano: 'milan',
  napoli: 'naples',
  venezia: 'venice',
  firenze: 'florence',
  sevilla: 'seville',
  munchen: 'munich',
  koln: 'cologne',
  wien: 'vienna',
  praha: 'prague',
  warszawa: 'warsaw',
  geneve: 'geneva',
  majorca: 'palma',
  mallorca: 'palma',
  tenerife: 'santa cruz de tenerife',
  bali: 'denpasar',
  crete: 'irakleion',
  'st petersburg': 'saint petersburg',
};

const COUNTRY_ALIASES: Record<string, string> = {
  GB: 'uk britain',
  US: 'usa america',
  AE: 'uae',
  NL: 'holland',
};

function getNameWords(airport: Airport): string[] {
  return splitSearchWords(airport.name).filter(word => !GENERIC_WORDS.has(word));
}

function listCityNames(airport: Airport): string[] {
  const words = splitSearchWords(airport.city);
  const name = words.join(' ');
  const suffixIndex = words.findIndex(word => CITY_SUFFIX_WORDS.has(word));
  const aliases = Object.keys(CITY_ALIASES).filter(alias => CITY_ALIASES[alias] === name);
  return [name, ...aliases, ...(suffixIndex > 0 ? [words.slice(0, suffixIndex).join(' ')] : [])];
}

/** For "Leonardo da Vinci–Fiumicino Airport", the result includes "fiumicino". */
function listAirportNames(airport: Airport): string[] {
  const cityWords = splitSearchWords(airport.city);
  const words = getNameWords(airport);
  const ownWords = words.filter(word => !cityWords.includes(word));
  const shortNames = [
    ownWords.join(' '),
    ...(airport.isLarge ? [...ownWords.slice(0, 1), ...ownWords.slice(-1)] : []),
  ];
  return [words.join(' '), ...shortNames.filter(name => name.length >= MIN_SHORT_NAME_LENGTH)];
}

function createIndex(listNames: (airport: Airport) => string[]): Map<string, Airport[]> {
  const airportsByName = new Map<string, Airport[]>();
  for (const airport of AIRPORTS) {
    for (const name of new Set(listNames(airport))) {
      airportsByName.set(name, [...(airportsByName.get(name) ?? []), airport]);
    }
  }
  return airportsByName;
}

const airportsByCityName = createIndex(listCityNames);
const airportsByOwnName = createIndex(listAirportNames);

/** Returns the airports of every city named `words`, or else the airports with that name. */
export function findAirportsByName(words: string[]): Airport[] {
  const name = words.join(' ');
  return airportsByCityName.get(name) ?? airportsByOwnName.get(name) ?? [];
}

export function findAirportsByCode(word: string): Airport[] {
  return getAirports([word.toUpperCase()]);
}

/** Keeps the airports whose country, region, name or code contains `word`. */
export function filterByQualifier(airports: Airport[], word: string): Airport[] {
  return airports.filter(airport => {
    const { country, countryName, regionName, iata } = airport;
    const text = [country, countryName, COUNTRY_ALIASES[country], regionName, iata].join(' ');
    return [...splitSearchWords(text), ...getNameWords(airport)].includes(word);
  });
}
