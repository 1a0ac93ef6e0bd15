import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import type { Conversation } from '../../../../contracts/inbox/models';
import { isManagerRole } from '../../../../contracts/roles';
import { ActionSheet, AppText, IconButton, ListGroup, Sheet } from '../../../design-system';
import { useAction } from '../../../hooks/useAction';
import { useMembers } from '../../../hooks/useMembers';
import { useSession } from '../../../shared/context/SessionContext';
import { ColleagueRow } from '../../elements/ColleagueRow';
import { useCloseConversation } from './useCloseConversation';

/** Hand back, transfer and close, for the assignee and for managers. */
export function ConversationMenu({ conversation }: { conversation: Conversation }) {
  const { id: conversationId, assigneeId, status } = conversation;
  const { user } = useSession();
  const { members } = useMembers();
  const [openSheet, setOpenSheet] = useState<'menu' | 'transfer'>();
  const handBack = useAction('handBackConversation');
  const transfer = useAction('transferConversation');
  const close = useCloseConversation(conversation);

  if (assigneeId !== user.id && !isManagerRole(user.role)) {
    return null;
  }
  const closeSheet = () => setOpenSheet(undefined);
  const candidates = members.filter(member => member.id !== assigneeId);
  const options = [
    status === 'staff' && {
      label: 'Hand back to AI',
      icon: Sparkles,
      onPress: () => handBack.submit({ conversationId }),
    },
    {
      label: 'Transfer to a colleague',
      icon: ArrowRightLeft,
      onPress: () => setOpenSheet('transfer'),
    },
    status !== 'closed' && { label: 'Close', icon: Check, onPress: () => close.submit() },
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
      <Sheet isVisible={openSheet === 'transfer'} onClose={closeSheet} title="Transfer to">
        {candidates.length === 0 ? (
          <AppText color="secondary">You have no colleagues in Tillside yet.</AppText>
        ) : (
          <ListGroup>
            {candidates.map(member => (
              <ColleagueRow
                key={member.id}
                colleague={member}
                onPress={() => {
                  closeSheet();
                  void transfer.submit({ conversationId, assigneeId: member.id });
                }}
              />
            ))}
          </ListGroup>
        )}
      </Sheet>
    </>
  );
}
