import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import { DAY_MS } from '../../../contracts/durations';
import {
  getNotificationsPath,
  isNotificationEnabled,
  type NotificationContent,
  type UserNotification,
} from '../../../contracts/notifications/models';
import { isManagerRole } from '../../../contracts/roles';
import { getPushTokens, listMembers, type StoredUser } from '../account/collections';
import { getCollection, getTimestamp } from '../database/documents';
import type { BusinessContext } from '../dependencies';
import { enqueueJob, type Job } from '../jobs/job';
import { truncateText } from '../text/truncateText';

const NOTIFICATION_LIFETIME_MS = 7 * DAY_MS;
const MAX_BODY_LENGTH = 180;

/** User ids, or a group. `onDutyOrManagers` is the managers when nobody is on duty. */
export type Audience = string[] | 'managers' | 'onDutyOrManagers';

function selectAudience(members: StoredUser[], audience: Audience): StoredUser[] {
  if (Array.isArray(audience)) {
    return members.filter(member => audience.includes(member.id));
  }
  const onDutyMembers = members.filter(member => member.onDuty);
  return audience === 'onDutyOrManagers' && onDutyMembers.length > 0
    ? onDutyMembers
    : members.filter(member => isManagerRole(member.role));
}

async function notifyUser(context: BusinessContext, userId: string, content: NotificationContent) {
  const { clock, firestore, pushGateway } = context;
  const notificationRef = getCollection<UserNotification<Timestamp>>(
    firestore,
    getNotificationsPath(userId),
  ).doc(content.id);
  const [existing, pushTokens] = await Promise.all([
    notificationRef.get(),
    getPushTokens(context).where('userId', '==', userId).get(),
  ]);
  if (!existing.exists) {
    await notificationRef.set({
      ...content,
      createdAt: getTimestamp(clock),
      expiresAt: getTimestamp(clock, NOTIFICATION_LIFETIME_MS),
    });
  }
  await pushGateway.send(userId, { ...content, tokens: pushTokens.docs.map(token => token.id) });
}

export const notifyUsersJob: Job<{ audience: Audience; content: NotificationContent }> = {
  name: 'notifyUsers',
  async run({ audience, content }, context) {
    const members = await listMembers(context);
    const recipients = selectAudience(members, audience).filter(member =>
      isNotificationEnabled(member.notificationPreferences, content.kind),
    );
    await Promise.all(recipients.map(recipient => notifyUser(context, recipient.id, content)));
  },
};

/** Once `transaction` commits, notifies each member of `audience` who has not disabled the kind. */
export function notifyUsers(
  context: BusinessContext,
  transaction: Transaction,
  audience: Audience,
  content: NotificationContent,
): void {
  const body = truncateText(content.body, MAX_BODY_LENGTH);
  enqueueJob(context, transaction, notifyUsersJob, { audience, content: { ...content, body } });
}
