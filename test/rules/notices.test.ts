import { getNoticesPath } from '../../contracts/notices/models';
import { describeAccess } from '../support/rules/describeAccess';
import { BUSINESS_ID, MEMBERS } from '../support/rules/rulesEnvironment';

describeAccess('a notice', {
  path: `${getNoticesPath(BUSINESS_ID)}/notice-1`,
  data: { authorId: 'manager', recipientIds: ['staff', 'secondStaff'], ackUserIds: [] },
  changes: { ackUserIds: ['staff'] },
  allowed: { get: MEMBERS, list: MEMBERS },
});
