import { Platform } from 'react-native';
import {
  canUseFullScreenIntent,
  check,
  openSettings,
  request,
  requestNotifications,
} from 'react-native-permissions';
import { createNativePermissions } from '../../../src/services/device/native/permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

it.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
] as const)('maps the native status %s to %s', async (nativeStatus, expectedStatus) => {
  jest.mocked(check).mockResolvedValue(nativeStatus);
  expect(await createNativePermissions().getStatus('camera')).toBe(expectedStatus);
});

it.each([
  ['ios', 'ios.permission.MICROPHONE'],
  ['android', 'android.permission.RECORD_AUDIO'],
] as const)('requests the microphone on %s as %s', async (platform, expectedPermission) => {
  Platform.OS = platform;
  await createNativePermissions().request('microphone');
  expect(request).toHaveBeenLastCalledWith(expectedPermission);
});

it('requests alerts, badges and sounds for notifications', async () => {
  await createNativePermissions().request('notifications');
  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'badge', 'sound']);
});

it.each([
  ['blocked', 'denied'],
  ['granted', 'granted'],
] as const)(
  'reports %s when a check returns %s after a blocked request',
  async (expectedStatus, nativeStatus) => {
    const permissions = createNativePermissions();
    jest.mocked(request).mockResolvedValue('blocked');
    await permissions.request('camera');
    jest.mocked(check).mockResolvedValue(nativeStatus);
    expect(await permissions.getStatus('camera')).toBe(expectedStatus);
  },
);

it.each([
  ['android', 31, [['android.permission.BLUETOOTH_CONNECT']]],
  ['android', 30, []],
  ['ios', 31, []],
] as const)('requests headset access on %s %d as %j', async (platform, version, expectedCalls) => {
  Platform.OS = platform;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  jest.mocked(request).mockClear();
  await createNativePermissions().requestHeadsetAccess();
  expect(jest.mocked(request).mock.calls).toEqual(expectedCalls);
});

it.each([
  ['android', false, true],
  ['android', true, false],
  ['ios', false, false],
] as const)(
  'on %s maps canUseFullScreenIntent %s to isFullScreenRingBlocked %s',
  async (platform, canUse, expectedResult) => {
    Platform.OS = platform;
    jest.mocked(canUseFullScreenIntent).mockResolvedValue(canUse);
    expect(await createNativePermissions().isFullScreenRingBlocked()).toBe(expectedResult);
  },
);

it('opens the system page for full-screen notifications', async () => {
  await createNativePermissions().openFullScreenRingSettings();
  expect(openSettings).toHaveBeenLastCalledWith('fullscreen');
});
