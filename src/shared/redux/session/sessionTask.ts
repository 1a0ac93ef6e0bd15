import type { AppServices } from '../../../services/appServices';
import type { Unsubscribe } from '../../../services/backend/backend';
import type { AppStore } from '../store';

export interface SessionContext extends AppServices {
  store: AppStore;
  userId: string;
  businessId: string;
}

/**
 * Work that runs from sign-in to sign-out and returns the function that stops it. It runs outside
 * React, so it continues on Android while the foreground service runs without an activity.
 */
export type SessionTask = (context: SessionContext) => Unsubscribe;
