import Check from 'lucide-react-native/icons/check';
import { Button, type ButtonProps } from '../../../design-system';
import { useAction } from '../../../hooks/useAction';

interface AcknowledgeButtonProps extends Pick<ButtonProps, 'size'> {
  noticeId: string;
}

export function AcknowledgeButton({ noticeId, size }: AcknowledgeButtonProps) {
  const { submit, isSubmitting } = useAction('acknowledgeNotice');
  return (
    <Button
      label="Got it"
      icon={Check}
      size={size}
      isLoading={isSubmitting}
      onPress={() => submit({ noticeId })}
    />
  );
}
