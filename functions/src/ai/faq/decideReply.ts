import type { FaqMatcher, MatchableFaq } from '../../ports/faqMatcher';
import { isComplaint } from './rules/complaint';
import { isOwnCase } from './rules/ownCase';
import { isPersonRequest } from './rules/personRequest';
import { classifySmallTalk } from './rules/smallTalk';
import { splitSentences } from './text/splitSentences';

export type ReplyDecision =
  | { kind: 'faq'; faqId: string }
  | { kind: 'greeting' }
  | { kind: 'thanks' }
  | { kind: 'handoff'; reason: 'requested' | 'complaint' | 'unsure' };

/** The rules read this many characters. A longer message always goes to a person. */
const MAX_TEXT_LENGTH = 2000;

/** Decides how the AI responds to a customer's text. Rejects only if matcher rejects. */
export async function decideReply(
  text: string,
  faqs: readonly MatchableFaq[],
  matcher: FaqMatcher,
): Promise<ReplyDecision> {
  const sentences = splitSentences(text.slice(0, MAX_TEXT_LENGTH));
  if (sentences.some(isPersonRequest)) {
    return { kind: 'handoff', reason: 'requested' };
  }
  if (sentences.some(isComplaint)) {
    return { kind: 'handoff', reason: 'complaint' };
  }
  if (text.length > MAX_TEXT_LENGTH || isOwnCase(sentences)) {
    return { kind: 'handoff', reason: 'unsure' };
  }
  const smallTalkKind = classifySmallTalk(sentences.map(sentence => sentence.text).join(' '));
  if (smallTalkKind) {
    return { kind: smallTalkKind };
  }
  const faqId = await matcher.findFaqId(text, faqs);
  return faqId === undefined ? { kind: 'handoff', reason: 'unsure' } : { kind: 'faq', faqId };
}
