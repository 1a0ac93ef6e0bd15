import type { OutboxEntry } from '../../../src/shared/redux/team/outboxSlice';
import { buildThreadItems, findFirstUnreadId } from '../../../src/view/screens/team/threadItems';
import { createTextMessage } from '../../support/teamMessages';

const first = createTextMessage('first', 10);
const own = createTextMessage('own', 20, { authorId: 'ben' });
const last = createTextMessage('last', 30);
const page = [last, own, first];

describe('buildThreadItems', () => {
  const queued = { message: createTextMessage('queued', 0), queuedAtMs: 5 };
  const listIds = (entry: OutboxEntry) =>
    buildThreadItems(page, [entry]).map(({ message }) => message.id);

  it('puts a pending entry after the stored messages', () => {
    expect(listIds({ ...queued, state: 'pending' })).toEqual(['first', 'own', 'last', 'queued']);
  });

  it('lists a pending entry once if the page has its message', () => {
    expect(listIds({ ...queued, message: own, state: 'pending' })).toEqual([
      'first',
      'own',
      'last',
    ]);
  });

  it('keeps a sent entry that the listener has yet to deliver', () => {
    expect(listIds({ ...queued, state: 'sent', sentAtMs: 31 })).toContain('queued');
  });

  it('omits a sent entry that is older than the page', () => {
    expect(listIds({ ...queued, state: 'sent', sentAtMs: 6 })).not.toContain('queued');
  });
});

describe('findFirstUnreadId', () => {
  it("skips the user's own messages", () => {
    expect(findFirstUnreadId(page, false, 'ben', { afterMs: 10, untilMs: 30 })).toBe('last');
  });

  it('ignores a message that arrived while the thread was open', () => {
    expect(findFirstUnreadId(page, false, 'ben', { afterMs: 10, untilMs: 20 })).toBeUndefined();
  });

  it('finds none while an older page may have unread messages', () => {
    expect(findFirstUnreadId(page, true, 'ben', { afterMs: 0, untilMs: 30 })).toBeUndefined();
  });
});
