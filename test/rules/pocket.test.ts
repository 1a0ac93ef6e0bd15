import { where } from 'firebase/firestore';
import { getDocumentsPath, getStockIntakesPath } from '../../contracts/pocket/models';
import { describeAccess } from '../support/rules/describeAccess';
import { BUSINESS_ID, MEMBERS } from '../support/rules/rulesEnvironment';

const documentPath = `${getDocumentsPath(BUSINESS_ID)}/document-1`;

describeAccess('a stock intake', {
  path: `${getStockIntakesPath(BUSINESS_ID)}/intake-1`,
  data: { state: 'posted', postedBy: 'staff', lines: [] },
  allowed: { get: MEMBERS, list: MEMBERS },
});

describeAccess('a handwritten document', {
  path: documentPath,
  data: { ownerId: 'staff', title: 'Menu ideas' },
  listFilters: [where('ownerId', '==', 'staff')],
  allowed: { get: ['staff'], list: ['staff'] },
});

describeAccess('the document of a removed member, listed without a filter', {
  path: documentPath,
  data: { ownerId: 'noMembership', title: 'Menu ideas' },
  allowed: {},
});
