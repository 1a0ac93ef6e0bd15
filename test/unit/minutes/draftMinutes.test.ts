import fc from 'fast-check';
import { minutesContentSchema } from '../../../contracts/pocket/minutes/models';
import { createTimedWords } from '../../../dev/fakes/sampleSpeechRecognizer';
import { draftMinutes, type MeetingContext } from '../../../functions/src/ai/minutes/draftMinutes';
import { splitIntoLines } from '../../../functions/src/ai/minutes/splitIntoLines';

const members = [
  { id: 'ben', displayName: 'Ben Okafor' },
  { id: 'jo', displayName: 'Jo Kowalski' },
  { id: 'kofi', displayName: 'Kofi Mensah' },
  { id: 'zoe', displayName: 'Zoë Hart' },
  { id: 'sam-t', displayName: 'Sam Turner' },
  { id: 'sam-l', displayName: 'Sam Lee' },
];

/** Drafts a meeting of Monday 11 January 2027. */
function draftFrom(sentences: string[], context: Partial<MeetingContext> = {}) {
  return draftMinutes(splitIntoLines(createTimedWords(sentences), members), {
    members,
    bookmarksMs: [],
    startedAtMs: Date.parse('2027-01-11T09:00:00Z'),
    timeZone: 'Europe/London',
    ...context,
  });
}

describe('action points', () => {
  it.each([
    ['ben can you ring the dairy', 'ben'],
    ['okay so ben will ring the dairy', 'ben'],
    ['ben please ring the dairy', 'ben'],
    ['ben you can you ring the dairy', 'ben'],
    ['ben to ring the dairy', 'ben'],
    ['i will ask ben to ring the dairy', 'ben'],
    ['ben and jo will ring the dairy', 'ben'],
    ['joe is going to ring the dairy', 'jo'],
    ['zoe needs to ring the dairy', 'zoe'],
    ['coffee could you ring the dairy', 'kofi'],
    ['sam lee will ring the dairy', 'sam-l'],
    ["um i'll ring the dairy", null],
    ['someone needs to ring the dairy', null],
    ['my is going to ring the dairy', null],
  ])('reads "%s" as a task of %s', (sentence, ownerId) => {
    const [action] = draftFrom([sentence]).actions;
    expect(action).toMatchObject({ text: expect.stringMatching(/ring the dairy$/i), ownerId });
  });

  it.each([
    'ben rang the dairy yesterday',
    'the new coffee will cost twelve pounds',
    'prices will change next month',
    'ben will not ring the dairy',
    'can you tell me about the rota',
    "i don't think we need to order cups",
    'if ben can fix the door we open early',
  ])('finds no task in "%s"', sentence => {
    expect(draftFrom([sentence]).actions).toEqual([]);
  });

  it('keeps the spoken name when two members share it', () => {
    const [action] = draftFrom(['sam can you order cups']).actions;
    expect(action).toMatchObject({ ownerId: null, ownerName: 'Sam' });
  });

  it('takes the owner from a name that was said before a pause', () => {
    expect(draftFrom(['ben', 'can you order cups']).actions[0]?.ownerId).toBe('ben');
  });

  it('takes the due date from words that were said after a pause', () => {
    const [action] = draftFrom(['ben can you order cups', 'by friday please']).actions;
    expect(action?.dueDate).toBe('2027-01-15');
  });

  it('separates two tasks that were said without a pause', () => {
    const { actions } = draftFrom(['ben can you order more cups and jo will clean the fridge']);
    expect(actions.map(action => action.text)).toEqual(['Order more cups', 'Clean the fridge']);
  });

  it('lists a repeated task once', () => {
    expect(draftFrom(['ben will order cups', 'so ben will order cups']).actions).toHaveLength(1);
  });

  it("resolves a date from the day in the business's time zone", () => {
    const startedAtMs = Date.parse('2027-01-11T20:00:00Z');
    const draft = draftFrom(['ben will order cups tomorrow'], {
      startedAtMs,
      timeZone: 'Pacific/Auckland',
    });
    expect(draft.actions[0]?.dueDate).toBe('2027-01-13');
  });
});

describe('bookmarks', () => {
  it('turns the line before a bookmark into an action point', () => {
    const { actions } = draftFrom(['the back door sticks', 'yes'], { bookmarksMs: [3000] });
    expect(actions).toMatchObject([{ text: 'The back door sticks', positionMs: 0 }]);
  });

  it('adds nothing for a bookmark beside a task that was found', () => {
    const sentences = ['ben will order cups', 'the large paper ones'];
    expect(draftFrom(sentences, { bookmarksMs: [4000] }).actions).toHaveLength(1);
  });

  it('keeps a bookmark near which nothing was understood', () => {
    const { actions } = draftFrom([], { bookmarksMs: [60_000] });
    expect(actions).toMatchObject([{ text: 'Marked while recording', positionMs: 45_000 }]);
  });
});

