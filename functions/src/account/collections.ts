import type { Timestamp } from 'firebase-admin/firestore';
import type { Business, User } from '../../../contracts/account/models';
import { getCollection, requireData } from '../database/documents';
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
