import { FUNCTIONS_URL } from '../../dev/environment';
import { seedBikeShop } from '../../dev/seed/bikeShop';

/** The emulator starts a process for each concurrent request, and a call has a deadline to meet. */
async function warmUpCallActions(): Promise<void> {
  const sendPreflight = () => fetch(`${FUNCTIONS_URL}/handleCallsAction`, { method: 'OPTIONS' });
  await Promise.all([sendPreflight(), sendPreflight()]);
}

/** Loads the FAQ matcher and starts the call actions, so that no test waits for them. */
export default async function warmUpFunctions(): Promise<void> {
  await Promise.all([seedBikeShop(), warmUpCallActions()]);
}
