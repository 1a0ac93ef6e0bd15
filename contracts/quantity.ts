import { z } from 'zod';

const MILLI_PER_UNIT = 1000;
export const MAX_QUANTITY = 1_000_000;

/** Every stored quantity is an integer count of thousandths, so sums are exact. */
export function toQuantityMilli(quantity: number): number {
  return Math.round(quantity * MILLI_PER_UNIT);
}

export function fromQuantityMilli(quantityMilli: number): number {
  return quantityMilli / MILLI_PER_UNIT;
}

/** A signed decimal quantity, as the platform API carries it. */
export const quantitySchema = z
  .number()
  .min(-MAX_QUANTITY)
  .max(MAX_QUANTITY)
  .refine(
    quantity => fromQuantityMilli(toQuantityMilli(quantity)) === quantity,
    'Expected at most three decimals',
  );
