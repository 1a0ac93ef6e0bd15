import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { getBusinessPath } from '../../../../contracts/paths';
import { deleteMatchingDocuments, deleteTree } from '../../database/deleteData';
import type { BusinessContext } from '../../dependencies';
import { getJobs } from '../../jobs/job';
import { listMembers } from '../collections';
import { removeMember } from '../removeMember';
import { syncPushTokenJob } from '../syncPushToken';

/** Returns true for a job that tells the platform which records to erase. It holds only ids. */
function isErasureJob(job: DocumentSnapshot): boolean {
  return job.get('name') === syncPushTokenJob.name || job.get('payload.type') === 'member.erased';
}

/** Removes the business with its members, documents, media and queued work. Safe to repeat. */
export async function eraseBusiness(context: BusinessContext): Promise<void> {
  const { businessId, firestore } = context;
  for (const member of await listMembers(context)) {
    await removeMember(context, member.id);
  }

  // A queued job can hold text or write data again.
  const jobs = await getJobs(context).where('businessId', '==', businessId).get();
  await Promise.all(jobs.docs.filter(job => !isErasureJob(job)).map(job => job.ref.delete()));
  await deleteMatchingDocuments(
    firestore.collection('platformEvents').where('businessId', '==', businessId),
  );
  await deleteTree(context, getBusinessPath(businessId));
}
