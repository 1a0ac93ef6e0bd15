import { getReactNativePersistence } from 'firebase/auth';
import type { KeyValueStorage } from '../../device/storage';
import type { FirebaseSettings } from '.';

/** Returns the settings that the Firebase SDK needs on React Native. */
export function createPhoneSettings(
  storage: KeyValueStorage,
): Pick<FirebaseSettings, 'authPersistence' | 'firestoreSettings'> {
  return {
    authPersistence: getReactNativePersistence(storage),
    // React Native's networking does not stream responses reliably.
    firestoreSettings: { experimentalForceLongPolling: true },
  };
}
