import { z } from 'zod';
import type { ActionTable } from '../actionContract';
import { derivedIdSchema, idSchema } from '../ids';
import {
  createByteCountSchema,
  MAX_PHOTO_BYTES,
  photoContentTypeSchema,
  type UploadTarget,
} from '../media';
import { ALL_ROLES } from '../roles';
import { MAX_FILE_BYTES } from './models';

export const teamMediaSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('photo'),
    contentType: photoContentTypeSchema,
    mediaBytes: createByteCountSchema('photo', MAX_PHOTO_BYTES),
  }),
  z.object({
    kind: z.literal('voice'),
    contentType: z.string().regex(/^audio\/[a-z0-9]{1,20}$/, 'Expected an audio content type'),
    mediaBytes: createByteCountSchema('voice note', MAX_FILE_BYTES),
  }),
  z.object({
    kind: z.literal('file'),
    contentType: z.string().min(1).max(255),
    mediaBytes: createByteCountSchema('file', MAX_FILE_BYTES),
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
