import RotateCw from 'lucide-react-native/icons/rotate-cw';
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
  return (
    <EmptyState
      {...stateProps}
      illustration={illustration}
      title={title}
      action={onRetry && { label: 'Retry', icon: RotateCw, onPress: onRetry }}
    />
  );
}
