import { Platform } from 'react-native';
import {
  canUseFullScreenIntent,
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { Permission, Permissions, PermissionStatus } from '../permissions';

const ANDROID_12_API_LEVEL = 31;

const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'blocked',
  unavailable: 'blocked',
};

function getNativePermission(permission: 'camera' | 'microphone') {
  const nativePermissions =
    Platform.OS === 'ios'
      ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
      : { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };
  return nativePermissions[permission];
}

async function checkNativeStatus(permission: Permission): Promise<NativeStatus> {
  return permission === 'notifications'
    ? (await checkNotifications()).status
    : check(getNativePermission(permission));
}

async function requestNativeStatus(permission: Permission): Promise<NativeStatus> {
  return permission === 'notifications'
    ? (await requestNotifications(['alert', 'badge', 'sound'])).status
    : request(getNativePermission(permission));
}

export function createNativePermissions(): Permissions {
  // On Android only a request reveals `blocked`; a check reports it as `denied`.
  const lastResponses = new Map<Permission, PermissionStatus>();

  return {
    async getStatus(permission) {
      const status = STATUS_BY_NATIVE_STATUS[await checkNativeStatus(permission)];
      const isBlocked = status === 'undetermined' && lastResponses.get(permission) === 'blocked';
      return isBlocked ? 'blocked' : status;
    },
    async request(permission) {
      const status = STATUS_BY_NATIVE_STATUS[await requestNativeStatus(permission)];
      lastResponses.set(permission, status);
      return status;
    },
    async requestHeadsetAccess() {
      if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
        await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
      }
    },
    openSettings: () => openSettings('application'),
    isFullScreenRingBlocked: async () =>
      Platform.OS === 'android' && !(await canUseFullScreenIntent()),
    openFullScreenRingSettings: () => openSettings('fullscreen'),
  };
}
