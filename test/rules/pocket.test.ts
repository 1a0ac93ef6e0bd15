import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, where } from 'firebase/firestore';
import { getDocumentsPath, getStockIntakesPath } from '../../contracts/pocket/models';
import { describeAccess } from '../support/rules/describeAccess';
import { BUSINESS_ID, getFirestoreAs, MEMBERS } from '../support/rules/rulesEnvironment';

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

describe('a handwritten document that does not exist', () => {
  it('can be read by a member', async () => {
    await assertSucceeds(getDoc(doc(getFirestoreAs('staff'), documentPath)));
  });

  it('is denied to another business', async () => {
    await assertFails(getDoc(doc(getFirestoreAs('otherBusiness'), documentPath)));
  });
});
