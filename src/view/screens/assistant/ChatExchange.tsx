import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';
import type { AssistantReply } from '../../../../contracts/assistant/models';
import { AppText, Badge, radius, Skeleton, SkeletonGroup, spacing } from '../../../design-system';
import { useFormatter } from '../../../hooks/useFormatter';
import { MessageBubble } from '../../elements/messages';
import { listDistinctions } from './flightLabels';
import { FlightOptionCard } from './FlightOptionCard';
import { SuggestionChips } from './SuggestionChips';
import type { ChatMessage } from './useAssistantChat';

function Reply({ reply, timeLabel }: { reply: AssistantReply; timeLabel: string }) {
  const { text, searchResult, flights = [] } = reply;
  return (
    <>
      <MessageBubble variant="incoming" text={text} timeLabel={timeLabel}>
        {searchResult === 'empty' && <Badge label="No flights" icon={SearchX} />}
        {searchResult === 'failed' && (
          <Badge label="Search failed" tone="error" icon={CircleAlert} />
        )}
      </MessageBubble>
      {flights.map((flight, index) => (
        <FlightOptionCard
          key={index}
          flight={flight}
          distinctions={listDistinctions(flight, flights)}
        />
      ))}
      {flights.length > 0 && (
        <AppText variant="caption" color="tertiary" align="center">
          Local times at each airport. For viewing only.
        </AppText>
      )}
    </>
  );
}

interface ChatExchangeProps {
  message: ChatMessage;
  /** Omit it to hide the reply's suggestions, which answer only the latest message. */
  onSelectSuggestion?(text: string): void;
}

/** A message of the user and the assistant's reply to it. */
export function ChatExchange({ message, onSelectSuggestion }: ChatExchangeProps) {
  const timeLabel = useFormatter().formatTime(message.sentAt);
  const { text, reply } = message;
  return (
    <View style={styles.exchange}>
      <MessageBubble variant="own" text={text} timeLabel={timeLabel} />
      {reply ? (
        <Reply reply={reply} timeLabel={timeLabel} />
      ) : (
        <SkeletonGroup>
          <Skeleton width="60%" height={60} borderRadius={radius.card} />
        </SkeletonGroup>
      )}
      {reply?.suggestions && onSelectSuggestion && (
        <SuggestionChips suggestions={reply.suggestions} onSelect={onSelectSuggestion} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ exchange: { gap: spacing.sm } });
