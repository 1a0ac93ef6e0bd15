import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import type { Conversation } from '../../../../contracts/inbox/models';
import { isAssignedToColleague } from '../../../../contracts/inbox/permissions';
import { isManagerRole } from '../../../../contracts/roles';
import { ActionSheet, IconButton } from '../../../design-system';
import { useAction } from '../../../hooks/useAction';
import { useSession } from '../../../shared/context/SessionContext';
import { TransferSheet } from './TransferSheet';
import { useCloseConversation } from './useCloseConversation';

/** Hand back, transfer and close, for the assignee and for managers. */
export function ConversationMenu({ conversation }: { conversation: Conversation }) {
  const { id: conversationId, assigneeId, status } = conversation;
  const { user } = useSession();
  const [openSheet, setOpenSheet] = useState<'menu' | 'transfer'>();
  const handBack = useAction('handBackConversation');
  const transfer = useAction('transferConversation');
  const close = useCloseConversation(conversation);

  if (assigneeId !== user.id && !isManagerRole(user.role)) {
    return null;
  }
  const closeSheet = () => setOpenSheet(undefined);
  const transferTo = (userId: string) => transfer.submit({ conversationId, assigneeId: userId });
  const options = [
    isAssignedToColleague(conversation, user.id) && {
      label: 'Transfer to me',
      icon: User,
      onPress: () => transferTo(user.id),
    },
    {
      label: 'Transfer to a colleague',
      icon: ArrowRightLeft,
      onPress: () => setOpenSheet('transfer'),
    },
    status === 'staff' && {
      label: 'Hand back to AI',
      icon: Sparkles,
      onPress: () => handBack.submit({ conversationId }),
    },
    status !== 'closed' && {
      label: 'Close conversation',
      icon: Check,
      onPress: () => close.submit(),
    },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More actions"
        isLoading={handBack.isSubmitting || transfer.isSubmitting || close.isSubmitting}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        title={conversation.customerName}
        options={options.filter(option => option !== false)}
      />
      <TransferSheet
        isVisible={openSheet === 'transfer'}
        assigneeId={assigneeId}
        onClose={closeSheet}
        onSelect={transferTo}
      />
    </>
  );
}
