import type { Business, User } from '../../../contracts/account/models';
import type { Role } from '../../../contracts/roles';

export const business: Business = {
  id: 'cafe',
  name: 'Harbour Lane Cafe',
  timeZone: 'Europe/London',
  currency: 'GBP',
  locale: 'en-GB',
  tillIds: ['till-1'],
  bookingCapacity: 1,
  deletionRequestedAt: null,
};

function createUser(id: string, displayName: string, role: Role): User {
  return {
    id,
    businessId: business.id,
    role,
    displayName,
    onDuty: false,
    notificationPreferences: {},
    deletionRequestedAt: null,
  };
}

export const owner = createUser('maya', 'Maya Adams', 'owner');
export const manager = createUser('dan', 'Dan Cole', 'manager');
export const staff = createUser('ben', 'Ben Okafor', 'staff');
export const colleague = createUser('priya', 'Priya Shah', 'staff');
