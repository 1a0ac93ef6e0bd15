import type { Timestamp } from 'firebase-admin/firestore';
import type { Business, User } from '../../../contracts/account/models';
import { getCollection } from '../database/documents';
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

export function getPushTokens({ firestore }: Dependencies) {
  return getCollection<PushRegistration>(firestore, 'pushTokens');
}
