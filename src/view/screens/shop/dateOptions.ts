export const LONG_DATE = { weekday: 'long', day: 'numeric', month: 'long' } as const;
export const SHORT_DATE = { weekday: 'short', day: 'numeric', month: 'short' } as const;
export const DATE_WITH_YEAR = { day: 'numeric', month: 'long', year: 'numeric' } as const;
