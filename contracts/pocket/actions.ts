import { z } from 'zod';
import type { ActionTable } from '../actionContract';
import { idSchema } from '../ids';
import type { UploadTarget } from '../media';
import { ALL_ROLES } from '../roles';
import { MAX_ITEM_NAME_LENGTH } from '../shop/stock';
import {
  documentContentSchema,
  imageBase64Schema,
  lineValuesSchema,
  pagePhotoSchema,
  supplierNameSchema,
} from './fields';
import {
  MAX_INTAKE_LINE_COUNT,
  MAX_INTAKE_PAGE_COUNT,
  type ScannedPage,
  type StockMatch,
} from './models';

const imageInput = z.object({ imageBase64: imageBase64Schema });
const intakeInput = z.object({ intakeId: idSchema });
const documentInput = z.object({ documentId: idSchema });

/** These run the OCR engine. They store nothing. */
export const ocrActions = {
  extractLineItems: { roles: ALL_ROLES, input: imageInput, output: z.custom<ScannedPage>() },
  extractHandwriting: {
    roles: ALL_ROLES,
    input: imageInput,
    output: z.object({ text: z.string(), uncertainWords: z.array(z.string()) }),
  },
} satisfies ActionTable;

export const pocketActions = {
  findStockMatch: {
    roles: ALL_ROLES,
    input: lineValuesSchema.pick({ name: true, sku: true }),
    output: z.custom<{ match?: StockMatch }>(),
  },
  searchStockMatches: {
    roles: ALL_ROLES,
    input: z.object({
      text: z.string().max(MAX_ITEM_NAME_LENGTH, 'Search for fewer words.'),
    }),
    output: z.custom<StockMatch[]>(),
  },
  createIntakePhotoUpload: {
    roles: ALL_ROLES,
    input: intakeInput.extend({ pageId: idSchema, ...pagePhotoSchema.shape }),
    /** `target` is absent if the intake is already posted. */
    output: z.custom<{ target?: UploadTarget }>(),
  },
  postIntake: {
    roles: ALL_ROLES,
    input: intakeInput.extend({
      supplierName: supplierNameSchema.optional(),
      pageIds: z
        .array(idSchema)
        .max(MAX_INTAKE_PAGE_COUNT, `A scan can have up to ${MAX_INTAKE_PAGE_COUNT} pages.`),
      /** A line without `stockItemId` creates an item. */
      lines: z
        .array(lineValuesSchema.extend({ stockItemId: idSchema.optional() }))
        .min(1, 'Add at least one line.')
        .max(MAX_INTAKE_LINE_COUNT, `A scan can have up to ${MAX_INTAKE_LINE_COUNT} lines.`),
      isDuplicateConfirmed: z.boolean().default(false),
    }),
    output: z.object({ wasAlreadyPosted: z.boolean() }),
  },
  getIntakePhotoUrls: {
    roles: ALL_ROLES,
    input: intakeInput,
    output: z.object({ urls: z.array(z.string()) }),
  },
  saveDocument: { roles: ALL_ROLES, input: documentInput.extend(documentContentSchema.shape) },
  getDocumentUrl: { roles: ALL_ROLES, input: documentInput, output: z.object({ url: z.string() }) },
  deleteDocument: { roles: ALL_ROLES, input: documentInput },
} satisfies ActionTable;
