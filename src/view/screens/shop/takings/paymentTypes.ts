import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { PaymentType, Receipt } from '../../../../../contracts/shop/takings';
import type { Tone } from '../../../../design-system';

interface Appearance {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

export const PAYMENT_APPEARANCES: Record<PaymentType, Appearance> = {
  card: { label: 'Card', icon: CreditCard, tone: 'info' },
  cash: { label: 'Cash', icon: Banknote, tone: 'success' },
  other: { label: 'Other', icon: Ticket, tone: 'warning' },
};

export function getReceiptAppearance({ totalMinor, paymentType }: Receipt): Appearance {
  return totalMinor < 0
    ? { label: 'Refund', icon: Undo2, tone: 'error' }
    : PAYMENT_APPEARANCES[paymentType];
}
