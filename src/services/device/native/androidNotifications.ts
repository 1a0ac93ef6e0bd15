import notifee, {
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
  type NotificationAndroid,
} from '@notifee/react-native';

/** Android fixes a channel's importance and sound at creation: to change them, change its id. */
const CHANNELS = {
  messages: { name: 'Messages and requests', importance: AndroidImportance.HIGH, sound: 'default' },
  silent: { name: 'Silent updates', importance: AndroidImportance.LOW, vibration: false },
  calls: {
    name: 'Incoming calls',
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    sound: 'content://settings/system/ringtone',
    vibrationPattern: [500, 1000],
  },
  status: {
    name: 'Duty, call and recording status',
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  },
} satisfies Record<string, Omit<AndroidChannel, 'id'>>;

export const OPEN_APP_ACTION = { id: 'default', launchActivity: 'default' };

/** Creates the channel if it is absent, and returns the options that all notifications share. */
export async function prepareAndroidOptions(
  channelId: keyof typeof CHANNELS,
): Promise<NotificationAndroid> {
  await notifee.createChannel({ id: channelId, ...CHANNELS[channelId] });
  return { channelId, smallIcon: 'ic_notification', pressAction: OPEN_APP_ACTION };
}
