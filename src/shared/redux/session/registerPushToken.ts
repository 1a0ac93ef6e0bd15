import { getInstallationId } from '../../storage/installationId';
import { selectResumeCount } from '../connectionSlice';
import { watchState } from '../watchState';
import type { SessionTask } from './sessionTask';

/** Registers this installation for the user. After a failure it tries again when the connection resumes. */
export const registerPushToken: SessionTask = ({ backend, device, store }) => {
  let isRegistered = false;

  async function registerToken() {
    if (isRegistered) {
      return;
    }
    const token = await getInstallationId(device.storage);
    isRegistered = await backend
      .callAction('registerPushToken', { token, platform: device.appInfo.platform })
      .then(
        () => true,
        () => false,
      );
  }

  void registerToken();
  return watchState(store, selectResumeCount, registerToken);
};
