import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useAnnouncement } from '../accessibility/announcements';
import { EmptyState, type EmptyStateProps } from './EmptyState';

interface ErrorStateProps extends Partial<Omit<EmptyStateProps, 'action'>> {
  onRetry?: () => void;
}

export function ErrorState({
  illustration = 'error',
  title = 'Something went wrong',
  onRetry,
  ...stateProps
}: ErrorStateProps) {
  useAnnouncement(title);
  return (
    <EmptyState
      {...stateProps}
      illustration={illustration}
      title={title}
      action={onRetry && { label: 'Retry', icon: RotateCw, onPress: onRetry }}
    />
  );
}
