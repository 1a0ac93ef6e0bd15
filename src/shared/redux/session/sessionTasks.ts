import { runCalls } from '../calls/runCalls';
import { runDutyService } from '../calls/runDutyService';
import { draftsRestored, type Drafts } from '../draftsSlice';
import { watchNotifications } from '../notifications/watchNotifications';
import { meetingTasks } from '../pocket/minutes/meetingTasks';
import { persistUserState } from './persistUserState';
import { registerPushToken } from './registerPushToken';
import type { SessionTask } from './sessionTask';
import { watchMembership } from './watchMembership';

export const sessionTasks: SessionTask[] = [
  watchMembership,
  registerPushToken,
  watchNotifications,
  runCalls,
  runDutyService,
  ...meetingTasks,
  persistUserState<Drafts>('drafts', state => state.drafts, draftsRestored),
];
