export const ALL_ROLES = ['staff', 'manager', 'owner'] as const;

export type Role = (typeof ALL_ROLES)[number];

export const MANAGER_ROLES: readonly Role[] = ['manager', 'owner'];

/** Returns true for a manager and for an owner, who has every right of a manager. */
export function isManagerRole(role: Role): boolean {
  return MANAGER_ROLES.includes(role);
}
