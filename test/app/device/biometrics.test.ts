import { NativeModules } from 'react-native';
import { nativeBiometrics } from '../../../src/services/device/native/biometrics';

// Only the native module is mocked, so the library's own JavaScript runs.
jest.mock('react-native', () => ({
  NativeModules: {
    ReactNativeBiometrics: { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() },
  },
}));

const bridge: Record<'isSensorAvailable' | 'simplePrompt', jest.Mock> =
  NativeModules.ReactNativeBiometrics;

beforeEach(() => {
  bridge.isSensorAvailable.mockReset().mockResolvedValue({ available: true });
  bridge.simplePrompt.mockReset().mockResolvedValue({ success: true });
});

it('prompts with the passcode as fallback', async () => {
  await nativeBiometrics.verifyUser('Approve');
  expect(bridge.simplePrompt).toHaveBeenCalledWith(
    expect.objectContaining({ promptMessage: 'Approve', allowDeviceCredentials: true }),
  );
});

it('returns verified after a match', async () => {
  expect(await nativeBiometrics.verifyUser('Approve')).toBe('verified');
});

it('returns cancelled when the user dismisses the prompt', async () => {
  bridge.simplePrompt.mockResolvedValue({ success: false, error: 'User cancellation' });
  expect(await nativeBiometrics.verifyUser('Approve')).toBe('cancelled');
});

it('returns failed after a lockout', async () => {
  bridge.simplePrompt.mockRejectedValue(new Error('Too many attempts. Try again later.'));
  expect(await nativeBiometrics.verifyUser('Approve')).toBe('failed');
});

it('returns unavailable when nothing is enrolled', async () => {
  bridge.isSensorAvailable.mockResolvedValue({
    available: false,
    error: 'BIOMETRIC_ERROR_NONE_ENROLLED',
  });
  expect(await nativeBiometrics.verifyUser('Approve')).toBe('unavailable');
});
