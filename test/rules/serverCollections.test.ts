import { describeAccess } from '../support/rules/describeAccess';
import { BUSINESS_ID } from '../support/rules/rulesEnvironment';

for (const collectionPath of [
  'jobs',
  'pushTokens',
  'platformEvents',
  'tombstones',
  'transcriptionTasks',
  'collectionWithoutRule',
]) {
  describeAccess(`a document in ${collectionPath}`, {
    path: `${collectionPath}/document-1`,
    data: { businessId: BUSINESS_ID, userId: 'staff' },
    allowed: {},
  });
}
