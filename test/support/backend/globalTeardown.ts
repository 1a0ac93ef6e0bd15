import { checkIndexes } from './checkIndexes';

/** `firebase emulators:exec` sets both variables. The S3 adapter's test also runs without it. */
export default async function checkQueriedIndexes(): Promise<void> {
  const { FIRESTORE_EMULATOR_HOST: host, GCLOUD_PROJECT: projectId } = process.env;
  if (host && projectId) {
    await checkIndexes(host, projectId);
  }
}
