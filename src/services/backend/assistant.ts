import {
  getAssistantMessagesPath,
  getAssistantTasksPath,
  type AssistantMessage,
  type AssistantTask,
} from '../../../contracts/assistant/models';
import type { QuerySource } from './backend';

/** Newest first, so that a growing limit adds older messages. */
export function getAssistantMessagesSource(userId: string): QuerySource<AssistantMessage> {
  return { path: getAssistantMessagesPath(userId), orderBy: [['sentAt', 'desc']] };
}

/** Oldest first, so that a new task never takes the position of the one that is being approved. */
export function getPendingTasksSource(userId: string): QuerySource<AssistantTask> {
  return {
    path: getAssistantTasksPath(userId),
    where: [['state', '==', 'pending']],
    orderBy: [['createdAt', 'asc']],
  };
}

export function getDecidedTasksSource(userId: string): QuerySource<AssistantTask> {
  return {
    path: getAssistantTasksPath(userId),
    where: [['state', 'in', ['approved', 'rejected', 'done']]],
    orderBy: [['decidedAt', 'desc']],
  };
}
