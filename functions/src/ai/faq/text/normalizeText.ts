const EXPANSIONS = new Map(
  Object.entries({
    u: 'you',
    ya: 'you',
    r: 'are',
    ur: 'your',
    wat: 'what',
    wot: 'what',
    wen: 'when',
    hw: 'how',
    pls: 'please',
    plz: 'please',
    plse: 'please',
    abt: 'about',
    n: 'and',
    appt: 'appointment',
    hrs: 'hours',
    tmrw: 'tomorrow',
    tmr: 'tomorrow',
    '2day': 'today',
    '2moro': 'tomorrow',
    til: 'until',
    till: 'until',
    wanna: 'want to',
    wana: 'want to',
    gotta: 'have to',
    lemme: 'let me',
    gimme: 'give me',
    some1: 'someone',
    sum1: 'someone',
    any1: 'anyone',
    somebody: 'someone',
    anybody: 'anyone',
    ppl: 'people',
    im: 'i am',
    ive: 'i have',
    id: 'i would',
    youre: 'you are',
    youve: 'you have',
    theyre: 'they are',
    whats: 'what is',
    wheres: 'where is',
    whens: 'when is',
    whos: 'who is',
    hows: 'how is',
    thats: 'that is',
    theres: 'there is',
    its: 'it is',
    cant: 'can not',
    cannot: 'can not',
    wont: 'will not',
    dont: 'do not',
    doesnt: 'does not',
    didnt: 'did not',
    isnt: 'is not',
    arent: 'are not',
    wasnt: 'was not',
    werent: 'were not',
    hasnt: 'has not',
    havent: 'have not',
    couldnt: 'could not',
    wouldnt: 'would not',
  }),
);

/** Compounds that people write as one word or two, or with a hyphen. */
const COMPOUND =
  /\b(wi fi|e (?:mail|bikes?)|walk ins|second hand|pre (?:owned|order)|plant based|same day|next day|no show|sold out|take away|high chairs?|post code)\b/g;

/** The kind of shop does not change a question's topic: "Where is the bakery?". */
const SHOP_NOUN =
  /(?<=\b(?:the|your) )(?:\w+shop|\w+store|cafe|salon|studio|bakery|restaurant|barbers?|clinic|spa|gym|boutique|deli)\b/g;

/**
 * Returns text as lower-case words separated by single spaces, with accents and punctuation
 * removed and contractions and chat abbreviations expanded.
 */
export function normalizeText(text: string): string {
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’`]ll\b/g, ' will')
    .replace(/[\p{M}'’`]/gu, '')
    .replace(/(\p{L})\1{2,}/gu, '$1$1')
    .match(/[\p{L}\p{N}]+/gu);
  return (words ?? [])
    .map(word => EXPANSIONS.get(word) ?? word)
    .join(' ')
    .replace(COMPOUND, compound => compound.replace(' ', ''))
    .replace(SHOP_NOUN, 'shop');
}
