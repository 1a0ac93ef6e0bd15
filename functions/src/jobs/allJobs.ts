import { accountJobs } from '../account';
import { callsJobs } from '../calls';
import { inboxJobs } from '../inbox';
import { noticeJobs } from '../notices';
import { notifyUsersJob } from '../notifications/notifyUsers';
import { sendPlatformEventJob } from '../platform/sendPlatformEvent';
import { pocketJobs } from '../pocket';
import { minutesJobs } from '../pocket/minutes';
import { shopJobs } from '../shop';
import type { Job } from './job';

export const allJobs: Job<unknown>[] = [
  notifyUsersJob,
  sendPlatformEventJob,
  ...accountJobs,
  ...callsJobs,
  ...inboxJobs,
  ...pocketJobs,
  ...minutesJobs,
  ...shopJobs,
  ...noticeJobs,
];
