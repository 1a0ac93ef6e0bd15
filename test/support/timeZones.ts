/** A clock change of each zone, or an arbitrary instant for a zone that has none. */
export const CLOCK_CHANGES = [
  { timeZone: 'Europe/London', instant: '2026-03-29T01:00:00Z' },
  { timeZone: 'Europe/London', instant: '2026-10-25T01:00:00Z' },
  { timeZone: 'America/New_York', instant: '2026-11-01T06:00:00Z' },
  { timeZone: 'America/St_Johns', instant: '2026-03-08T05:30:00Z' },
  // These two change at midnight.
  { timeZone: 'America/Santiago', instant: '2026-09-06T04:00:00Z' },
  { timeZone: 'America/Santiago', instant: '2026-04-05T03:00:00Z' },
  // These two change by 30 minutes.
  { timeZone: 'Australia/Lord_Howe', instant: '2026-04-04T15:00:00Z' },
  { timeZone: 'Australia/Lord_Howe', instant: '2026-10-03T15:30:00Z' },
  { timeZone: 'Pacific/Chatham', instant: '2026-09-26T14:00:00Z' },
  { timeZone: 'Asia/Kathmandu', instant: '2026-06-01T18:15:00Z' },
  { timeZone: 'Pacific/Kiritimati', instant: '2026-12-31T10:00:00Z' },
];
