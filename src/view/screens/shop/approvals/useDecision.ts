import { useState } from 'react';
import { AppError } from '../../../../../contracts/errors';
import {
  getApprovalState,
  type Decision,
  type TillApproval,
} from '../../../../../contracts/shop/approvals';
import { useSubmit } from '../../../../hooks/useSubmit';
import type { BiometricResult } from '../../../../services/device/biometrics';
import { useServices } from '../../../../shared/context/ServicesContext';
import { getErrorMessage } from '../../../../shared/errors/getErrorMessage';

const PROMPT_MESSAGES = { approved: 'Approve this till request', denied: 'Deny this till request' };

const BIOMETRIC_MESSAGES: Partial<Record<BiometricResult, string>> = {
  failed: "Your phone couldn't confirm it's you. Try again, or lock and unlock it first.",
  unavailable:
    "Set up a fingerprint or face unlock, with a screen lock, in your phone's Settings. Then try again.",
};

/** Sends a decision only after the phone has verified its user. */
export function useDecision(approval: TillApproval) {
  const { backend, device } = useServices();
  const [attemptedDecision, setAttemptedDecision] = useState<Decision>();
  const [biometricResult, setBiometricResult] = useState<BiometricResult>();

  const { submit, isSubmitting, error } = useSubmit(
    async (decision: Decision) => {
      setAttemptedDecision(decision);
      setBiometricResult(undefined);
      const result = await device.biometrics.verifyUser(PROMPT_MESSAGES[decision]);
      setBiometricResult(result);
      if (result !== 'verified') {
        return;
      }
      if (getApprovalState(approval, backend.getServerTimeMs()) !== 'pending') {
        throw new AppError({ code: 'approval_not_pending' });
      }
      await backend.callAction('decideTillApproval', { approvalId: approval.id, decision });
    },
    { errorDisplay: 'inline' },
  );

  return {
    submitDecision: submit,
    decisionInProgress: isSubmitting ? attemptedDecision : undefined,
    isRefused: error?.code === 'approval_not_pending',
    errorMessage: error
      ? getErrorMessage(error)
      : biometricResult && BIOMETRIC_MESSAGES[biometricResult],
  };
}
