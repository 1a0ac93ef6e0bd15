import type { NotificationContent } from '../../../contracts/notifications/models';

export interface PushRegistration {
  /** The id of one installation of the app. It belongs to at most one user at a time. */
  token: string;
  userId: string;
  businessId: string;
  platform: 'ios' | 'android';
}

export interface PushPayload extends NotificationContent {
  /** The installations on which the user is signed in now. No other may receive the payload. */
  tokens: string[];
}

export interface PushGateway {
  register(registration: PushRegistration): Promise<void>;
  unregisterToken(token: string): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
}
