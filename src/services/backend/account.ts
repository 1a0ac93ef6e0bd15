import type { Business, User } from '../../../contracts/account/models';
import { getBusinessPath, getUserPath } from '../../../contracts/paths';
import type { DocumentSource, QuerySource } from './backend';

export function getUserSource(userId: string): DocumentSource<User> {
  return { path: getUserPath(userId) };
}

export function getBusinessSource(businessId: string): DocumentSource<Business> {
  return { path: getBusinessPath(businessId) };
}

export function getMembersSource(businessId: string): QuerySource<User> {
  return { path: 'users', where: [['businessId', '==', businessId]] };
}
