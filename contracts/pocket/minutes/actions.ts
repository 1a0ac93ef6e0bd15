import { z } from 'zod';
import type { ActionTable } from '../../actionContract';
import { HOUR_MS } from '../../durations';
import { idSchema } from '../../ids';
import { MEGABYTE, type UploadTarget } from '../../media';
import { ALL_ROLES } from '../../roles';
import {
  CLOSE_TOLERANCE_MS,
  MAX_BOOKMARK_COUNT,
  MAX_MEETING_BYTES,
  MAX_MEETING_DURATION_MS,
  MAX_SEGMENT_COUNT,
  SEGMENT_CONTENT_TYPES,
} from './limits';
import { minutesContentSchema, sumByteCounts, sumDurationsMs } from './models';

const minutesInput = z.object({ minutesId: idSchema });
const segmentInput = minutesInput.extend({ segmentIndex: z.int().nonnegative() });
const urlOutput = z.object({ url: z.string() });

const segmentsSchema = z
  .array(
    z.object({
      durationMs: z.int().positive(),
      byteCount: z.int().positive('That recording is empty.'),
      contentType: z
        .string()
        .max(255)
        .pipe(z.enum(SEGMENT_CONTENT_TYPES, "That file isn't an audio recording.")),
    }),
  )
  .min(1, 'That recording is empty.')
  .max(MAX_SEGMENT_COUNT, `A recording can have up to ${MAX_SEGMENT_COUNT} parts.`)
  .refine(
    segments => sumDurationsMs(segments) <= MAX_MEETING_DURATION_MS + CLOSE_TOLERANCE_MS,
    `A recording can last up to ${MAX_MEETING_DURATION_MS / HOUR_MS} hours.`,
  )
  .refine(
    segments => sumByteCounts(segments) <= MAX_MEETING_BYTES,
    `A recording can be up to ${MAX_MEETING_BYTES / MEGABYTE} MB.`,
  );

export const minutesActions = {
  createMinutes: {
    roles: ALL_ROLES,
    input: minutesInput.extend({
      title: minutesContentSchema.shape.title,
      startedAtMs: z.int().nonnegative(),
      bookmarksMs: z.array(z.int().nonnegative()).max(MAX_BOOKMARK_COUNT),
      segments: segmentsSchema,
    }),
  },
  createSegmentUpload: {
    roles: ALL_ROLES,
    input: segmentInput,
    /** `target` is null if the segment's upload is already confirmed. */
    output: z.custom<{ target: UploadTarget | null }>(),
  },
  confirmSegmentUpload: { roles: ALL_ROLES, input: segmentInput },
  getSegmentUrl: { roles: ALL_ROLES, input: segmentInput, output: urlOutput },
  retryMinutes: { roles: ALL_ROLES, input: minutesInput },
  saveMinutes: { roles: ALL_ROLES, input: minutesInput.extend(minutesContentSchema.shape) },
  exportMinutes: { roles: ALL_ROLES, input: minutesInput, output: urlOutput },
  deleteMinutes: { roles: ALL_ROLES, input: minutesInput },
} satisfies ActionTable;
