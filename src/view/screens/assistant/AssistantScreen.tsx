import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import Eraser from 'lucide-react-native/icons/eraser';
import {
  MAX_ASSISTANT_MESSAGE_LENGTH,
  SUGGESTED_PROMPTS,
} from '../../../../contracts/assistant/models';
import {
  IconButton,
  ThreadSkeleton,
  useIsKeyboardVisible,
  useIsLargeText,
} from '../../../design-system';
import { useFormatter } from '../../../hooks/useFormatter';
import { selectIsOnline } from '../../../shared/redux/connectionSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { LoadableView } from '../../elements/LoadableView';
import { Composer, MessageList, ThreadLayout } from '../../elements/messages';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { TabScreen } from '../../elements/TabScreen';
import { ChatExchange } from './ChatExchange';
import { SuggestionChips } from './SuggestionChips';
import { TaskApprovalsLink } from './TaskApprovalsLink';
import { useAssistantChat, type ChatMessage } from './useAssistantChat';

const getKey = (message: ChatMessage) => message.id;
const getTimeMs = (message: ChatMessage) => message.sentAt;

export function AssistantScreen() {
  const { messages, clear, sendSuggestion, ...chat } = useAssistantChat();
  const { formatDay } = useFormatter();
  const isOnline = useAppSelector(selectIsOnline);
  const isLargeText = useIsLargeText();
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
                  onSelect={sendSuggestion}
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
                      message === items[items.length - 1] ? sendSuggestion : undefined
                    }
                  />
                )}
              />
            )}
          </LoadableView>
        </BottomTabBarHeightContext>
        <Composer
          isAboveTabBar
          placeholder={isLargeText ? 'Ask here' : 'Ask about flights'}
          text={chat.draftText}
          maxLength={MAX_ASSISTANT_MESSAGE_LENGTH}
          isSendDisabled={!isOnline}
          isSending={chat.isSending}
          onChangeText={chat.setDraftText}
          onSend={chat.sendDraft}
        />
      </ThreadLayout>
    </TabScreen>
  );
}
