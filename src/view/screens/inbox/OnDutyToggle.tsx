import { Toggle, useConfirm, useToast } from '../../../design-system';
import { useEnsurePermission } from '../../../hooks/useEnsurePermission';
import { useSubmit } from '../../../hooks/useSubmit';
import { useServices } from '../../../shared/context/ServicesContext';
import { useSession } from '../../../shared/context/SessionContext';
import { useOfferFullScreenRing } from '../calls/useOfferFullScreenRing';

const REFUSAL_MESSAGES = {
  microphone: "You're still off duty. Answering calls needs the microphone.",
  notifications: "You're still off duty. Your phone needs notifications to ring.",
};

/** Returns a function that resolves to whether this phone can ring and its user has agreed. */
function usePrepareForDuty(): () => Promise<boolean> {
  const { appInfo, permissions } = useServices().device;
  const ensurePermission = useEnsurePermission();
  const confirm = useConfirm();
  const showToast = useToast();

  return async () => {
    for (const permission of ['microphone', 'notifications'] as const) {
      if (!(await ensurePermission(permission))) {
        showToast(REFUSAL_MESSAGES[permission], 'warning');
        return false;
      }
    }
    await permissions.requestHeadsetAccess();
    return (
      appInfo.platform !== 'ios' ||
      confirm({
        title: 'Keep Tillside open',
        text: "Until your shop's platform can send push notifications, an iPhone rings only while Tillside is open.",
        confirmLabel: 'Go on duty',
      })
    );
  };
}

export function OnDutyToggle() {
  const { backend } = useServices();
  const { user } = useSession();
  const prepareForDuty = usePrepareForDuty();
  const offerFullScreenRing = useOfferFullScreenRing();
  const { submit, isSubmitting } = useSubmit(async (onDuty: boolean) => {
    if (!onDuty || (await prepareForDuty())) {
      await backend.callAction('setOnDuty', { onDuty });
      if (onDuty) {
        await offerFullScreenRing();
      }
    }
  });

  return (
    <Toggle
      label="On duty"
      caption={user.onDuty ? 'On duty' : 'Off duty'}
      isOn={user.onDuty}
      isLoading={isSubmitting}
      onChange={submit}
    />
  );
}
