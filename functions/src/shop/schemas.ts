import { z } from 'zod';

/** The sum of 90,000 such amounts is still a safe integer. */
const MAX_AMOUNT_MINOR = 100_000_000_000;

export const amountSchema = z.int().min(-MAX_AMOUNT_MINOR).max(MAX_AMOUNT_MINOR);

export const instantSchema = z.iso
  .datetime({ offset: true })
  .max(40)
  .regex(/^2/, 'Expected a year from 2000 to 2999');

export const MAX_BATCH_SIZE = 200;

/** An array of 1 to MAX_BATCH_SIZE elements, no two of which have the same `key`. */
export function createBatchSchema<Element extends z.ZodObject>(
  element: Element,
  key: keyof z.output<Element> & string,
) {
  return z
    .array(element)
    .min(1)
    .max(MAX_BATCH_SIZE)
    .refine(
      elements => new Set(elements.map(value => value[key])).size === elements.length,
      `Expected unique ${key} values`,
    );
}
