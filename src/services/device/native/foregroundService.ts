import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { ForegroundReason, ForegroundService } from '../foregroundService';
import { prepareAndroidOptions } from './androidNotifications';

export const FOREGROUND_NOTIFICATION_ID = 'foreground-service';

const { FOREGROUND_SERVICE_TYPE_MICROPHONE, FOREGROUND_SERVICE_TYPE_SPECIAL_USE } =
  AndroidForegroundServiceType;

/** The first active entry supplies the notification's text. AndroidManifest.xml declares the types. */
const STATUSES = [
  {
    reason: 'inCall',
    serviceType: FOREGROUND_SERVICE_TYPE_MICROPHONE,
    title: 'On a call',
    body: 'Tap to open Tillside.',
  },
  {
    reason: 'recording',
    serviceType: FOREGROUND_SERVICE_TYPE_MICROPHONE,
    title: 'Recording',
    body: 'Tap to open Tillside.',
  },
  {
    reason: 'onDuty',
    serviceType: FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
    title: 'You’re on duty',
    body: 'This phone rings when a customer calls.',
  },
] as const;

async function updateService(activeReasons: Set<ForegroundReason>): Promise<void> {
  const activeStatuses = STATUSES.filter(status => activeReasons.has(status.reason));
  const [displayedStatus] = activeStatuses;
  if (!displayedStatus) {
    await notifee.stopForegroundService();
    return;
  }
  await notifee.displayNotification({
    id: FOREGROUND_NOTIFICATION_ID,
    title: displayedStatus.title,
    body: displayedStatus.body,
    android: {
      ...(await prepareAndroidOptions('status')),
      asForegroundService: true,
      foregroundServiceTypes: [...new Set(activeStatuses.map(status => status.serviceType))],
      ongoing: true,
      autoCancel: false,
    },
  });
}

export function createNativeForegroundService(): ForegroundService {
  if (Platform.OS !== 'android') {
    return { setReason: async () => {} };
  }
  // The task never settles: stopForegroundService ends the service.
  notifee.registerForegroundService(() => new Promise(() => {}));
  const activeReasons = new Set<ForegroundReason>();
  let lastUpdate = Promise.resolve();

  return {
    setReason(reason, isActive) {
      if (!isActive && !activeReasons.has(reason)) {
        return Promise.resolve();
      }
      if (isActive) {
        activeReasons.add(reason);
      } else {
        activeReasons.delete(reason);
      }
      // Updates run in sequence, so that a stop never completes before an earlier start.
      const runUpdate = () => updateService(activeReasons);
      lastUpdate = lastUpdate.then(runUpdate, runUpdate);
      return lastUpdate;
    },
  };
}
