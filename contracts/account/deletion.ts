import { DAY_MS } from '../durations';
import type { User } from './models';

export const DELETION_GRACE_PERIOD_MS = 14 * DAY_MS;
export const DELETION_SCOPES = ['account', 'business'] as const;

export type DeletionScope = (typeof DELETION_SCOPES)[number];

type Member = Pick<User<unknown>, 'id' | 'role' | 'deletionRequestedAt'>;

/** Returns true if `user` is an owner and every other owner, if any, has asked to be deleted. */
export function isOnlyOwner(user: Member, members: readonly Member[]): boolean {
  const isRemainingOwner = (member: Member) =>
    member.role === 'owner' && member.deletionRequestedAt === null;
  return (
    user.role === 'owner' &&
    !members.some(member => member.id !== user.id && isRemainingOwner(member))
  );
}
