import { getNotificationsPath } from '../../../../contracts/notifications/models';
import { getUserPath } from '../../../../contracts/paths';
import { deleteMatchingDocuments, deleteTree } from '../../database/deleteData';
import type { BusinessContext } from '../../dependencies';
import { getJobs } from '../../jobs/job';
import { eraseDocumentsData } from '../../pocket/documents/eraseUserData';
import { eraseMinutesData } from '../../pocket/minutes/eraseUserData';
import { eraseTeamData } from '../../team/eraseUserData';
import { listMembers } from '../collections';
import { removeMember } from '../removeMember';

/** Deletes colleagues' notifications that name or quote the user, sent or still queued. */
async function eraseAuthoredNotifications(context: BusinessContext, userId: string) {
  await deleteMatchingDocuments(getJobs(context).where('payload.content.authorId', '==', userId));
  for (const member of await listMembers(context)) {
    const notifications = context.firestore.collection(getNotificationsPath(member.id));
    await deleteMatchingDocuments(notifications.where('authorId', '==', userId));
  }
}

/** Removes the user's sign-in, name and private data. Shop records keep the opaque id. Safe to repeat. */
export async function eraseUser(context: BusinessContext, userId: string): Promise<void> {
  await removeMember(context, userId);
  await deleteTree(context, getUserPath(userId));
  await eraseTeamData(context, userId);
  await eraseMinutesData(context, userId);
  await eraseDocumentsData(context, userId);
  await eraseAuthoredNotifications(context, userId);
}
