export type NotificationData = Record<string, string>;

export interface NotificationContent {
  /** Displaying an id again replaces that notification. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export interface LocalNotification extends NotificationContent {
  isSilent?: boolean;
}

export interface IncomingCallNotification extends NotificationContent {
  /** Android removes the notification after this duration, which must be positive. */
  timeoutMs: number;
}

export interface NotificationPress {
  notificationId: string;
  action: 'open' | 'answer' | 'decline';
  data: NotificationData;
}

export interface Notifier {
  display(notification: LocalNotification): Promise<void>;
  /**
   * Rings with Answer and Decline actions; Answer brings the app to the foreground. Android shows
   * the app full screen over the lock screen for as long as this notification is displayed.
   */
  displayIncomingCall(notification: IncomingCallNotification): Promise<void>;
  /** Returns the notifications that are in the tray, including those of an earlier launch. */
  listDisplayed(): Promise<Pick<NotificationContent, 'id' | 'data'>[]>;
  cancel(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /**
   * Reports presses in the foreground, in the background and at a cold start. A press that occurs
   * with no listener goes to the next one that subscribes. Returns the unsubscriber.
   */
  watchPresses(listener: (press: NotificationPress) => void): () => void;
}
