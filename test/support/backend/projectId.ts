/**
 * Returns the emulator project of one Jest worker. The emulator locks a whole collection for a query
 * in a transaction, so workers that shared a project would abort each other's transactions.
 */
export function getProjectId(workerId = Number(process.env.JEST_WORKER_ID)): string {
  return `${process.env.GCLOUD_PROJECT}-${workerId}`;
}
