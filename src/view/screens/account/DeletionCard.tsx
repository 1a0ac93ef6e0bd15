import Clock from 'lucide-react-native/icons/clock';
import { Banner, useToast } from '../../../design-system';
import { useAction } from '../../../hooks/useAction';
import type { PendingDeletion } from './usePendingDeletions';

export function DeletionCard({ deletion }: { deletion: PendingDeletion }) {
  const { scope, title, canCancel } = deletion;
  const showToast = useToast();
  const { submit, isSubmitting } = useAction('cancelDeletion');

  async function cancelDeletion() {
    if (await submit({ scope })) {
      showToast('Deletion cancelled', 'success');
    }
  }

  return (
    <Banner
      isCard
      tone="error"
      icon={Clock}
      title={title}
      text={
        canCancel
          ? 'You can change your mind until then.'
          : 'Your account goes with it. Only an owner can cancel.'
      }
      action={
        canCancel
          ? { label: 'Cancel deletion', isLoading: isSubmitting, onPress: cancelDeletion }
          : undefined
      }
    />
  );
}
