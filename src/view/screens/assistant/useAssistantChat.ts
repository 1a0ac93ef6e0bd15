import { useMemo, useState } from 'react';
import type { AssistantMessage } from '../../../../contracts/assistant/models';
import { useConfirm } from '../../../design-system';
import { usePagedQuery } from '../../../hooks/data/useLiveQuery';
import { useRequestId } from '../../../hooks/useRequestId';
import { useSubmit } from '../../../hooks/useSubmit';
import { getAssistantMessagesSource } from '../../../services/backend/assistant';
import { useServices } from '../../../shared/context/ServicesContext';
import { useSession } from '../../../shared/context/SessionContext';

/** A message whose `reply` is absent until the server has stored it. */
export type ChatMessage = Omit<AssistantMessage, 'reply'> & Partial<AssistantMessage>;

export function useAssistantChat() {
  const { backend } = useServices();
  const confirm = useConfirm();
  const { getId, resetId } = useRequestId();
  const query = usePagedQuery(getAssistantMessagesSource(useSession().user.id));
  const [outgoing, setOutgoing] = useState<ChatMessage>();

  const isOutgoingStored = query.data?.some(({ id }) => id === outgoing?.id);
  if (isOutgoingStored) {
    setOutgoing(undefined);
  }
  const messages = useMemo(
    () => query.data && [...(outgoing ? [outgoing] : []), ...query.data].reverse(),
    [outgoing, query.data],
  );

  const send = useSubmit(async (text: string) => {
    const id = getId(text);
    setOutgoing({ id, text, sentAt: backend.getServerTimeMs() });
    try {
      await backend.callAction('askAssistant', { messageId: id, text });
      resetId();
    } catch (error) {
      setOutgoing(undefined);
      throw error;
    }
  });

  const clear = useSubmit(async () => {
    const isConfirmed = await confirm({
      title: 'Clear this chat?',
      text: 'Your questions and their answers are deleted. Task approvals stay.',
      confirmLabel: 'Yes, clear it',
      isDestructive: true,
    });
    if (isConfirmed) {
      await backend.callAction('clearAssistantChat', {});
    }
  });

  return {
    /** Oldest first. */
    messages: { ...query, data: messages },
    send,
    clear,
  };
}
