import { Stack } from '../../../navigation/stack';
import { ConversationScreen } from './ConversationScreen';

export type InboxStackParams = {
  Conversation: { conversationId: string };
};

export function renderInboxScreens() {
  return (
    <Stack.Screen
      name="Conversation"
      getComponent={() => ConversationScreen}
      getId={({ params }) => params.conversationId}
    />
  );
}
