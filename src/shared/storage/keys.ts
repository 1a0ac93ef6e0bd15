export const SESSION_KEY = 'session';
export const APPEARANCE_KEY = 'appearance';
export const INSTALLATION_ID_KEY = 'installationId';

/** The root of a user's storage keys and of their files. Sign-out removes everything below it. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}
