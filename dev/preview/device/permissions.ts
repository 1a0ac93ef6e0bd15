import type {
  Permission,
  Permissions,
  PermissionStatus,
} from '../../../src/services/device/permissions';
import { getPermissionResponseKey, getPermissionStatusKey } from './controls';

const PERMISSIONS: Permission[] = ['camera', 'microphone', 'notifications'];

function readStatus(key: string): PermissionStatus | null {
  return localStorage.getItem(key) as PermissionStatus | null;
}

async function getStatus(permission: Permission): Promise<PermissionStatus> {
  return readStatus(getPermissionStatusKey(permission)) ?? 'undetermined';
}

export const browserPermissions: Permissions = {
  getStatus,
  async request(permission) {
    if ((await getStatus(permission)) === 'undetermined') {
      const response = readStatus(getPermissionResponseKey(permission)) ?? 'granted';
      localStorage.setItem(getPermissionStatusKey(permission), response);
    }
    return getStatus(permission);
  },
  requestHeadsetAccess: async () => {},
  isFullScreenRingBlocked: async () => false,
  openFullScreenRingSettings: async () => {},
  /** Simulates a user who grants each blocked permission in system settings and returns. */
  async openSettings() {
    PERMISSIONS.map(getPermissionStatusKey)
      .filter(key => readStatus(key) === 'blocked')
      .forEach(key => localStorage.setItem(key, 'granted'));
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
