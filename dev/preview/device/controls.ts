import type { Permission } from '../../../src/services/device/permissions';

/** Dispatching this event on window simulates a switch between Wi-Fi and mobile data. */
export const SWITCH_NETWORK_EVENT = 'tillside:switch-network';

/** Dispatching this event on window simulates the system taking the microphone. */
export const INTERRUPT_RECORDING_EVENT = 'tillside:interrupt-recording';

/** Returns the localStorage key of the PermissionStatus of permission. */
export function getPermissionStatusKey(permission: Permission): string {
  return `tillside:permission-status:${permission}`;
}

/** Returns the localStorage key of the PermissionStatus that a request yields (default: granted). */
export function getPermissionResponseKey(permission: Permission): string {
  return `tillside:permission-response:${permission}`;
}

/** Dispatch this on `window` as a CustomEvent whose `detail` is the text size, 2 for 200%. */
export const FONT_SCALE_EVENT = 'tillside:font-scale';
