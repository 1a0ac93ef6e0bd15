import { HOUR_MS, MINUTE_MS } from '../../durations';
import { MEGABYTE } from '../../media';

export const MAX_MEETING_DURATION_MS = 2 * HOUR_MS;

/** The phone closes a file after this duration, because a crash makes an open file unreadable. */
export const SEGMENT_DURATION_MS = 10 * MINUTE_MS;

/** The allowance for a file that the phone closes after its due time. */
export const CLOSE_TOLERANCE_MS = MINUTE_MS;

/** The most audio that one transcription run takes. */
export const MAX_PART_DURATION_MS = SEGMENT_DURATION_MS + CLOSE_TOLERANCE_MS;

/** Every pause closes a file, so a meeting can have many more than 12. */
export const MAX_SEGMENT_COUNT = 200;

/** Fits a whole meeting at 32 kbps, which a locked iPhone records as one file. */
export const MAX_MEETING_BYTES = 50 * MEGABYTE;
export const SEGMENT_CONTENT_TYPES = ['audio/mp4', 'audio/webm'] as const;

export const MAX_BOOKMARK_COUNT = 100;
export const MAX_TITLE_LENGTH = 80;
export const MAX_OWNER_NAME_LENGTH = 80;
export const MAX_SUMMARY_LENGTH = 4000;
export const MAX_ITEM_LENGTH = 300;
export const MAX_ITEM_COUNT = 150;
