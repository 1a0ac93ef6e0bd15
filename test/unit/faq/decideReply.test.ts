import fc from 'fast-check';
import { decideReply } from '../../../functions/src/ai/faq/decideReply';
import type { FaqMatcher } from '../../../functions/src/ports/faqMatcher';

/** Matches every message, so any other decision comes from the rules. */
const alwaysMatcher: FaqMatcher = { findFaqId: async () => 'matched' };

function getDecision(text: string) {
  return decideReply(text, [], alwaysMatcher);
}

describe('decideReply', () => {
  it.each([
    'Could I speak with your manager?',
    'spek to a humman',
    'HUMAN!!!',
    'Is anybody around?',
    'Please have someone ring me',
    'Am I talking to a bot?',
    "I don't want a robot answering me",
    'What time do you open? Actually, get me a real person',
    "I don't need the hours, I need to talk to someone",
  ])('hands off the request for a person %j', async text => {
    expect(await getDecision(text)).toEqual({ kind: 'handoff', reason: 'requested' });
  });

  it.each([
    "I don't want to talk to a person, just send the address",
    'Is the price per person?',
    'Can someone else use my voucher?',
    'Do your staff speak French?',
  ])('finds no request for a person in %j', async text => {
    expect(await getDecision(text)).toEqual({ kind: 'faq', faqId: 'matched' });
  });

  it.each([
    'Your car park is filthy',
    "The wifi doesn't work",
    'You billed my card twice',
    'The vase arrived smashed. What is your returns policy?',
    'Thanks for nothing, worst haircut ever',
  ])('hands off the complaint %j', async text => {
    expect(await getDecision(text)).toEqual({ kind: 'handoff', reason: 'complaint' });
  });

  it.each([
    'What if it arrives broken?',
    'My screen is cracked, do you fix those?',
    'Is your shop open late?',
    'Is the coffee served cold?',
  ])('finds no complaint in %j', async text => {
    expect(await getDecision(text)).toEqual({ kind: 'faq', faqId: 'matched' });
  });

  it.each([
    "Where's my parcel?",
    'Any news about order 55120?',
    'Please move my booking to Friday',
    'Is my laptop ready?',
    "I can't get on your wifi",
  ])("hands off the customer's own case %j", async text => {
    expect(await getDecision(text)).toEqual({ kind: 'handoff', reason: 'unsure' });
  });

  it('passes a general question about orders to the matcher', async () => {
    expect(await getDecision('How do I track my order?')).toEqual({
      kind: 'faq',
      faqId: 'matched',
    });
  });

  it.each(['Hi', 'heyyy there 👋', 'Good morning! How are you?'])('greets %j', async text => {
    expect(await getDecision(text)).toEqual({ kind: 'greeting' });
  });

  it.each(['Thanks!', 'ok great, thank you so much', 'thx bye', 'Ok 👍'])(
    'thanks %j',
    async text => {
      expect(await getDecision(text)).toEqual({ kind: 'thanks' });
    },
  );

  it.each(['Hi! Are you open Sunday?', 'Thanks. Is there parking?'])(
    'treats %j as a question',
    async text => {
      expect(await getDecision(text)).toEqual({ kind: 'faq', faqId: 'matched' });
    },
  );

  it('hands off when no FAQ matches', async () => {
    const decision = await decideReply('Do you sell kites?', [], {
      findFaqId: async () => undefined,
    });
    expect(decision).toEqual({ kind: 'handoff', reason: 'unsure' });
  });

  it('hands off a message longer than the rules read', async () => {
    const decision = await getDecision(`Hello${' '.repeat(5000)}I want a refund`);
    expect(decision).toEqual({ kind: 'handoff', reason: 'unsure' });
  });

  it('hands off any text that ends in a request for a person', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary' }), async text => {
        const decision = await getDecision(`${text}. Let me talk to a human`);
        expect(decision).toEqual({ kind: 'handoff', reason: 'requested' });
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
