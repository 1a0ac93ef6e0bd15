import { z } from 'zod';

export const MEGABYTE = 1024 * 1024;
export const MAX_PHOTO_BYTES = 10 * MEGABYTE;
export const PHOTO_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'] as const;

export const photoContentTypeSchema = z.enum(
  PHOTO_CONTENT_TYPES,
  'Choose a JPEG, PNG, WebP or GIF photo.',
);

/** `noun` names the object in the messages that the user sees. */
export function createByteCountSchema(noun: string, maxByteCount: number) {
  return z
    .int()
    .positive(`That ${noun} is empty.`)
    .max(maxByteCount, `A ${noun} can be up to ${maxByteCount / MEGABYTE} MB.`);
}

/** A short-lived HTTP PUT target that accepts one object of the declared type and size. */
export interface UploadTarget {
  url: string;
  headers: Record<string, string>;
}

export const DOCX_CONTENT_TYPE =
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
