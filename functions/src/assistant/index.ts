import type { assistantActions } from '../../../contracts/assistant/actions';
import type { ActionHandlers } from '../actions/actionHandler';
import { askAssistant } from './askAssistant';
import { clearAssistantChat } from './clearAssistantChat';
import { decideAssistantTask } from './decideAssistantTask';
import { completeTaskRoute } from './tasks/completeTask';
import { getTaskRoute } from './tasks/getTask';
import { proposeTaskRoute } from './tasks/proposeTask';

export const assistantHandlers: ActionHandlers<typeof assistantActions> = {
  askAssistant,
  clearAssistantChat,
  decideAssistantTask,
};

export const assistantRoutes = {
  'assistant_task.complete': completeTaskRoute,
  'assistant_task.get': getTaskRoute,
  'assistant_task.propose': proposeTaskRoute,
};
