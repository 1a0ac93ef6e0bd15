import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import type { Business, User } from '../../../contracts/account/models';
import { getCollection, listData, requireData } from '../database/documents';
import type { BusinessContext, Dependencies } from '../dependencies';
import type { PushRegistration } from '../ports/pushGateway';

export type StoredUser = User<Timestamp>;
export type StoredBusiness = Business<Timestamp>;

export function getUsers({ firestore }: Dependencies) {
  return getCollection<StoredUser>(firestore, 'users');
}

export function getMembersQuery(context: BusinessContext) {
  return getUsers(context).where('businessId', '==', context.businessId);
}

export async function listMembers(context: BusinessContext): Promise<StoredUser[]> {
  return listData(await getMembersQuery(context).get());
}

/** Resolves to undefined unless `userId` is a member of the business. */
export async function findMember(
  context: BusinessContext,
  userId: string,
  transaction?: Transaction,
): Promise<StoredUser | undefined> {
  const userRef = getUsers(context).doc(userId);
  const user = (await (transaction ? transaction.get(userRef) : userRef.get())).data();
  return user?.businessId === context.businessId ? user : undefined;
}

export function getBusinesses({ firestore }: Dependencies) {
  return getCollection<StoredBusiness>(firestore, 'businesses');
}

export function getBusinessRef(context: BusinessContext) {
  return getBusinesses(context).doc(context.businessId);
}

export async function readBusiness(context: BusinessContext): Promise<StoredBusiness> {
  return requireData(await getBusinessRef(context).get());
}

export function getPushTokens({ firestore }: Dependencies) {
  return getCollection<PushRegistration>(firestore, 'pushTokens');
}