describe('decisions', () => {
  it.each([
    ['so we have decided to close on mondays', 'Close on Mondays'],
    ["we agreed that we'll close on mondays", 'Close on Mondays'],
    ["let's go with the blue boxes", 'Go with the blue boxes'],
    ['from now on tips are shared', 'From now on tips are shared'],
  ])('reads "%s" as "%s"', (sentence, text) => {
    expect(draftFrom([sentence]).decisions).toMatchObject([{ text }]);
  });

  it.each([
    "we haven't decided on the menu",
    'have we decided on the menu',
    "let's move on to the rota",
  ])('finds no decision in "%s"', sentence => {
    expect(draftFrom([sentence]).decisions).toEqual([]);
  });

  it('does not repeat a decision as an action point', () => {
    expect(draftFrom(["we'll open earlier on saturdays"]).actions).toEqual([]);
  });
});

describe('summary', () => {
  it('contains only the statements of the meeting', () => {
    const { summary } = draftFrom([
      'good morning everyone',
      'so the spring menu starts in march',
      'what about the oat milk delivery problem',
      'oat milk keeps running out',
      'ben can you order more oat milk cartons',
    ]);
    expect(summary).toBe('The spring menu starts in March. Oat milk keeps running out.');
  });

  it('is empty for noise that was read as function words', () => {
    expect(draftFrom(['the', 'huh']).summary).toBe('');
  });

  it('is empty for a silent recording', () => {
    expect(draftFrom([]).summary).toBe('');
  });
});

describe('any transcript', () => {
  const phraseArbitrary = fc.oneof(
    { weight: 1, arbitrary: fc.stringMatching(/^[a-z']{1,14}$/) },
    {
      weight: 8,
      arbitrary: fc.constantFrom(
        ...`ben can you|jo will|sam|i'll|we agreed to|let's|please|um|so|order|clean the fridge|ring
          |cups|by|on|the|friday|tomorrow|thirty first|of|february|may|end of next month|last|in two
          |weeks|ago|years|thousand|not|and`.split(/\s*\|/),
      ),
    },
  );
  const sentencesArbitrary = fc.array(
    fc.array(phraseArbitrary, { minLength: 1, maxLength: 40 }).map(phrases => phrases.join(' ')),
    { maxLength: 8 },
  );
  const bookmarksArbitrary = fc.array(fc.nat(60_000), { maxLength: 5 });

  function assertForDrafts(
    check: (
      draft: ReturnType<typeof draftFrom>,
      sentences: string[],
      bookmarksMs: number[],
    ) => void,
  ) {
    fc.assert(
      fc.property(sentencesArbitrary, bookmarksArbitrary, (sentences, bookmarksMs) =>
        check(draftFrom(sentences, { bookmarksMs }), sentences, bookmarksMs),
      ),
      { seed: 6, numRuns: 150 },
    );
  }

  it('yields a draft that can be saved unchanged', () => {
    assertForDrafts(draft => {
      expect(minutesContentSchema.safeParse({ ...draft, title: 'Meeting' }).error).toBeUndefined();
    });
  });

  it('yields unique item ids', () => {
    assertForDrafts(({ actions, decisions }) => {
      const ids = [...actions, ...decisions].map(item => item.id);
      expect(new Set(ids).size).toBe(ids.length);
    });
  });

  it('yields only words that were said', () => {
    assertForDrafts(({ actions, decisions }, sentences) => {
      const spokenItems = [...decisions, ...actions].filter(({ id }) => !id.startsWith('bookmark'));
      const words = spokenItems.flatMap(item => item.text.toLowerCase().split(' '));
      expect(sentences.join(' ').split(' ')).toEqual(expect.arrayContaining(words));
    });
  });

  it('yields no due date before the meeting', () => {
    assertForDrafts(({ actions }) => {
      expect(actions.filter(({ dueDate }) => dueDate && dueDate < '2027-01-11')).toEqual([]);
    });
  });

  it('yields an action point whenever there is a bookmark', () => {
    assertForDrafts(({ actions }, _sentences, bookmarksMs) => {
      expect(actions.length).toBeGreaterThanOrEqual(Math.min(1, bookmarksMs.length));
    });
  });
});
