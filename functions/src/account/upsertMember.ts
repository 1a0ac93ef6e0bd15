import { randomUUID } from 'node:crypto';
import type { Auth } from 'firebase-admin/auth';
import { z } from 'zod';
import { displayNameSchema, emailSchema } from '../../../contracts/account/models';
import { idSchema } from '../../../contracts/ids';
import { ALL_ROLES } from '../../../contracts/roles';
import { enqueueJob } from '../jobs/job';
import { removeNoticeRecipientJob } from '../notices/removeNoticeRecipient';
import { PlatformError } from '../platform/platformError';
import { definePlatformRoute } from '../platform/platformRoute';
import { getUsers, type StoredUser } from './collections';
import { assertNotErased } from './deletion/tombstones';

const memberSchema = z.object({
  memberId: idSchema,
  email: emailSchema,
  role: z.enum(ALL_ROLES),
  /** Applied at creation only, because the member can edit it on the phone. */
  displayName: displayNameSchema,
  /** Applied at creation only. Without it, the member sets one through "Forgot password?". */
  password: z.string().min(8).max(128).optional(),
});

async function upsertAuthUser(
  auth: Auth,
  { memberId: uid, email, password = randomUUID() }: z.output<typeof memberSchema>,
) {
  const { users } = await auth.getUsers([{ uid }]);
  try {
    if (users.length === 0) {
      await auth.createUser({ uid, email, password });
    } else if (users[0]?.email !== email) {
      await auth.updateUser(uid, { email });
    }
  } catch (error) {
    const [emailOwner] = (await auth.getUsers([{ email }])).users;
    if (!emailOwner) {
      throw error;
    }
    // If the owner is `uid`, a concurrent copy of this request has already made the change.
    if (emailOwner.uid !== uid) {
      throw new PlatformError(
        409,
        'email_in_use',
        `The email of member "${uid}" belongs to another user`,
      );
    }
  }
}

function assertSameBusiness(user: StoredUser | undefined, businessId: string): void {
  if (user && user.businessId !== businessId) {
    throw new PlatformError(
      409,
      'member_of_other_business',
      `Member "${user.id}" belongs to another business`,
    );
  }
}

export const upsertMemberRoute = definePlatformRoute({
  schema: memberSchema,
  async handle(member, context) {
    const { businessId } = context;
    const { memberId, role, displayName } = member;
    const userRef = getUsers(context).doc(memberId);
    assertSameBusiness((await userRef.get()).data(), businessId);
    await assertNotErased(context, 'account', memberId);
    await upsertAuthUser(context.auth, member);

    await context.firestore.runTransaction(async transaction => {
      const existing = (await transaction.get(userRef)).data();
      assertSameBusiness(existing, businessId);
      const newUser = {
        id: memberId,
        businessId,
        displayName,
        onDuty: false,
        notificationPreferences: {},
        deletionRequestedAt: null,
      };
      transaction.set(userRef, { ...newUser, ...existing, role });
      if (existing?.role === 'staff' && role !== 'staff') {
        enqueueJob(context, transaction, removeNoticeRecipientJob, { userId: memberId });
      }
    });
  },
});
