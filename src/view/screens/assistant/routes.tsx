import { Stack } from '../../../navigation/stack';
import { AssistantTasksScreen } from './AssistantTasksScreen';

export type AssistantStackParams = {
  AssistantTasks: undefined;
};

export function renderAssistantScreens() {
  return <Stack.Screen name="AssistantTasks" getComponent={() => AssistantTasksScreen} />;
}
