import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import {
  pressedTargetOpened,
  selectPressedTarget,
} from '../shared/redux/notifications/notificationsSlice';
import { navigationRef } from './navigationRef';
import { getNotificationRoute } from './notificationRoutes';

/** Opens the screen of a pressed notification. At a cold start the press precedes the first render. */
export function useOpenPressedNotification(): void {
  const dispatch = useAppDispatch();
  const target = useAppSelector(selectPressedTarget);

  useEffect(() => {
    if (!target) {
      return;
    }
    const route = getNotificationRoute(target);
    if (route) {
      navigationRef.dispatch(CommonActions.navigate(route.name, route.params));
    }
    dispatch(pressedTargetOpened());
  }, [dispatch, target]);
}
