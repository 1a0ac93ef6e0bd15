import { createWordSet } from '../../text/createWordSet';

export type PlaceRole = 'origin' | 'destination';

/** The word before a place that gives its role. */
export const ROLES_BY_MARKER = new Map<string, PlaceRole>([
  ['from', 'origin'],
  ['leaving', 'origin'],
  ['departing', 'origin'],
  ['to', 'destination'],
  ['into', 'destination'],
  ['visit', 'destination'],
]);

export const FLIGHT_WORDS = createWordSet(
  'flight flights fly flying plane planes airfare airfares travel travelling traveling',
);

export const RETURN_WORDS = createWordSet('back return returning');

export const RETRY_WORDS = createWordSet('again retry');

/** Words that name no place, although many of them are also airport codes. */
export const FILLER_WORDS = createWordSet(`
  a about actually airport airports all also am an and any are arriving at be best between book
  but buy by can cheap cheaper cheapest check coming could day direct do does find for get give go
  going good have hello hey hi how i id if ill im in instead is it just let lets like look looking
  make may me much my need no not of ok okay on one options or our out please price prices search
  see show so some thank thanks that the then there this ticket tickets trip try us via want way
  we what whats when which will with would yes you
`);
