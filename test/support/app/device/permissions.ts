import type { Permission, PermissionStatus } from '../../../../src/services/device/permissions';

/** Each permission starts undetermined, and a request grants it unless setResponse says otherwise. */
export function createFakePermissions() {
  const statuses = new Map<Permission, PermissionStatus>();
  const responses = new Map<Permission, PermissionStatus>();
  const getStatus = async (permission: Permission) => statuses.get(permission) ?? 'undetermined';

  return {
    getStatus,
    request: jest.fn(async (permission: Permission) => {
      if ((await getStatus(permission)) === 'undetermined') {
        statuses.set(permission, responses.get(permission) ?? 'granted');
      }
      return getStatus(permission);
    }),
    requestHeadsetAccess: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    isFullScreenRingBlocked: jest.fn(async () => false),
    openFullScreenRingSettings: jest.fn(async () => {}),
    setStatus: (permission: Permission, status: PermissionStatus) => {
      statuses.set(permission, status);
    },
    setResponse: (permission: Permission, status: PermissionStatus) => {
      responses.set(permission, status);
    },
  };
}
