import { useRef, useState } from 'react';
import { AppError, type ErrorDetails } from '../../contracts/errors';
import { useToast } from '../design-system';
import { getErrorMessage } from '../shared/errors/getErrorMessage';
import { toErrorDetails } from '../shared/errors/toErrorDetails';
import { selectIsOnline } from '../shared/redux/connectionSlice';
import { useAppSelector } from '../shared/redux/hooks';

interface SubmitOptions {
  /** `inline` shows no toast: the screen renders `error` itself. */
  errorDisplay?: 'toast' | 'inline';
  /** Set for an operation that works offline. */
  isLocal?: boolean;
}

export interface Submission<Parameters extends unknown[]> {
  /** Resolves to whether the operation succeeded. It never rejects. */
  submit(...parameters: Parameters): Promise<boolean>;
  isSubmitting: boolean;
  error?: ErrorDetails;
}

/** The one way to write: it refuses offline, ignores a second tap, tracks progress and shows failure. */
export function useSubmit<Parameters extends unknown[]>(
  operation: (...parameters: Parameters) => Promise<unknown>,
  { errorDisplay = 'toast', isLocal = false }: SubmitOptions = {},
): Submission<Parameters> {
  const isOnline = useAppSelector(selectIsOnline);
  const showToast = useToast();
  const isRunningRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<ErrorDetails>();

  async function submit(...parameters: Parameters): Promise<boolean> {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    setIsSubmitting(true);
    setError(undefined);
    try {
      if (!isOnline && !isLocal) {
        throw new AppError({ code: 'offline' });
      }
      await operation(...parameters);
      return true;
    } catch (thrown) {
      const details = toErrorDetails(thrown);
      setError(details);
      if (errorDisplay === 'toast') {
        showToast(getErrorMessage(details), 'error');
      }
      return false;
    } finally {
      isRunningRef.current = false;
      setIsSubmitting(false);
    }
  }

  return { submit, isSubmitting, error };
}
