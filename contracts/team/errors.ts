export type TeamErrorDetails =
  | { code: 'message_not_stored' }
  | { code: 'attachment_missing' }
  | { code: 'media_download_failed' }
  | { code: 'file_viewer_missing' };
