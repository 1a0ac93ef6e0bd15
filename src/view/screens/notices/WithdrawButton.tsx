import { Button, useConfirm } from '../../../design-system';
import { useSubmit } from '../../../hooks/useSubmit';
import { useServices } from '../../../shared/context/ServicesContext';

export function WithdrawButton({ noticeId }: { noticeId: string }) {
  const { backend } = useServices();
  const confirm = useConfirm();
  const { submit, isSubmitting } = useSubmit(async () => {
    const isConfirmed = await confirm({
      title: 'Withdraw this notice?',
      text: 'It leaves the tills now and stays readable in the history.',
      confirmLabel: 'Yes, withdraw',
      isDestructive: true,
    });
    if (isConfirmed) {
      await backend.callAction('withdrawNotice', { noticeId });
    }
  });
  return (
    <Button label="Withdraw" variant="dangerOutline" isLoading={isSubmitting} onPress={submit} />
  );
}
