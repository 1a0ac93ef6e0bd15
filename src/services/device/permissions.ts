export type Permission = 'camera' | 'microphone' | 'notifications';

/** `undetermined`: request shows the system prompt. `blocked`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'blocked';

export interface Permissions {
  getStatus(permission: Permission): Promise<PermissionStatus>;
  /** Shows the system prompt. Android stays `undetermined` after a first refusal. */
  request(permission: Permission): Promise<PermissionStatus>;
  /** Asks to route calls to Bluetooth headsets, where the system requires that. Calls work without it. */
  requestHeadsetAccess(): Promise<void>;
  openSettings(): Promise<void>;
  /** True if Android 14 or later withholds the permission to show a call over the lock screen. */
  isFullScreenRingBlocked(): Promise<boolean>;
  /** Opens the only system page that can grant that permission. */
  openFullScreenRingSettings(): Promise<void>;
}
