/**
 * `failed` includes a lockout, which Android reports only as translated text. `unavailable` means
 * that the phone has nothing enrolled that it can check.
 */
export type BiometricResult = 'verified' | 'cancelled' | 'failed' | 'unavailable';

export interface Biometrics {
  /** Prompts for a face or fingerprint, with the passcode as fallback. It never rejects. */
  verifyUser(promptMessage: string): Promise<BiometricResult>;
}
