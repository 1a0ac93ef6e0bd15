import type { AssistantReply } from '../../../contracts/assistant/models';
import { fixedFlightSource } from '../../../dev/fakes/fixedFlightSource';
import { composeReply, type ReplyOptions } from '../../../functions/src/assistant/composeReply';

jest.mock('firebase-functions/logger');

const OPTIONS: ReplyOptions = {
  flightSource: fixedFlightSource,
  // A Tuesday.
  nowMs: Date.parse('2027-01-12T09:00:00Z'),
  timeZone: 'Europe/London',
  locale: 'en-GB',
  previousRequest: {},
};

/** Sends `texts` in order and resolves to the last reply. */
async function runConversation(texts: string[], options: Partial<ReplyOptions> = {}) {
  let reply: AssistantReply = { text: '', request: {} };
  for (const text of texts) {
    reply = await composeReply(text, { ...OPTIONS, ...options, previousRequest: reply.request });
  }
  return reply;
}

/** Resolves to "MAN LIS 2027-01-22" if a search ran, or else to the text of the reply. */
async function describeSearch(texts: string[], options?: Partial<ReplyOptions>) {
  const { searchResult, request, text } = await runConversation(texts, options);
  return searchResult ? [request.origin, request.destination, request.date].join(' ') : text;
}

describe('a complete request', () => {
  it.each([
    ['Flights from Manchester to Lisbon next Friday', 'MAN LIS 2027-01-22'],
    ['LHR to JFK 3 March', 'LHR JFK 2027-03-03'],
    ['lhr to jfk 3 march', 'LHR JFK 2027-03-03'],
    ['LHR-JFK 3/4', 'LHR JFK 2027-04-03'],
    ['man → lis tmrw', 'MAN LIS 2027-01-13'],
    ['Manchester Lisbon Friday', 'MAN LIS 2027-01-15'],
    ["I'd like to fly to Lisbon from Manchester on the 15th, please", 'MAN LIS 2027-01-15'],
    ['Manchester to Lisbon on Friday the 29th', 'MAN LIS 2027-01-29'],
    ['Can you find me a cheap flight to Nice out of Leeds on 3rd of May?', 'LBA NCE 2027-05-03'],
    ['I need to arrange a flight from Leeds to Split tomorrow at 5pm', 'LBA SPU 2027-01-13'],
    ['tomorrow from leeds to the isle of man with my wife', 'LBA IOM 2027-01-13'],
    ['MALAGA TO ZURICH TOMORROW', 'AGP ZRH 2027-01-13'],
    ['München to Kraków in two weeks', 'MUC KRK 2027-01-26'],
    ['Heathrow to Charles de Gaulle tomorrow', 'LHR CDG 2027-01-13'],
    ['London Gatwick to New York JFK tomorrow', 'LGW JFK 2027-01-13'],
    ['London to NYC tomorrow', 'LCY,LGW,LHR,LTN,SEN,STN EWR,JFK,LGA,SWF 2027-01-13'],
    ['Newcastle to London, Ontario tomorrow', 'NCL YXU 2027-01-13'],
    ['Leeds to Birmingham in the US tomorrow', 'LBA BHM 2027-01-13'],
    ['Leeds to Mallorca this weekend', 'LBA PMI 2027-01-16'],
    ['Leeds to Tenerife tomorrow', 'LBA TFN,TFS 2027-01-13'],
    ['Leeds to Barcelona tomorrow', 'LBA BCN 2027-01-13'],
    ['SAT to JAN 3 March', 'SAT JAN 2027-03-03'],
    ['Leeds to Lisbon 12 January', 'LBA LIS 2027-01-12'],
    ['Leeds to Lisbon 5 January', 'LBA LIS 2028-01-05'],
  ])('reads "%s"', async (text, expectedSearch) => {
    expect(await describeSearch([text])).toBe(expectedSearch);
  });

  it("counts days in the business's time zone", async () => {
    const options = { nowMs: Date.parse('2027-01-12T20:00:00Z'), timeZone: 'Pacific/Auckland' };
    expect(await describeSearch(['AKL to SYD tomorrow'], options)).toBe('AKL SYD 2027-01-14');
  });

  it('reads the month first for a business in the United States', async () => {
    expect(await describeSearch(['JFK to LHR 3/4'], { locale: 'en-US' })).toBe(
      'JFK LHR 2027-03-04',
    );
  });
});

