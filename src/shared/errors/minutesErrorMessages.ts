import type { MinutesErrorDetails } from '../../../contracts/pocket/minutes/errors';
import type { ErrorMessages } from './errorMessages';

export const minutesErrorMessages: ErrorMessages<MinutesErrorDetails> = {
  minutes_processing: 'These minutes are still being written. Save them once they are ready.',
  recording_missing: 'Part of this recording is no longer on this phone.',
};
