import { z } from 'zod';
import { createByteCountSchema, MAX_PHOTO_BYTES, MEGABYTE } from '../media';
import { MAX_QUANTITY, toQuantityMilli } from '../quantity';
import { itemNameSchema, skuSchema } from '../shop/stock';
import {
  MAX_DOCUMENT_TEXT_LENGTH,
  MAX_DOCUMENT_TITLE_LENGTH,
  MAX_SUPPLIER_NAME_LENGTH,
} from './models';

const MAX_UNIT_COST_MINOR = 999_999_999;
const BASE64_GROUP = { byteCount: 3, length: 4 };

export const pagePhotoSchema = z.object({
  contentType: z.enum(
    ['image/jpeg', 'image/png', 'image/webp'],
    'Choose a JPEG, PNG or WebP photo.',
  ),
  byteCount: createByteCountSchema('photo', MAX_PHOTO_BYTES),
});

export type PagePhoto = z.infer<typeof pagePhotoSchema>;

export const imageBase64Schema = z
  .string()
  .min(1, 'That photo is empty.')
  .refine(text => !/[^A-Za-z0-9+/=]/.test(text), "That photo couldn't be read.")
  .max(
    Math.ceil(MAX_PHOTO_BYTES / BASE64_GROUP.byteCount) * BASE64_GROUP.length,
    `A photo can be up to ${MAX_PHOTO_BYTES / MEGABYTE} MB.`,
  );

export const quantityMilliSchema = z
  .number()
  .positive('The quantity must be more than 0.')
  .max(toQuantityMilli(MAX_QUANTITY), 'The quantity can be up to 1 million.')
  .int();

export const unitCostMinorSchema = z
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
