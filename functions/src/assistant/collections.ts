import type { Timestamp } from 'firebase-admin/firestore';
import {
  getAssistantMessagesPath,
  getAssistantTasksPath,
  type AssistantMessage,
  type AssistantTask,
} from '../../../contracts/assistant/models';
import { getCollection } from '../database/documents';
import type { Dependencies } from '../dependencies';

export type StoredAssistantTask = AssistantTask<Timestamp>;

export function getAssistantMessages({ firestore }: Dependencies, userId: string) {
  return getCollection<AssistantMessage<Timestamp>>(firestore, getAssistantMessagesPath(userId));
}

export function getAssistantTasks({ firestore }: Dependencies, userId: string) {
  return getCollection<StoredAssistantTask>(firestore, getAssistantTasksPath(userId));
}
