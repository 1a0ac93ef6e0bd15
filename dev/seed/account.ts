import type { Role } from '../../contracts/roles';
import { getUsers } from '../../functions/src/account/collections';
import { callPlatform } from '../simulator/client';
import { localDependencies } from './admin';
import { CAFE, getMemberEmail, TEST_PASSWORD } from './data/shops';

export interface Login {
  email: string;
  password: string;
}

export interface Member extends Login {
  id: string;
  displayName: string;
  role: Role;
}

export type MemberKey = 'owner' | 'manager' | 'ben' | 'priya' | 'jo';

export interface ShopIdentity {
  businessId: string;
  /** Appended to the local part of each member's e-mail address, which must be unique. */
  emailSuffix: string;
}

/** A provisioned business. `ben`, `priya` and `jo` are the first three elements of `staff`. */
export interface Shop extends ShopIdentity, Record<MemberKey, Member> {
  staff: Member[];
}

export async function addMember(
  { businessId, emailSuffix }: ShopIdentity,
  displayName: string,
  role: Role,
): Promise<Member> {
  const firstName = displayName.replace(/ .*/, '').toLowerCase();
  const id = `${businessId}-${firstName}`;
  const fields = {
    displayName,
    role,
    email: getMemberEmail(firstName, emailSuffix),
    password: TEST_PASSWORD,
  };
  await callPlatform('member.upsert', businessId, { memberId: id, ...fields });
  return { id, ...fields };
}

/** Provisions the cafe with an owner, a manager and three staff, all off duty, and no other data. */
export async function provisionShop(identity: ShopIdentity): Promise<Shop> {
  await callPlatform('business.upsert', identity.businessId, CAFE);
  const owner = await addMember(identity, 'Maya Adams', 'owner');
  const manager = await addMember(identity, 'Daniel Reyes', 'manager');
  const ben = await addMember(identity, 'Ben Okafor', 'staff');
  const priya = await addMember(identity, 'Priya Shah', 'staff');
  const jo = await addMember(identity, 'Jo Kowalski', 'staff');
  return { ...identity, owner, manager, ben, priya, jo, staff: [ben, priya, jo] };
}

export async function setOnDuty(member: Member, onDuty: boolean): Promise<void> {
  await getUsers(localDependencies).doc(member.id).update({ onDuty });
}

/** Creates a user who can authenticate but has no membership document. */
export async function createNonMember(emailSuffix: string): Promise<Login> {
  const login = { email: getMemberEmail('noah', emailSuffix), password: TEST_PASSWORD };
  await localDependencies.auth.createUser(login);
  return login;
}

/** Appends four more members to `shop.staff` and puts the day's shift on duty. */
export async function seedAccount(shop: Shop): Promise<void> {
  for (const displayName of ['Sam Turner', 'Elena Rossi', 'Kofi Mensah', 'Ruby Clarke']) {
    shop.staff.push(await addMember(shop, displayName, 'staff'));
  }
  await Promise.all([shop.owner, shop.ben, shop.priya].map(member => setOnDuty(member, true)));
}
