import { checkIndexes } from './checkIndexes';
import { getProjectId } from './projectId';

/** `firebase emulators:exec` sets the host. The S3 adapter's test also runs without it. */
export default async function checkQueriedIndexes(config: { maxWorkers: number }): Promise<void> {
  const host = process.env.FIRESTORE_EMULATOR_HOST;
  for (let workerId = 1; host && workerId <= config.maxWorkers; workerId++) {
    await checkIndexes(host, getProjectId(workerId));
  }
}
