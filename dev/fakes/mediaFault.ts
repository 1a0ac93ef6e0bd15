import { setTimeout as delay } from 'node:timers/promises';

export const MEDIA_FAULTS = ['none', 'slow', 'fail', 'refuse'] as const;
export type MediaFault = (typeof MEDIA_FAULTS)[number];

const SLOW_RESPONSE_MS = 4000;
const STATUS_BY_FAULT: Partial<Record<MediaFault, number>> = { fail: 503, refuse: 403 };

/** Waits if `fault` is `slow`. Resolves to the HTTP error status that `fault` causes, if any. */
export async function simulateFault(fault: MediaFault): Promise<number | undefined> {
  if (fault === 'slow') {
    await delay(SLOW_RESPONSE_MS);
  }
  return STATUS_BY_FAULT[fault];
}
