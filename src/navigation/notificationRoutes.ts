import { shallowEqual } from 'react-redux';
import type { NotificationTarget } from '../../contracts/notifications/models';
import { navigationRef } from './navigationRef';
import type { RootStackParams } from './types';

type Route = {
  [Name in keyof RootStackParams]: { name: Name; params: RootStackParams[Name] };
}[keyof RootStackParams];

/** The screen of each target type. `call` is absent: the call feature handles its own presses. */
const notificationRoutes: Partial<Record<NotificationTarget['type'], (id: string) => Route>> = {
  conversation: id => ({ name: 'Conversation', params: { conversationId: id } }),
  teamChannel: id => ({ name: 'TeamThread', params: { channelId: id } }),
  minutes: id => ({ name: 'Minutes', params: { minutesId: id } }),
  notice: id => ({ name: 'Notice', params: { noticeId: id } }),
  assistantTask: () => ({ name: 'AssistantTasks', params: undefined }),
  tillApproval: id => ({ name: 'TillApproval', params: { approvalId: id } }),
};

export function getNotificationRoute({ type, id }: NotificationTarget): Route | undefined {
  return notificationRoutes[type]?.(id);
}

/** Returns true if the screen of `target` is the top of the stack. */
export function isTargetOnScreen(target: NotificationTarget): boolean {
  const route = getNotificationRoute(target);
  const currentRoute = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return (
    route !== undefined &&
    route.name === currentRoute?.name &&
    shallowEqual(route.params, currentRoute.params)
  );
}
