import type { BiometricResult } from '../../../../src/services/device/biometrics';

export function createFakeBiometrics() {
  return { verifyUser: jest.fn<Promise<BiometricResult>, [string]>(async () => 'verified') };
}
