import type { Notification } from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';

export const nativeNotifee = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async (_notification: Notification) => {}),
  cancelAllNotificationsWithIds: jest.fn(),
  getInitialNotification: jest.fn(async (): Promise<object | null> => null),
  getDisplayedNotifications: jest.fn(async (): Promise<object[]> => []),
  stopForegroundService: jest.fn(),
};

/** Loads the real notifee for Android over a mocked native module, so that its validators run. */
export function loadAndroidNotifee(): unknown {
  Platform.OS = 'android';
  NativeModules.NotifeeApiModule = nativeNotifee;
  return jest.requireActual('@notifee/react-native');
}

export function getLastNotification(): Notification | undefined {
  return nativeNotifee.displayNotification.mock.lastCall?.[0];
}
