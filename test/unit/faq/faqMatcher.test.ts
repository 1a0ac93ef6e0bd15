import fc from 'fast-check';
import { createFaqMatcher } from '../../../functions/src/ai/faq/createFaqMatcher';
import { decideReply } from '../../../functions/src/ai/faq/decideReply';

const matcher = createFaqMatcher();

function createFaqs(questionsById: Record<string, string>, answer = 'See our website.') {
  return Object.entries(questionsById).map(([id, question]) => ({ id, question, answer }));
}

const faqs = createFaqs({
  hours: 'When are you open?',
  parking: 'Do you have parking?',
  payment: 'Can I pay by card?',
  sharpening: 'Do you sharpen knives?',
  keyPrice: 'How much is a spare key?',
});

describe('findFaqId', () => {
  it.each([
    ['a paraphrase with no shared word', 'what time do you shut', 'hours'],
    ['a misspelt question', 'is there any parkign', 'parking'],
    ['a question after a greeting', 'Hi! Are you open Sunday?', 'hours'],
    ['a question after context', 'We are visiting from Leeds. Do you take Visa?', 'payment'],
    ['a subject outside the topics', 'can you sharpen my kitchen knives', 'sharpening'],
    ['a price question for the same item', 'what does a key cost', 'keyPrice'],
  ])('matches %s', async (_, text, expectedFaqId) => {
    expect(await matcher.findFaqId(text, faqs)).toBe(expectedFaqId);
  });

  it.each([
    ['a topic that has no FAQ', 'Can my dog come in?'],
    ['a price question for another item', 'How much is a padlock?'],
    ['a price question for an FAQ that gives no price', 'How much to sharpen knives?'],
    ['two questions for different FAQs', 'When do you close and can I pay by card?'],
    ['a message longer than 400 characters', `${'Well. '.repeat(70)}When are you open?`],
    ['a message with no words', '🙂'],
  ])('matches nothing for %s', async (_, text) => {
    expect(await matcher.findFaqId(text, faqs)).toBeUndefined();
  });

  it('matches a price question when the answer gives a price', async () => {
    const pricedFaqs = createFaqs({ sharpening: 'Do you sharpen knives?' }, 'Yes, £4 a blade.');
    expect(await matcher.findFaqId('How much to sharpen knives?', pricedFaqs)).toBe('sharpening');
  });

  it('does not answer about one day with the FAQ for another', async () => {
    const sundayFaqs = createFaqs({ sunday: 'Are you open on Sundays?' });
    expect(await matcher.findFaqId('Are you open on Mondays?', sundayFaqs)).toBeUndefined();
  });

  it('prefers the FAQ for the day that the message names', async () => {
    const allFaqs = [...faqs, ...createFaqs({ sunday: 'Are you open on Sundays?' })];
    expect(await matcher.findFaqId('are you open this sunday', allFaqs)).toBe('sunday');
  });

  it('does not match a similar wording on another topic', async () => {
    const floristFaqs = [...faqs, ...createFaqs({ weddings: 'Do you do wedding flowers?' })];
    expect(await matcher.findFaqId('Do you do funeral flowers?', floristFaqs)).toBeUndefined();
  });

  it.each([
    ['Where is the toyshop?', 'what is your address'],
    ['How much does window cleaning cost?', 'what are your rates'],
    ['How long does framing take?', 'what is the turnaround time'],
  ])('finds the topic of %j despite its noun', async (question, text) => {
    expect(await matcher.findFaqId(text, createFaqs({ only: question }))).toBe('only');
  });

  it('uses the new question after an FAQ is edited', async () => {
    await matcher.findFaqId('Where can I park?', createFaqs({ first: 'Do you have parking?' }));
    const editedFaqs = createFaqs({ first: 'Do you sell gift cards?' });
    expect(await matcher.findFaqId('Where can I park?', editedFaqs)).toBeUndefined();
  });

  it('resolves to undefined or an id in faqs for any text and FAQs', async () => {
    const anyText = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('', 'constructor', ...faqs.map(faq => faq.question)),
    );
    const anyFaqs = fc.array(fc.record({ id: fc.string(), question: anyText, answer: anyText }), {
      maxLength: 4,
    });
    await fc.assert(
      fc.asyncProperty(anyText, anyFaqs, async (text, generatedFaqs) => {
        const faqId = await matcher.findFaqId(text, generatedFaqs);
        expect([undefined, ...generatedFaqs.map(faq => faq.id)]).toContain(faqId);
      }),
      { seed: 2, numRuns: 60 },
    );
  });

  it('gives the same decision whatever the case and spacing', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.mixedCase(fc.constant('where can i park?')),
        fc.integer({ min: 1, max: 4 }),
        async (text, spaceCount) => {
          const decision = await decideReply(
            text.replaceAll(' ', ' '.repeat(spaceCount)),
            faqs,
            matcher,
          );
          expect(decision).toEqual({ kind: 'faq', faqId: 'parking' });
        },
      ),
      { seed: 3, numRuns: 10 },
    );
  });
});
