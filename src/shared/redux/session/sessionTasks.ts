import { runCalls } from '../calls/runCalls';
import { runDutyService } from '../calls/runDutyService';
import { draftsRestored, type Drafts } from '../draftsSlice';
import { mediaCacheRestored } from '../media/mediaCacheSlice';
import { watchNotifications } from '../notifications/watchNotifications';
import { meetingTasks } from '../pocket/minutes/meetingTasks';
import { teamSessionTasks } from '../team/teamSessionTasks';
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
  persistUserState('mediaCache', state => state.mediaCache, mediaCacheRestored),
  ...teamSessionTasks,
];
