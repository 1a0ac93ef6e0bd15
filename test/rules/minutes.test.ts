import { doc, getDoc, where } from 'firebase/firestore';
import { getMinutesPath, getTranscriptsPath } from '../../contracts/pocket/minutes/models';
import { describeAccess } from '../support/rules/describeAccess';
import { BUSINESS_ID, getFirestoreAs } from '../support/rules/rulesEnvironment';

const ownerOnly = {
  data: { ownerId: 'staff' },
  listFilters: [where('ownerId', '==', 'staff')],
  allowed: { get: ['staff'], list: ['staff'] } as const,
};

describeAccess('minutes', {
  ...ownerOnly,
  path: `${getMinutesPath(BUSINESS_ID)}/minutes-1`,
});

describeAccess('a transcript', {
  ...ownerOnly,
  path: `${getTranscriptsPath(BUSINESS_ID, 'minutes-1')}/0`,
});

describe('minutes that do not exist', () => {
  const path = `${getMinutesPath(BUSINESS_ID)}/absent`;

  it('read as absent for a member', async () => {
    expect((await getDoc(doc(getFirestoreAs('staff'), path))).exists()).toBe(false);
  });

  it('are denied to another business', async () => {
    await expect(getDoc(doc(getFirestoreAs('otherBusiness'), path))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});
