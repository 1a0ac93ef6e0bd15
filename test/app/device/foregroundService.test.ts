import { AndroidForegroundServiceType as ServiceType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNativeForegroundService } from '../../../src/services/device/native/foregroundService';
import { getLastNotification, nativeNotifee } from '../../support/app/device/notifeeMock';

jest.mock('@notifee/react-native', () =>
  require('../../support/app/device/notifeeMock').loadAndroidNotifee(),
);

const MICROPHONE = ServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE;
const SPECIAL_USE = ServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE;

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

it('runs without the microphone type while only on duty', async () => {
  await createNativeForegroundService().setReason('onDuty', true);
  expect(getLastNotification()?.android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [SPECIAL_USE],
  });
});

it('adds the microphone type during a call', async () => {
  const service = createNativeForegroundService();
  await service.setReason('onDuty', true);
  await service.setReason('inCall', true);
  expect(getLastNotification()?.android?.foregroundServiceTypes).toEqual([MICROPHONE, SPECIAL_USE]);
});

it('keeps running when a call ends while on duty', async () => {
  const service = createNativeForegroundService();
  await service.setReason('onDuty', true);
  await service.setReason('inCall', true);
  await service.setReason('inCall', false);
  expect(getLastNotification()?.title).toBe('You’re on duty');
  expect(nativeNotifee.stopForegroundService).not.toHaveBeenCalled();
});

it('stops when the last reason ends', async () => {
  const service = createNativeForegroundService();
  await service.setReason('recording', true);
  await service.setReason('recording', false);
  expect(nativeNotifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

it('does not start for a reason that ends before the update runs', async () => {
  const service = createNativeForegroundService();
  await Promise.all([service.setReason('recording', true), service.setReason('recording', false)]);
  expect(nativeNotifee.displayNotification).not.toHaveBeenCalled();
});

it('applies the next update after a failed one', async () => {
  const service = createNativeForegroundService();
  nativeNotifee.displayNotification.mockRejectedValueOnce(new Error('not allowed'));
  await expect(service.setReason('onDuty', true)).rejects.toThrow('not allowed');
  await service.setReason('onDuty', true);
  expect(nativeNotifee.displayNotification).toHaveBeenCalledTimes(2);
});

it('displays nothing on iOS', async () => {
  Platform.OS = 'ios';
  await createNativeForegroundService().setReason('onDuty', true);
  expect(nativeNotifee.displayNotification).not.toHaveBeenCalled();
});
