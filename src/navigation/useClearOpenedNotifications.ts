import { useEffect } from 'react';
import type { Notifier } from '../services/device/notifier';
import { useServices } from '../shared/context/ServicesContext';
import { selectIsForeground } from '../shared/redux/connectionSlice';
import { useAppSelector } from '../shared/redux/hooks';
import { getNotificationTarget } from '../shared/redux/notifications/notificationData';
import { navigationRef } from './navigationRef';
import { isTargetOnScreen } from './notificationRoutes';

async function cancelOpenedNotifications(notifier: Notifier): Promise<void> {
  for (const { id, data } of await notifier.listDisplayed()) {
    const target = getNotificationTarget(data);
    if (target && isTargetOnScreen(target)) {
      await notifier.cancel(id);
    }
  }
}

/** Removes a notification from the tray once its target is on screen in the foreground. */
export function useClearOpenedNotifications(): void {
  const { notifier } = useServices().device;
  const isForeground = useAppSelector(selectIsForeground);

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    function clearNotifications() {
      cancelOpenedNotifications(notifier).catch(error =>
        console.warn('Opened notifications were not cancelled', error),
      );
    }
    clearNotifications();
    return navigationRef.addListener('state', clearNotifications);
  }, [isForeground, notifier]);
}
