import * as logger from 'firebase-functions/logger';
import type { ConversationEvent } from '../../../contracts/inbox/models';
import { decideReply } from '../ai/faq/decideReply';
import { listData } from '../database/documents';
import type { BusinessContext } from '../dependencies';
import { getFaqs, type StoredMessage } from './collections';

export interface AiReply {
  text: string;
  /** Set if the conversation goes to a person after this reply. */
  handoffEvent?: ConversationEvent;
}

const FIXED_REPLIES = {
  greeting: { text: 'Hello! How can I help?' },
  thanks: { text: "You're welcome!" },
  requested: {
    text: "Of course. I'm getting someone from the team for you now.",
    handoffEvent: 'person_requested',
  },
  complaint: {
    text: "I'm sorry about that. I'm getting someone from the team to help you.",
    handoffEvent: 'passed_to_team',
  },
  unsure: {
    text: "I'm not sure about that one, so I've asked someone from the team to reply.",
    handoffEvent: 'passed_to_team',
  },
  photo: {
    text: "Thanks for the photo. I've asked someone from the team to take a look.",
    handoffEvent: 'passed_to_team',
  },
  failure: {
    text: "Sorry, I can't answer right now. I've asked someone from the team to reply.",
    handoffEvent: 'passed_to_team',
  },
} satisfies Record<string, AiReply>;

/** Returns an FAQ's answer verbatim or a fixed sentence. The AI generates no other text. */
export async function composeAiReply(
  context: BusinessContext,
  message: StoredMessage,
): Promise<AiReply> {
  if (message.attachmentKey) {
    return FIXED_REPLIES.photo;
  }
  const faqs = listData(await getFaqs(context).get());
  try {
    const decision = await decideReply(message.text, faqs, context.faqMatcher);
    if (decision.kind === 'faq') {
      const faq = faqs.find(({ id }) => id === decision.faqId);
      return faq ? { text: faq.answer } : FIXED_REPLIES.unsure;
    }
    return FIXED_REPLIES[decision.kind === 'handoff' ? decision.reason : decision.kind];
  } catch (error) {
    logger.error('FAQ matching failed', error);
    return FIXED_REPLIES.failure;
  }
}
