import { ThreadSkeleton } from '../../../design-system';
import { useLiveDocument, usePagedQuery } from '../../../hooks/data/useLiveQuery';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../navigation/types';
import { getConversationSource, getMessagesSource } from '../../../services/backend/inbox';
import { useSession } from '../../../shared/context/SessionContext';
import { LoadableView } from '../../elements/LoadableView';
import { StackScreen } from '../../elements/StackScreen';
import { ConversationMenu } from './ConversationMenu';
import { ConversationThread } from './ConversationThread';
import { CLOCK_INTERVAL_MS, getConversationSubtitle } from './labels';
import { useMarkConversationRead } from './useMarkConversationRead';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { conversationId } = route.params;
  const { business } = useSession();
  const loadable = useLiveDocument(getConversationSource(business.id, conversationId));
  const messages = usePagedQuery(getMessagesSource(business.id, conversationId));
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const { data } = loadable;
  useMarkConversationRead(data);

  return (
    <StackScreen
      title={data?.customerName ?? 'Conversation'}
      subtitle={data ? getConversationSubtitle(data, nowMs) : undefined}
      actions={data && <ConversationMenu conversation={data} />}
    >
      <LoadableView
        loadable={loadable}
        skeleton={<ThreadSkeleton />}
        empty={{
          illustration: 'search',
          title: 'Conversation not found',
          text: 'It may have been removed.',
        }}
      >
        {conversation => (
          <ConversationThread conversation={conversation} messages={messages} nowMs={nowMs} />
        )}
      </LoadableView>
    </StackScreen>
  );
}
