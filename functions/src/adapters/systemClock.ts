import type { Clock } from '../ports/clock';

export const systemClock: Clock = { getTimeMs: () => Date.now() };
