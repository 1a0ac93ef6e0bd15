import type { BusinessContext } from '../../functions/src/dependencies';
import { LOOPBACK_HOST, PORTS } from '../environment';
import { createLocalDependencies } from '../functions/createLocalDependencies';

// The Admin SDK reads these variables. With them it connects to the emulators and nothing else.
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;

export const localDependencies = createLocalDependencies();

/** Returns the context that the functions' own helpers take. */
export function createAdminContext(
  businessId: string,
  clock = localDependencies.clock,
): BusinessContext {
  return { ...localDependencies, businessId, clock };
}
