import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import type { ErrorDetails } from '../../../../contracts/errors';
import { Banner } from '../../../design-system';
import type { ImageSource } from '../../../services/device/imagePicker';
import { getErrorMessage } from '../../../shared/errors/getErrorMessage';
import { PhotoSourceSheet } from './PhotoSourceSheet';

/** The same photo would fail again with these codes. */
const PHOTO_ERROR_CODES: ErrorDetails['code'][] = [
  'invalid_image',
  'no_text_found',
  'no_items_found',
];

interface ExtractionFailureProps {
  title: string;
  error: ErrorDetails;
  onResend(): void;
  onRetake(source: ImageSource): void;
}

/** Retry asks for a new photo if the photo was the cause, and otherwise sends the same one again. */
export function ExtractionFailure({ title, error, onResend, onRetake }: ExtractionFailureProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const needsNewPhoto = PHOTO_ERROR_CODES.includes(error.code);
  return (
    <>
      <Banner
        tone="error"
        icon={CircleAlert}
        title={title}
        text={getErrorMessage(error)}
        action={{
          label: 'Retry',
          onPress: needsNewPhoto ? () => setIsSheetVisible(true) : onResend,
        }}
      />
      <PhotoSourceSheet
        title="Try another photo"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSelect={onRetake}
      />
    </>
  );
}
