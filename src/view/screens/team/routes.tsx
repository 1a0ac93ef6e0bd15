import { Stack } from '../../../navigation/stack';
import { NewChatScreen } from './NewChatScreen';
import { TeamThreadScreen } from './TeamThreadScreen';

export type TeamStackParams = {
  NewChat: undefined;
  TeamThread: { channelId: string };
};

export function renderTeamScreens() {
  return (
    <>
      <Stack.Screen name="NewChat" getComponent={() => NewChatScreen} />
      <Stack.Screen
        name="TeamThread"
        getComponent={() => TeamThreadScreen}
        getId={({ params }) => params.channelId}
      />
    </>
  );
}
