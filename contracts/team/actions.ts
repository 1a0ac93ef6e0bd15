import { z } from 'zod';
import type { ActionTable } from '../actionContract';
import { derivedIdSchema, idSchema } from '../ids';
import { MAX_PHOTO_BYTES, MEGABYTE, PHOTO_CONTENT_TYPES, type UploadTarget } from '../media';
import { ALL_ROLES } from '../roles';
import { MAX_FILE_BYTES } from './models';

function createSizeSchema(noun: string, maxByteCount: number) {
  return z
    .int()
    .positive(`That ${noun} is empty.`)
    .max(maxByteCount, `A ${noun} can be up to ${maxByteCount / MEGABYTE} MB.`);
}

export const teamMediaSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('photo'),
    contentType: z.enum(PHOTO_CONTENT_TYPES, 'Choose a JPEG, PNG, WebP or GIF photo.'),
    mediaBytes: createSizeSchema('photo', MAX_PHOTO_BYTES),
  }),
  z.object({
    kind: z.literal('voice'),
    contentType: z.string().regex(/^audio\/[a-z0-9]{1,20}$/, 'Expected an audio content type'),
    mediaBytes: createSizeSchema('voice note', MAX_FILE_BYTES),
  }),
  z.object({
    kind: z.literal('file'),
    contentType: z.string().min(1).max(255),
    mediaBytes: createSizeSchema('file', MAX_FILE_BYTES),
  }),
]);

const messageInput = z.object({ channelId: derivedIdSchema, messageId: idSchema });

export const teamActions = {
  createTeamMediaUpload: {
    roles: ALL_ROLES,
    input: messageInput.extend({ media: teamMediaSchema }),
    output: z.custom<UploadTarget>(),
  },
  getTeamMediaUrl: {
    roles: ALL_ROLES,
    input: messageInput,
    output: z.object({ url: z.string() }),
  },
} satisfies ActionTable;
