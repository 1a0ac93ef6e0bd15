import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/environment';
import { checkIndexes } from '../../test/support/backend/checkIndexes';

export default function checkQueriedIndexes(): Promise<void> {
  return checkIndexes(`${LOOPBACK_HOST}:${PORTS.firestore}`, PROJECT_ID);
}
