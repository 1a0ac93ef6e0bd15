import type { ActionHandler } from '../actions/actionHandler';
import { getAssistantMessages } from './collections';

export const clearAssistantChat: ActionHandler<'clearAssistantChat'> = (_input, context) =>
  context.firestore.recursiveDelete(getAssistantMessages(context, context.user.id));
