import ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics } from '../biometrics';

export const nativeBiometrics: Biometrics = {
  async verifyUser(promptMessage) {
    // The library ignores allowDeviceCredentials before Android 11.
    const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });
    try {
      if (!(await biometrics.isSensorAvailable()).available) {
        return 'unavailable';
      }
      // simplePrompt resolves without success only when the user cancels. Every failure rejects.
      const { success } = await biometrics.simplePrompt({ promptMessage });
      return success ? 'verified' : 'cancelled';
    } catch {
      return 'failed';
    }
  },
};
