import type { Transaction } from 'firebase-admin/firestore';
import type { BusinessContext } from '../dependencies';
import { PlatformError } from '../platform/platformError';
import { findMember, type StoredUser } from './collections';

/** Resolves to the member whom a platform request names, or rejects with `unknown_member`. */
export async function requireMember(
  context: BusinessContext,
  memberId: string,
  transaction?: Transaction,
): Promise<StoredUser> {
  const member = await findMember(context, memberId, transaction);
  if (!member) {
    throw new PlatformError(404, 'unknown_member', `The business has no member "${memberId}"`);
  }
  return member;
}
