import type { FaqMatcher, MatchableFaq } from '../../ports/faqMatcher';

export type ReplyDecision =
  | { kind: 'faq'; faqId: string }
  | { kind: 'greeting' }
  | { kind: 'thanks' }
  | { kind: 'handoff'; reason: 'requested' | 'complaint' | 'unsure' };

const PERSON_REQUEST = /\b(human|real person|agent|(speak|talk|chat) (to|with))\b/i;
const COMPLAINT = /\b(complain|complaint|disappointed|unacceptable|rude|terrible|awful)\b/i;
const GREETING = /^\W*(hi|hello|hey|good (morning|afternoon|evening))( there)?\W*$/i;
const THANKS = /^\W*(thanks|thank you|cheers)\W*$/i;

export async function decideReply(
  text: string,
  faqs: readonly MatchableFaq[],
  matcher: FaqMatcher,
): Promise<ReplyDecision> {
  if (PERSON_REQUEST.test(text)) {
    return { kind: 'handoff', reason: 'requested' };
  }
  if (COMPLAINT.test(text)) {
    return { kind: 'handoff', reason: 'complaint' };
  }
  if (GREETING.test(text)) {
    return { kind: 'greeting' };
  }
  if (THANKS.test(text)) {
    return { kind: 'thanks' };
  }
  const faqId = await matcher.findFaqId(text, faqs);
  return faqId === undefined ? { kind: 'handoff', reason: 'unsure' } : { kind: 'faq', faqId };
}
