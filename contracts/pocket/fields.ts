import { z } from 'zod';
import { MAX_PHOTO_BYTES, MEGABYTE } from '../media';
import { getCurrencyDecimals } from '../money';
import { parseDecimal, type DecimalFailure } from '../parseDecimal';
import { MAX_QUANTITY, toQuantityMilli } from '../quantity';
import { itemNameSchema, skuSchema } from '../shop/stock';
import {
  MAX_DOCUMENT_TEXT_LENGTH,
  MAX_DOCUMENT_TITLE_LENGTH,
  MAX_SUPPLIER_NAME_LENGTH,
} from './models';

export const QUANTITY_DECIMALS = 3;
const MAX_UNIT_COST_MINOR = 999_999_999;
const BASE64_GROUP = { byteCount: 3, length: 4 };

const photoTooLargeMessage = `A photo can be up to ${MAX_PHOTO_BYTES / MEGABYTE} MB.`;

export const pagePhotoSchema = z.object({
  contentType: z.enum(
    ['image/jpeg', 'image/png', 'image/webp'],
    'Choose a JPEG, PNG or WebP photo.',
  ),
  byteCount: z.int().positive('That photo is empty.').max(MAX_PHOTO_BYTES, photoTooLargeMessage),
});

export type PagePhoto = z.infer<typeof pagePhotoSchema>;

export const imageBase64Schema = z
  .string()
  .min(1, 'That photo is empty.')
  .refine(text => !/[^A-Za-z0-9+/=]/.test(text), "That photo couldn't be read.")
  .max(
    Math.ceil(MAX_PHOTO_BYTES / BASE64_GROUP.byteCount) * BASE64_GROUP.length,
    photoTooLargeMessage,
  );

const quantityMilliSchema = z
  .number()
  .positive('The quantity must be more than 0.')
  .max(toQuantityMilli(MAX_QUANTITY), 'The quantity can be up to 1 million.')
  .int();

const unitCostMinorSchema = z
  .number()
  .nonnegative("The cost can't be negative.")
  .max(MAX_UNIT_COST_MINOR, 'That cost is too high. Check the figure.')
  .int();

export const lineValuesSchema = z.object({
  name: itemNameSchema,
  sku: skuSchema.optional(),
  quantityMilli: quantityMilliSchema,
  unitCostMinor: unitCostMinorSchema.optional(),
});

export const supplierNameSchema = z
  .string()
  .trim()
  .max(
    MAX_SUPPLIER_NAME_LENGTH,
    `A supplier's name can have up to ${MAX_SUPPLIER_NAME_LENGTH} characters.`,
  );

export const documentContentSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Give the document a title.')
    .max(
      MAX_DOCUMENT_TITLE_LENGTH,
      `A title can have up to ${MAX_DOCUMENT_TITLE_LENGTH} characters.`,
    ),
  text: z
    .string()
    .trim()
    .min(1, 'Write some text first.')
    .max(
      MAX_DOCUMENT_TEXT_LENGTH,
      `A document can have up to ${MAX_DOCUMENT_TEXT_LENGTH} characters.`,
    ),
});

export type DocumentContent = z.infer<typeof documentContentSchema>;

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
