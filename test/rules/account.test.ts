import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { getNotificationsPath, NOTIFICATION_KINDS } from '../../contracts/notifications/models';
import { getBusinessPath, getUserPath } from '../../contracts/paths';
import { describeAccess } from '../support/rules/describeAccess';
import {
  buildUser,
  BUSINESS_ID,
  getFirestoreAs,
  MEMBERS,
  OTHER_BUSINESS_ID,
  seedDocuments,
  type Actor,
} from '../support/rules/rulesEnvironment';

function getOwnUserRef(actor: Actor) {
  return doc(getFirestoreAs(actor), getUserPath(actor));
}

describeAccess('a business', {
  path: getBusinessPath(BUSINESS_ID),
  data: { name: 'Corner Cafe' },
  changes: { plan: 'premium' },
  allowed: { get: MEMBERS },
});

describeAccess('the profile of a staff member', {
  path: getUserPath('staff'),
  data: buildUser('staff', 'staff'),
  changes: { displayName: 'Sam' },
  listFilters: [where('businessId', '==', BUSINESS_ID)],
  allowed: { get: MEMBERS, list: MEMBERS, update: ['staff'] },
});

describeAccess('a notification for a staff member', {
  path: `${getNotificationsPath('staff')}/notification-1`,
  data: { title: 'Zoë needs a person' },
  allowed: { get: ['staff'], list: ['staff'] },
});

describe('a write to the own profile', () => {
  it('may set a preference for every notification kind', async () => {
    const notificationPreferences = Object.fromEntries(
      NOTIFICATION_KINDS.map(kind => [kind, false]),
    );

    await assertSucceeds(updateDoc(getOwnUserRef('staff'), { notificationPreferences }));
  });

  it.each([
    ['a role', { role: 'owner' }],
    ['a businessId', { businessId: OTHER_BUSINESS_ID }],
    ['onDuty', { onDuty: true }],
    ['deletionRequestedAt', { deletionRequestedAt: new Date() }],
    ['an unknown field', { plan: 'premium' }],
    ['a role together with a valid name', { displayName: 'Sam', role: 'owner' }],
    ['a blank name', { displayName: '  ' }],
    ['a name of 81 characters', { displayName: 'a'.repeat(81) }],
    ['no name', { displayName: deleteField() }],
    ['an unknown notification kind', { notificationPreferences: { newsletter: true } }],
    ['a preference that is not a boolean', { notificationPreferences: { call: 'off' } }],
  ])('is denied with %s', async (_description, changes) => {
    await assertFails(updateDoc(getOwnUserRef('staff'), changes));
  });
});

describe('membership', () => {
  it('lets a user with no membership find that out', async () => {
    const snapshot = await getDoc(getOwnUserRef('noMembership'));

    expect(snapshot.exists()).toBe(false);
  });

  it('cannot be created by the user', async () => {
    await assertFails(setDoc(getOwnUserRef('noMembership'), buildUser('noMembership', 'staff')));
  });

  it("denies an owner a change of a member's role", async () => {
    const staffRef = doc(getFirestoreAs('owner'), getUserPath('staff'));

    await assertFails(updateDoc(staffRef, { role: 'manager' }));
  });

  it('denies a list of the users of every business', async () => {
    await assertFails(getDocs(collection(getFirestoreAs('owner'), 'users')));
  });

  it.each([getBusinessPath(BUSINESS_ID), `${getNotificationsPath('staff')}/notification-1`])(
    'denies a removed member with a valid token a read of %s',
    async path => {
      await seedDocuments({ [path]: {}, [getUserPath('staff')]: null });

      await assertFails(getDoc(doc(getFirestoreAs('staff'), path)));
    },
  );
});
