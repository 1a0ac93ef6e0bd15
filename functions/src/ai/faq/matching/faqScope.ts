import { getContentStems, PRICE_STEM } from '../text/contentStems';
import { PRICES_TOPIC_ID } from '../topics/topic';
import type { FaqProfile } from './faqProfiles';
import type { Phrase } from './similarity';

const DAY = /\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|weekend|holiday|christmas|easter)/g;

function getDays(text: string): string[] {
  return (text.match(DAY) ?? []).flatMap(day => (day === 'weekend' ? ['saturday', 'sunday'] : day));
}

/** "Are you open on Sundays?" does not answer a message about another day, or about no day. */
function coversDay(faq: FaqProfile, message: Phrase): boolean {
  const messageDays = getDays(message.text);
  return faq.questions.some(question => {
    const faqDays = getDays(question.text);
    return faqDays.length === 0 || faqDays.some(day => messageDays.includes(day));
  });
}

/** Returns true if each entry of stems equals or ends an entry of otherStems ("cut", "haircut"). */
function areAllNamed(stems: string[], otherStems: string[]): boolean {
  return stems.every(stem =>
    otherStems.some(other => other.endsWith(stem) || stem.endsWith(other)),
  );
}

/** A price question needs an FAQ that gives a price, and for the same item. */
function coversPrice(faq: FaqProfile, message: Phrase): boolean {
  const pricesTopic = faq.topics.find(topic => topic.id === PRICES_TOPIC_ID);
  if (!pricesTopic) {
    return (
      !message.stems.includes(PRICE_STEM) ||
      [faq, ...faq.topics].some(profile => profile.stems.has(PRICE_STEM)) ||
      getContentStems(faq.answer).includes(PRICE_STEM)
    );
  }
  const getItemStems = (phrase: Phrase) =>
    phrase.stems.filter(stem => !pricesTopic.stems.has(stem));
  const messageItemStems = getItemStems(message);
  return (
    areAllNamed(messageItemStems, [...faq.stems, ...getContentStems(faq.answer)]) ||
    faq.questions.some(question => areAllNamed(getItemStems(question), messageItemStems))
  );
}

/** Returns false if faq is too narrow to answer message, however similar their wording. */
export function isInScope(faq: FaqProfile, message: Phrase): boolean {
  return coversDay(faq, message) && coversPrice(faq, message);
}
