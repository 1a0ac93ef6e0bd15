export type CallsErrorDetails =
  { code: 'call_taken' } | { code: 'call_missed' } | { code: 'call_ended' };
