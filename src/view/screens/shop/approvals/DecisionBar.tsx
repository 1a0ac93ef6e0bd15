import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { getApprovalState, type TillApproval } from '../../../../../contracts/shop/approvals';
import {
  AppText,
  Banner,
  BottomBar,
  Button,
  ButtonRow,
  useIsVeryCompact,
} from '../../../../design-system';
import { useSession } from '../../../../shared/context/SessionContext';
import { getErrorMessage } from '../../../../shared/errors/getErrorMessage';
import { useDecision } from './useDecision';

interface DecisionBarProps {
  approval: TillApproval;
  nowMs: number;
  onDone(): void;
}

/** Approve and Deny while the request is pending, and afterwards its outcome. */
export function DecisionBar({ approval, nowMs, onDone }: DecisionBarProps) {
  const { user } = useSession();
  const { submitDecision, decisionInProgress, isRefused, errorMessage } = useDecision(approval);
  const isVeryCompact = useIsVeryCompact();
  const state = getApprovalState(approval, nowMs);

  if (state !== 'pending' || isRefused) {
    return (
      <BottomBar>
        {approval.decidedBy === user.id && !isRefused ? (
          <Banner tone="success" icon={CircleCheck} title={`You ${state} this request`} />
        ) : (
          <Banner
            tone="warning"
            icon={CircleAlert}
            title={getErrorMessage({ code: 'approval_not_pending' })}
          />
        )}
        <Button label="Done" variant="secondary" onPress={onDone} />
      </BottomBar>
    );
  }

  return (
    <BottomBar>
      {errorMessage !== undefined && <Banner tone="error" icon={CircleAlert} text={errorMessage} />}
      {errorMessage === undefined && !isVeryCompact && (
        <AppText variant="detail" color="tertiary" align="center">
          You'll confirm with your face, fingerprint or passcode.
        </AppText>
      )}
      <ButtonRow hasEqualWidths>
        <Button
          label="Deny"
          variant="dangerOutline"
          isLoading={decisionInProgress === 'denied'}
          isDisabled={decisionInProgress === 'approved'}
          onPress={() => submitDecision('denied')}
        />
        <Button
          label="Approve"
          icon={ScanFace}
          isLoading={decisionInProgress === 'approved'}
          isDisabled={decisionInProgress === 'denied'}
          onPress={() => submitDecision('approved')}
        />
      </ButtonRow>
    </BottomBar>
  );
}
