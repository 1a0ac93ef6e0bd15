import { useEffect, useState } from 'react';
import type { TrafficRecord } from '../models';

/** Returns the business's traffic, oldest first, and re-renders on each new record. */
export function useTraffic(businessId: string): TrafficRecord[] {
  const [traffic, setTraffic] = useState<TrafficRecord[]>([]);

  useEffect(() => {
    const source = new EventSource(`/api/businesses/${businessId}/traffic/stream`);
    // Each connection starts with the whole log.
    source.onopen = () => setTraffic([]);
    source.onmessage = event => {
      const records: TrafficRecord[] = JSON.parse(event.data);
      setTraffic(previous => [...previous, ...records]);
    };
    return () => source.close();
  }, [businessId]);

  return traffic;
}
