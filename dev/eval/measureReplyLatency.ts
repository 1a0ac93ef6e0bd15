import { createFaqMatcher } from '../../functions/src/ai/faq/createFaqMatcher';
import { decideReply } from '../../functions/src/ai/faq/decideReply';
import { ALL_TOPICS } from '../../functions/src/ai/faq/topics/allTopics';
import type { MatchableFaq } from '../../functions/src/ports/faqMatcher';
import shop from './data/questions-tuning/florist.json';

const matcher = createFaqMatcher();

function createFaqs(questions: string[]): MatchableFaq[] {
  return questions.map((question, index) => ({ id: String(index), question, answer: 'Yes.' }));
}

async function measureLatency(texts: string[], faqs: MatchableFaq[]) {
  const durationsMs = [];
  for (const text of texts) {
    const startMs = performance.now();
    await decideReply(text, faqs, matcher);
    durationsMs.push(Math.round(performance.now() - startMs));
  }
  const warmMs = durationsMs.slice(1).sort((left, right) => left - right);
  return {
    firstMs: durationsMs[0],
    medianMs: warmMs[Math.floor(warmMs.length * 0.5)],
    p95Ms: warmMs[Math.floor(warmMs.length * 0.95)],
  };
}

async function printLatencies(): Promise<void> {
  const texts = shop.messages.map(message => message.text);
  const shopFaqs = createFaqs(shop.faqs.flatMap(faq => faq.questions));
  const manyFaqs = createFaqs(
    ALL_TOPICS.flatMap(topic => topic.examples.slice(0, 3)).slice(0, 200),
  );
  const repeatText = (length: number) =>
    Array(20).fill('can you bring the flowers '.repeat(length).slice(0, length));
  console.table({
    '12 FAQs': await measureLatency(texts, shopFaqs),
    '200 FAQs': await measureLatency(texts, manyFaqs),
    '400 characters': await measureLatency(repeatText(400), shopFaqs),
    '100,000 characters': await measureLatency(repeatText(100_000), shopFaqs),
  });
}

void printLatencies();
