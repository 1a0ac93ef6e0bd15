import { HOUR_MS, MINUTE_MS } from '../../../../../contracts/durations';
import type { MinutesFailure } from '../../../../../contracts/pocket/minutes/models';
import type { EmptyStateProps } from '../../../../design-system';
import { formatDuration } from '../../../../shared/utils/formatText';

export const MINUTES_NOT_FOUND: EmptyStateProps = {
  illustration: 'minutes',
  title: 'Minutes not found',
  text: 'They may have been deleted.',
};

export const FAILURE_MESSAGES: Record<MinutesFailure, { title: string; text: string }> = {
  no_speech: {
    title: 'No speech was heard',
    text: 'The recording seems to be silent. Try again, or write the minutes yourself.',
  },
  unreadable: {
    title: "Some of the recording couldn't be read",
    text: 'Try again, or add what is missing yourself.',
  },
  engine_error: {
    title: "The transcript didn't finish",
    text: 'Your recording is safe. Try again, or add what is missing yourself.',
  },
  not_set_up: {
    title: "Transcription isn't set up",
    text: 'You can listen to the recording and write the minutes yourself.',
  },
};

/** Returns "24 min", "1 h 5 min" or "2 h". */
export function formatMeetingLength(durationMs: number): string {
  const remainderMs = durationMs % HOUR_MS;
  return durationMs > HOUR_MS && remainderMs >= MINUTE_MS
    ? `${formatDuration(durationMs)} ${formatDuration(remainderMs)}`
    : formatDuration(durationMs);
}