describe('a follow-up', () => {
  const LISBON = 'Flights from Manchester to Lisbon next Friday';

  it.each([
    [['fly to Rome tomorrow', 'from Leeds'], 'LBA CIA,FCO 2027-01-13'],
    [['fly to Rome tomorrow', 'leeds'], 'LBA CIA,FCO 2027-01-13'],
    [['I need a flight', 'Lisbon', 'Leeds', 'This weekend'], 'LBA LIS 2027-01-16'],
    [[LISBON, 'what about Saturday?'], 'MAN LIS 2027-01-16'],
    [[LISBON, 'how about Porto instead'], 'MAN OPO 2027-01-22'],
    [[LISBON, 'and back on the 28th'], 'LIS MAN 2027-01-28'],
    [[LISBON, 'thanks', 'from Leeds'], 'LBA LIS 2027-01-22'],
    [[LISBON, 'fly to Rome tomorrow'], 'Where are you flying from?'],
    [['Leeds to Portland tomorrow', 'Portland, Maine'], 'LBA PWM 2027-01-13'],
    [['Leeds to Portland tomorrow', 'the one in Oregon'], 'LBA PDX 2027-01-13'],
    [['Leeds to Narnia tomorrow', 'Lisbon'], 'LBA LIS 2027-01-13'],
    [['Leeds to Lisbon yesterday', 'tomorrow'], 'LBA LIS 2027-01-13'],
    [['Leeds to KEF tomorrow', 'Retry'], 'LBA KEF 2027-01-13'],
  ])('reads %j', async (texts, expectedSearch) => {
    expect(await describeSearch(texts)).toBe(expectedSearch);
  });
});

describe('a request that cannot be searched', () => {
  it.each([
    ['flights from Leeds', 'Where would you like to fly to?'],
    ['Leeds to Lisbon', 'Which day'],
    ['Leeds to Lisbon in March', 'Which day'],
    ['Leeds to Lisbon next week', 'Which day'],
    ['Leeds to Lisbon 31 February', 'Which day'],
    ['Leeds to Lisbon 31st February', 'Which day'],
    ['Leeds to Lisbon last Friday', 'Friday 8 January has passed'],
    ['Leeds to Lisbon 3 March 2020', '2020 has passed'],
    ['Leeds to Lisbon 3 March 2031', 'up to a year ahead'],
    ['Leeds to Narnia tomorrow', '“Narnia”'],
    ['fly to San Nowhere', '“San Nowhere”'],
    ['London to Heathrow tomorrow', 'leaving from London'],
  ])('answers "%s" with the cause', async (text, expectedText) => {
    expect(await describeSearch([text])).toContain(expectedText);
  });

  it('offers each city that an ambiguous name can mean', async () => {
    const { suggestions } = await runConversation(['Leeds to Portland tomorrow']);
    expect(suggestions).toEqual(['Portland, Oregon', 'Portland, Maine']);
  });

  it.each([
    'hello',
    'What can you do?',
    "What's the weather tomorrow?",
    'How do I say hi to Ben?',
    'I want to order pizza',
    'Tell me a nice joke',
    '🙂',
  ])('says what it can do in answer to "%s"', async text => {
    expect((await runConversation([text])).text).toContain('I can look up flights');
  });
});

describe('a search', () => {
  it("gives each flight its airports' time zones", async () => {
    expect((await runConversation(['JFK to LHR 3 March'])).flights).toMatchObject([
      {
        originTimeZone: 'America/New_York',
        destinationTimeZone: 'Europe/London',
      },
    ]);
  });

  it('gives each flight its day of arrival', async () => {
    expect((await runConversation(['JFK to LHR 3 March'])).flights).toMatchObject([
      { arrivalDayOffset: 1 },
    ]);
  });

  it('omits a flight that has departed', async () => {
    expect((await runConversation(['MAN to LIS today'])).flights).toMatchObject([
      { departAtMs: Date.parse('2027-01-12T11:10:00Z') },
    ]);
  });

  it('says that options are one way if a return date was given', async () => {
    expect((await runConversation(['MAN to LIS 3 to 10 March'])).text).toContain('one way');
  });

  it('reports a route without flights', async () => {
    expect((await runConversation(['Leeds to Lisbon tomorrow'])).searchResult).toBe('empty');
  });

  it('offers Retry if the source fails', async () => {
    expect(await runConversation(['Leeds to Reykjavik tomorrow'])).toMatchObject({
      searchResult: 'failed',
      suggestions: ['Retry'],
    });
  });

  it('shows no fare without a source', async () => {
    expect(await runConversation(['MAN to LIS tomorrow'], { flightSource: null })).toEqual({
      text: expect.stringContaining("Flight search isn't set up"),
      request: {},
    });
  });
});
