import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import Eraser from 'lucide-react-native/icons/eraser';
import { SUGGESTED_PROMPTS } from '../../../../contracts/assistant/models';
import { IconButton, ThreadSkeleton, useIsKeyboardVisible } from '../../../design-system';
import { useFormatter } from '../../../hooks/useFormatter';
import { LoadableView } from '../../elements/LoadableView';
import { MessageList, ThreadLayout } from '../../elements/messages';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { TabScreen } from '../../elements/TabScreen';
import { AssistantComposer } from './AssistantComposer';
import { ChatExchange } from './ChatExchange';
import { SuggestionChips } from './SuggestionChips';
import { TaskApprovalsLink } from './TaskApprovalsLink';
import { useAssistantChat, type ChatMessage } from './useAssistantChat';

const getKey = (message: ChatMessage) => message.id;
const getTimeMs = (message: ChatMessage) => message.sentAt;

export function AssistantScreen() {
  const { messages, clear, send } = useAssistantChat();
  const { formatDay } = useFormatter();
  const isKeyboardVisible = useIsKeyboardVisible();
  const clearButton = Boolean(messages.data?.length) && (
    <IconButton
      icon={Eraser}
      label="Clear chat"
      isLoading={clear.isSubmitting}
      onPress={() => clear.submit()}
    />
  );

  return (
    <TabScreen title="Assistant" actions={clearButton}>
      <ThreadLayout>
        <OfflineBanner loadable={messages} />
        {!isKeyboardVisible && <TaskApprovalsLink />}
        {/* The composer clears the tab bar, so the states above it need no padding for that. */}
        <BottomTabBarHeightContext value={undefined}>
          <LoadableView
            loadable={messages}
            hasBanner={false}
            skeleton={<ThreadSkeleton />}
            empty={{
              illustration: 'flights',
              title: 'Where to?',
              text: 'Ask about flights in your own words. Only you can see this chat.',
              children: (
                <SuggestionChips
                  isCentered
                  suggestions={SUGGESTED_PROMPTS}
                  onSelect={send.submit}
                />
              ),
            }}
          >
            {items => (
              <MessageList
                items={items}
                getKey={getKey}
                getTimeMs={getTimeMs}
                formatDay={formatDay}
                hasOlder={messages.hasMore}
                onLoadOlder={messages.loadMore}
                isOwnItem={() => true}
                getAnnouncement={message => message.reply?.text}
                renderItem={message => (
                  <ChatExchange
                    message={message}
                    onSelectSuggestion={
                      message === items[items.length - 1] ? send.submit : undefined
                    }
                  />
                )}
              />
            )}
          </LoadableView>
        </BottomTabBarHeightContext>
        <AssistantComposer send={send} />
      </ThreadLayout>
    </TabScreen>
  );
}
