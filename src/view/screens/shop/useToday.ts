import { MINUTE_MS } from '../../../../contracts/durations';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';

/** Returns the current business day as YYYY-MM-DD, and renders again each minute. */
export function useToday(): string {
  return useFormatter().getDate(useNow(MINUTE_MS));
}
