import { z } from 'zod';
import { getCurrencyDecimals } from '../money';
import { parseDecimal, type DecimalFailure } from '../parseDecimal';
import { itemNameSchema, skuSchema } from '../shop/stock';
import { quantityMilliSchema, unitCostMinorSchema } from './fields';

export const QUANTITY_DECIMALS = 3;

function getFailureMessage(failure: DecimalFailure, text: string, decimals: number): string {
  return {
    not_a_number: 'Enter a number, using digits only.',
    negative: "This can't be negative.",
    ambiguous: `Is ${text} thousands or a decimal? Type ${text.replace(/\D/g, '')}, or use ${text.includes(',') ? 'a point' : 'a comma'} for a decimal.`,
    too_precise: decimals === 0 ? 'Enter a whole number.' : `Use up to ${decimals} decimals.`,
  }[failure];
}

/** Parses typed text into an integer of 10^-decimals, and blank text into undefined. */
function createDecimalTextSchema(decimals: number, locale: string) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === '') {
        return undefined;
      }
      const result = parseDecimal(text, decimals, locale);
      if ('failure' in result) {
        context.addIssue(getFailureMessage(result.failure, text, decimals));
        return z.NEVER;
      }
      return result.scaledValue;
    });
}

/** Parses the text of a line's form into the values that `lineValuesSchema` accepts. */
export function createLineFormSchema({ locale, currency }: { locale: string; currency: string }) {
  return z
    .object({
      name: itemNameSchema,
      sku: z
        .string()
        .transform(text => text.trim() || undefined)
        .pipe(skuSchema.optional()),
      quantity: createDecimalTextSchema(QUANTITY_DECIMALS, locale)
        .pipe(z.number('Enter the quantity.'))
        .pipe(quantityMilliSchema),
      unitCost: createDecimalTextSchema(getCurrencyDecimals(currency), locale).pipe(
        unitCostMinorSchema.optional(),
      ),
    })
    .transform(({ name, sku, quantity, unitCost }) => ({
      name,
      sku,
      quantityMilli: quantity,
      unitCostMinor: unitCost,
    }));
}
