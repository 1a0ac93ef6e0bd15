import { where } from 'firebase/firestore';
import { getCallSessionsPath } from '../../contracts/calls/models';
import { describeAccess } from '../support/rules/describeAccess';
import { BUSINESS_ID } from '../support/rules/rulesEnvironment';

describeAccess('a call session', {
  path: `${getCallSessionsPath(BUSINESS_ID)}/call-1`,
  data: {
    state: 'active',
    answeredBy: 'staff',
    // The last two were recipients and have since left the business.
    recipientIds: ['manager', 'staff', 'otherBusiness', 'noMembership'],
  },
  changes: { offer: { revision: 2, sdp: 'offer' } },
  listFilters: [where('recipientIds', 'array-contains', 'staff')],
  allowed: { get: ['manager', 'staff'], list: ['staff'] },
});
