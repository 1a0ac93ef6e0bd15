import { z } from 'zod';

/** An id that a client or the platform chooses. It is one path segment and contains no dot. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'Expected 1 to 128 letters, digits, "_" or "-"');

/** An id, or one that the server derived from it by appending dot-separated parts. */
export const derivedIdSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w.-]{0,511}$/, 'Expected 1 to 512 letters, digits, ".", "_" or "-"');
