import { draftsRestored, type Drafts } from '../draftsSlice';
import { persistUserState } from './persistUserState';
import { registerPushToken } from './registerPushToken';
import type { SessionTask } from './sessionTask';
import { watchMembership } from './watchMembership';

export const sessionTasks: SessionTask[] = [
  watchMembership,
  registerPushToken,
  persistUserState<Drafts>('drafts', state => state.drafts, draftsRestored),
];
