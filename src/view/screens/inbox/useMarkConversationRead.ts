import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Conversation } from '../../../../contracts/inbox/models';
import { isAssignedToColleague } from '../../../../contracts/inbox/permissions';
import { useServices } from '../../../shared/context/ServicesContext';
import { useSession } from '../../../shared/context/SessionContext';
import { useAppSelector } from '../../../shared/redux/hooks';

/** Clears the unread count while the conversation is on screen. */
export function useMarkConversationRead(conversation: Conversation | null | undefined): void {
  const { backend } = useServices();
  const { user } = useSession();
  const isFocused = useIsFocused();
  const isActive = useAppSelector(
    ({ connection }) => connection.isForeground && connection.isOnline,
  );
  const unreadCount =
    conversation && !isAssignedToColleague(conversation, user.id) ? conversation.unreadCount : 0;
  const conversationId = conversation?.id;

  useEffect(() => {
    if (conversationId && unreadCount > 0 && isFocused && isActive) {
      // After a failure the badge stays, and the next visit clears it.
      backend.callAction('markConversationRead', { conversationId }).catch(() => undefined);
    }
  }, [backend, conversationId, isActive, isFocused, unreadCount]);
}
