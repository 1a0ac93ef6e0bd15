import type { MediaFault } from '../fakes/mediaFault';

export interface Faults {
  /** If true, the simulator answers every webhook with status 503. */
  isPlatformDown: boolean;
  media: MediaFault;
}

export const NO_FAULTS: Faults = { isPlatformDown: false, media: 'none' };

/** A platform API request that the backend accepted, or a webhook that the backend sent. */
export interface TrafficRecord<Data = unknown> {
  /** The `webhook-id` header. */
  id: string;
  direction: 'request' | 'webhook';
  type: string;
  businessId: string;
  data: Data;
  recordedAtMs: number;
}

export interface BusinessSummary {
  id: string;
  name: string;
}
