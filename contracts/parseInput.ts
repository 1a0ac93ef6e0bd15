import type { z } from 'zod';
import { AppError } from './errors';

/** Returns the parsed value, or throws `invalid_input` with the path and cause of each issue. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) {
    const issues = result.error.issues.map(({ path, message }) => ({
      path: path.join('.'),
      message,
    }));
    throw new AppError({ code: 'invalid_input', issues });
  }
  return result.data;
}
