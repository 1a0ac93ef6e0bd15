const STOP_WORDS = new Set(
  `a about after all also am an and any anything anywhere are around as at available be been
  before being both but by can could did do does doing else for from get gets getting give go going
  got guys had has have having he her here him his how i if in into is it just know let like looking
  may me might mine much my need no not of off offer ok okay on one ones only or our out over
  possible provide really she should sir so some someone something somewhere still such than that the
  their them then there these they thing things this those to too up us very want was way we were
  what when where which who why will with would yes you your yours`.split(/\s+/),
);

/** Days and times qualify a question without changing its subject. */
const TIME_WORD =
  /^(?:\d+(?:am|pm|st|nd|rd|th)?|(?:mon|tues|wednes|thurs|fri|satur|sun)days?|tomorrow|tonight|now)$/;

/** Removes the common English inflections, so that "prices" and "pricing" have one stem. */
function getStem(word: string): string {
  return word
    .replace(/(?<=..)ies$/, 'y')
    .replace(/(?<=..[^s])s$/, '')
    .replace(/(?<=...)(?:ing|ed)$/, '')
    .replace(/(?<=...)e$/, '')
    .replace(/(?<=..)([^ls])\1$/, '$1');
}

/** Returns the words of normalizedText that carry its subject. */
export function getContentWords(normalizedText: string): string[] {
  return normalizedText
    .split(' ')
    .filter(word => word !== '' && !STOP_WORDS.has(word) && !TIME_WORD.test(word));
}

/** Returns the distinct stems of the content words of normalizedText. */
export function getContentStems(normalizedText: string): string[] {
  return [...new Set(getContentWords(normalizedText).map(getStem))];
}
