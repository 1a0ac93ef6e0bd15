import { v4 as createUuid } from 'uuid';
import type { KeyValueStorage } from '../../services/device/storage';
import { INSTALLATION_ID_KEY } from './keys';

/** Returns the id of this installation, which is also its push token. */
export async function getInstallationId(storage: KeyValueStorage): Promise<string> {
  const storedId = await storage.getItem(INSTALLATION_ID_KEY);
  if (storedId) {
    return storedId;
  }
  const installationId = createUuid();
  await storage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}
