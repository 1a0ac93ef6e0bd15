import { PlatformError } from '../platform/platformError';
import type { StoredBusiness } from './collections';

export function assertTillExists({ tillIds }: StoredBusiness, tillId: string): void {
  if (!tillIds.includes(tillId)) {
    throw new PlatformError(404, 'unknown_till', `The business has no till with id "${tillId}"`);
  }
}
