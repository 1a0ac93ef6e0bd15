import { z } from 'zod';
import { idSchema } from '../../ids';
import { getBusinessPath } from '../../paths';
import {
  MAX_ITEM_COUNT,
  MAX_ITEM_LENGTH,
  MAX_OWNER_NAME_LENGTH,
  MAX_SUMMARY_LENGTH,
  MAX_TITLE_LENGTH,
} from './limits';

export const decisionSchema = z.object({
  id: idSchema,
  text: z
    .string()
    .trim()
    .min(1, 'Write a few words first.')
    .max(MAX_ITEM_LENGTH, `This can have up to ${MAX_ITEM_LENGTH} characters.`),
  /** The position in the recording from which the item came. Null for an item that was typed. */
  positionMs: z.int().nonnegative().nullable(),
});

export const actionPointSchema = decisionSchema.extend({
  /** The member who is responsible. */
  ownerId: idSchema.nullable(),
  /** The name of a responsible person who is not a member, or an empty string. */
  ownerName: z
    .string()
    .trim()
    .max(MAX_OWNER_NAME_LENGTH, `A name can have up to ${MAX_OWNER_NAME_LENGTH} characters.`),
  dueDate: z.iso.date('Choose a date.').nullable(),
});

export const minutesContentSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Give the meeting a title.')
    .max(MAX_TITLE_LENGTH, `A title can have up to ${MAX_TITLE_LENGTH} characters.`),
  summary: z
    .string()
    .trim()
    .max(MAX_SUMMARY_LENGTH, `A summary can have up to ${MAX_SUMMARY_LENGTH} characters.`),
  decisions: z
    .array(decisionSchema)
    .max(MAX_ITEM_COUNT, `Minutes can have up to ${MAX_ITEM_COUNT} decisions.`),
  actions: z
    .array(actionPointSchema)
    .max(MAX_ITEM_COUNT, `Minutes can have up to ${MAX_ITEM_COUNT} action points.`),
});

export type Decision = z.output<typeof decisionSchema>;
export type ActionPoint = z.output<typeof actionPointSchema>;
export type MinutesContent = z.output<typeof minutesContentSchema>;

export type MinutesFailure = 'not_set_up' | 'unreadable' | 'engine_error' | 'no_speech';

/** One audio file. `startMs` is its position in the meeting, which excludes pauses. */
export interface AudioSegment {
  startMs: number;
  durationMs: number;
  contentType: string;
  byteCount: number;
  isUploaded: boolean;
}

/** The audio of one transcription run: a whole segment, or a span of an overlong one. */
export interface TranscriptionPart {
  segmentIndex: number;
  startMs: number;
  durationMs: number;
  transcribedMs: number;
  state: 'pending' | 'done' | 'failed';
  failure: MinutesFailure | null;
}

export interface Minutes<Time = number> extends MinutesContent {
  id: string;
  /** The user who recorded the meeting, and the only one who can read it. */
  ownerId: string;
  state: 'processing' | 'ready' | 'failed' | 'saved';
  failure: MinutesFailure | null;
  startedAt: Time;
  durationMs: number;
  bookmarksMs: number[];
  segments: AudioSegment[];
  parts: TranscriptionPart[];
}

export interface TranscriptLine {
  startMs: number;
  endMs: number;
  text: string;
}

/** The transcript of one TranscriptionPart. Its times are positions in the meeting. */
export interface Transcript {
  id: string;
  ownerId: string;
  lines: TranscriptLine[];
}

export function getMinutesPath(businessId: string): string {
  return `${getBusinessPath(businessId)}/minutes`;
}

export function getTranscriptsPath(businessId: string, minutesId: string): string {
  return `${getMinutesPath(businessId)}/${minutesId}/transcripts`;
}

export function sumDurationsMs(items: readonly { durationMs: number }[]): number {
  return items.reduce((totalMs, item) => totalMs + item.durationMs, 0);
}

export function sumByteCounts(items: readonly { byteCount: number }[]): number {
  return items.reduce((total, item) => total + item.byteCount, 0);
}

export function joinTranscripts(transcripts: readonly Transcript[]): TranscriptLine[] {
  return transcripts.flatMap(({ lines }) => lines).sort((a, b) => a.startMs - b.startMs);
}
