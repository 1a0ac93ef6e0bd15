import { useConfirm } from '../../../design-system';
import { useServices } from '../../../shared/context/ServicesContext';

/** Returns a function that offers the system setting for full-screen calls, if it is turned off. */
export function useOfferFullScreenRing(): () => Promise<void> {
  const { permissions } = useServices().device;
  const confirm = useConfirm();

  return async () => {
    if (!(await permissions.isFullScreenRingBlocked())) {
      return;
    }
    const isConfirmed = await confirm({
      title: 'Show calls on the lock screen?',
      text: 'Calls ring as a small banner until you allow full-screen notifications for Tillside.',
      confirmLabel: 'Enable in Settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      await permissions.openFullScreenRingSettings();
    }
  };
}
