import type { BiometricResult, Biometrics } from '../../../src/services/device/biometrics';

const BUTTON_LABELS: Record<BiometricResult, string> = {
  verified: 'Match',
  failed: 'No match',
  unavailable: 'Not enrolled',
  cancelled: 'Cancel',
};

/** Shows a dialog in which the developer or an e2e test chooses the result. */
export const browserBiometrics: Biometrics = {
  verifyUser(promptMessage) {
    const dialog = document.createElement('dialog');
    dialog.ariaLabel = 'Simulated biometric prompt';
    dialog.style.cssText = 'border: 0; border-radius: 20px; font: 16px DMSans-Regular, sans-serif';
    dialog.append(`${dialog.ariaLabel}: ${promptMessage}`);
    for (const [result, label] of Object.entries(BUTTON_LABELS)) {
      const button = dialog.appendChild(document.createElement('button'));
      button.textContent = label;
      button.style.cssText = 'display: block; width: 100%; height: 44px; margin-top: 8px';
      button.onclick = () => dialog.close(result);
    }
    document.body.appendChild(dialog).showModal();

    return new Promise(resolve => {
      dialog.onclose = () => {
        dialog.remove();
        resolve((dialog.returnValue || 'cancelled') as BiometricResult);
      };
    });
  },
};
