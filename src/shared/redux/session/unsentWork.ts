import { formatCount } from '../../utils/formatText';
import { selectLocalMeetings } from '../pocket/minutes/meetingsSlice';
import type { RootState } from '../rootReducer';
import { selectUnsentMessageCount } from '../team/outboxSlice';

/** Describes, in the user's words, everything that sign-out would delete from the phone. */
export function listUnsentWork(state: RootState): string[] {
  const counts: [count: number, noun: string][] = [
    [selectUnsentMessageCount(state), 'team message'],
    [Object.keys(state.drafts).length, 'draft'],
    [selectLocalMeetings(state).length, 'meeting recording'],
  ];
  return counts.filter(([count]) => count > 0).map(([count, noun]) => formatCount(count, noun));
}
