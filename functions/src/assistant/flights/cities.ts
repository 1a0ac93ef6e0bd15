import { AIRPORTS, type Airport } from './airports';

/** Airports of one city lie within this many degrees of each other. */
const MAX_CITY_SPAN_DEGREES = 1.5;

export interface City {
  name: string;
  countryCode: string;
  countryName: string;
  regionName: string;
  airports: Airport[];
}

function isSameCity(a: Airport, b: Airport): boolean {
  const distance = Math.hypot(a.latitude - b.latitude, a.longitude - b.longitude);
  return a.city === b.city && distance < MAX_CITY_SPAN_DEGREES;
}

function groupByCity(airports: Airport[]): City[] {
  const cities: City[] = [];
  for (const airport of airports) {
    const city = cities.find(item => item.airports.some(other => isSameCity(airport, other)));
    if (city) {
      city.airports.push(airport);
    } else {
      const { city: name, country: countryCode, countryName, regionName } = airport;
      cities.push({ name, countryCode, countryName, regionName, airports: [airport] });
    }
  }
  return cities;
}

/**
 * Returns the cities that a business in `timeZone` can mean by a name that matches `airports`. A
 * large airport and the business's own country each score 2, another country of its continent
 * scores 1, and a tie stays ambiguous.
 */
export function selectLikelyCities(airports: Airport[], timeZone: string): City[] {
  const localAirport = AIRPORTS.find(airport => airport.timezone === timeZone);
  function getScore(city: City): number {
    const sizeScore = city.airports.some(airport => airport.isLarge) ? 2 : 0;
    const continentScore = city.airports[0]?.continent === localAirport?.continent ? 1 : 0;
    return sizeScore + (city.countryCode === localAirport?.country ? 2 : continentScore);
  }
  const cities = groupByCity(airports);
  const bestScore = Math.max(...cities.map(getScore));
  return cities.filter(city => getScore(city) === bestScore);
}

/** Returns "Valencia, Spain", or "Portland, Maine" if another of `cities` is in that country. */
export function formatCityChoice(city: City, cities: City[]): string {
  const isCountryShared = cities.some(
    other => other !== city && other.countryCode === city.countryCode,
  );
  return `${city.name}, ${isCountryShared ? city.regionName : city.countryName}`;
}
