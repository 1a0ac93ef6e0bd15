import type { TeamErrorDetails } from '../../../contracts/team/errors';
import type { ErrorMessages } from './errorMessages';

export const teamErrorMessages: ErrorMessages<TeamErrorDetails> = {
  message_not_stored: "Couldn't save that on this phone. Free up some space and send it again.",
  attachment_missing: 'The attachment is no longer on this phone.',
  media_download_failed: "The download didn't finish. Try again.",
  file_viewer_missing: 'No app on this phone can open that file.',
};
