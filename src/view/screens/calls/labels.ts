import type { LucideIcon } from 'lucide-react-native';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { CallOutcome } from '../../../shared/redux/calls/callOutcome';

export const PROGRESS_LABELS = { connecting: 'Connecting…', reconnecting: 'Reconnecting…' };

export const OUTCOME_DISPLAY: Record<
  CallOutcome,
  { label: string; icon: LucideIcon; text?: string }
> = {
  answered_by_colleague: { label: 'Answered by colleague', icon: UserCheck },
  answered_on_other_phone: { label: 'Answered on your other phone', icon: UserCheck },
  missed: { label: 'Missed call', icon: PhoneMissed, text: 'The caller is offered a callback.' },
  caller_hung_up: {
    label: 'Caller hung up',
    icon: PhoneMissed,
    text: 'The conversation is waiting in your Inbox.',
  },
  hung_up: { label: 'Call ended', icon: PhoneOff },
  ended: { label: 'Call ended', icon: PhoneOff },
  dropped: {
    label: 'Call dropped',
    icon: WifiOff,
    text: 'The connection was lost. The conversation is waiting in your Inbox.',
  },
  went_off_duty: { label: 'Call ended', icon: PhoneOff, text: 'You went off duty.' },
};
