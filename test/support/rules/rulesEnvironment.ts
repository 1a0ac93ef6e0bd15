import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch, type DocumentData } from 'firebase/firestore';
import type { User } from '../../../contracts/account/models';
import type { Role } from '../../../contracts/roles';

export const BUSINESS_ID = 'cafe';
export const OTHER_BUSINESS_ID = 'florist';

/** An actor's name is also its user id. `otherBusiness` is the owner of OTHER_BUSINESS_ID. */
export const MANAGERS = ['owner', 'manager'] as const;
export const MEMBERS = [...MANAGERS, 'staff', 'secondStaff'] as const;
export const ACTORS = [...MEMBERS, 'otherBusiness', 'noMembership', 'signedOut'] as const;

export type Actor = (typeof ACTORS)[number];

export function buildUser(id: Actor, role: Role, businessId = BUSINESS_ID): User {
  return {
    id,
    businessId,
    role,
    displayName: id,
    onDuty: false,
    notificationPreferences: {},
    deletionRequestedAt: null,
  };
}

const MEMBERSHIPS = {
  'users/owner': buildUser('owner', 'owner'),
  'users/manager': buildUser('manager', 'manager'),
  'users/staff': buildUser('staff', 'staff'),
  'users/secondStaff': buildUser('secondStaff', 'staff'),
  'users/otherBusiness': buildUser('otherBusiness', 'owner', OTHER_BUSINESS_ID),
};

let environment: RulesTestEnvironment;

/** Returns a client that is signed in as `actor`. */
export function getFirestoreAs(actor: Actor) {
  const context =
    actor === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(actor);
  return context.firestore();
}

/** Writes documents as the server does, bypassing the rules. A null value deletes the document. */
export function seedDocuments(dataByPath: Record<string, DocumentData | null>): Promise<void> {
  return environment.withSecurityRulesDisabled(context => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    for (const [path, data] of Object.entries(dataByPath)) {
      if (data === null) {
        batch.delete(doc(firestore, path));
      } else {
        batch.set(doc(firestore, path), data);
      }
    }
    return batch.commit();
  });
}

// Each test file that imports this module has its own project, so files can run in parallel.
beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID()}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
});

beforeEach(async () => {
  await environment.clearFirestore();
  await seedDocuments(MEMBERSHIPS);
});

afterAll(() => environment.cleanup());
