export type MinutesErrorDetails = { code: 'minutes_processing' } | { code: 'recording_missing' };
