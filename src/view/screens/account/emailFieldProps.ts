import Mail from 'lucide-react-native/icons/mail';
import type { TextFieldProps } from '../../../design-system';

export const EMAIL_FIELD_PROPS = {
  label: 'E-mail',
  icon: Mail,
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
} satisfies TextFieldProps;
