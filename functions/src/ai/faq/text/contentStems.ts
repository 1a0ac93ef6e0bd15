import { createWordSet } from '../../../text/createWordSet';

const STOP_WORDS = createWordSet(`
  a about after all also am an and any anything anywhere are around as at available be been
  before being both but by can could did do does doing else for from get gets getting give go going
  got guys had has have having he her here him his how i if in into is it just know let like looking
  may me might mine much my need no not of off offer ok okay on one ones only or our out over
  possible provide really she should sir so some someone something somewhere still such than that the
  their them then there these they thing things this those to too up us very want was way we were
  what when which who why will with would yes you your yours
  new roughly usually please shop store cafe salon bakery restaurant studio place business
`);

/** Days and times qualify a question without changing its subject. */
const TIME_WORD =
  /^(?:\d+(?:am|pm|st|nd|rd|th)?|(?:mon|tues|wednes|thurs|fri|satur|sun)days?|tomorrow|tonight|now)$/;

/** Removes the common English inflections, so that "prices" and "pricing" have one stem. */
function getStem(word: string): string {
  return word
    .replace(/(?<=..)ies$/, 'y')
    .replace(/(?<=..[^s])s$/, '')
    .replace(/(?<=...)(?:ing|ed)$/, '')
    .replace(/(?<=.{5})at(?:ion|e)?$/, '')
    .replace(/(?<=...)e$/, '')
    .replace(/(?<=..)([^ls])\1$/, '$1');
}

/** Each group's stems count as its first, so that "fix" in a message meets "repair" in an FAQ. */
const SYNONYM_GROUPS = `price cost charge fee rate, repair fix mend, deliver delivery ship shipping,
  buy purchase, book reserve reservation, child children kid, pet animal, puppy pup,
  warranty guarantee, voucher giftcard, big large, small little, cut trim clip, genuine original
  official authentic, nervous anxious scared, rent rental hire, class workshop lesson course,
  where located location whereabouts, replace replacement, photo picture`;

const CANONICAL_STEMS = new Map(
  SYNONYM_GROUPS.split(',').flatMap(group => {
    const stems = group.trim().split(/\s+/).map(getStem);
    return stems.map(stem => [stem, stems[0]] as const);
  }),
);

export const PRICE_STEM = getStem('price');

/** Returns the distinct stems of the words of normalizedText that carry its subject. */
export function getContentStems(normalizedText: string): string[] {
  const stems = normalizedText
    .replace(/\bhow much\b(?! notice| time)/g, 'price')
    .split(' ')
    .filter(word => word !== '' && !STOP_WORDS.has(word) && !TIME_WORD.test(word))
    .map(getStem);
  return [...new Set(stems.map(stem => CANONICAL_STEMS.get(stem) ?? stem))];
}
