import { z } from 'zod';
import type { NotificationPreferences } from '../notifications/models';
import type { Role } from '../roles';

export const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter your name.')
  .max(80, 'A name can have up to 80 characters.');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your e-mail address.')
  .max(254, 'An e-mail address can have up to 254 characters.')
  .pipe(z.email('Enter an e-mail address like name@example.com.'));

/**
 * The membership document, `users/{id}`.
 * In every model, `Time` is epoch milliseconds on the phone and a Timestamp on the server.
 */
export interface User<Time = number> {
  id: string;
  businessId: string;
  role: Role;
  displayName: string;
  onDuty: boolean;
  notificationPreferences: NotificationPreferences;
  deletionRequestedAt: Time | null;
}

export interface Business<Time = number> {
  id: string;
  name: string;
  timeZone: string;
  currency: string;
  locale: string;
  tillIds: string[];
  bookingCapacity: number;
  deletionRequestedAt: Time | null;
}
