import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ErrorDetails } from '../../../contracts/errors';
import { Banner } from '../../design-system';
import { getErrorMessage } from '../../shared/errors/getErrorMessage';

/** Shows the failure of a form's submission inside the form. */
export function ErrorBanner({ error }: { error: ErrorDetails | undefined }) {
  return error ? <Banner tone="error" icon={CircleAlert} text={getErrorMessage(error)} /> : null;
}
