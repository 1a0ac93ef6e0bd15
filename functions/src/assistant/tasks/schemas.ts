import { z } from 'zod';
import { idSchema } from '../../../../contracts/ids';

/** Control and bidirectional characters, which can make a text read as another. Allows line breaks and tabs. */
const HIDDEN_CHARACTER_PATTERN = /[^\P{Cc}\n\r\t]|[\u202a-\u202e\u2066-\u2069]/u;

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine(
      text => !HIDDEN_CHARACTER_PATTERN.test(text),
      'Expected no control or bidirectional formatting characters',
    );
}

export const taskKeySchema = z.object({ memberId: idSchema, taskId: idSchema });
export type TaskKey = z.output<typeof taskKeySchema>;
