import type { CallsErrorDetails } from '../../../contracts/calls/errors';
import type { ErrorMessages } from './errorMessages';

export const callsErrorMessages: ErrorMessages<CallsErrorDetails> = {
  call_taken: 'Answered by colleague',
  call_missed: 'Missed call',
  call_ended: 'Call ended',
};
