import type { KeyValueStorage } from '../../../services/device/storage';
import { readJson, writeJson } from '../../storage/json';
import { getUserDirectory } from '../../storage/keys';
import type { OutboxEntry } from './outboxSlice';

/** Each entry has its own key, so no value grows with the queue and an unreadable one affects no other. */
function getPrefix(userId: string): string {
  return `${getUserDirectory(userId)}/outbox/`;
}

function getKey({ message }: OutboxEntry): string {
  return getPrefix(message.authorId) + message.id;
}

export async function readOutboxEntries(
  storage: KeyValueStorage,
  userId: string,
): Promise<OutboxEntry[]> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(getPrefix(userId)));
  const entries = await Promise.all(keys.map(key => readJson<OutboxEntry>(storage, key)));
  return entries.filter(entry => entry !== undefined);
}

export function writeOutboxEntry(storage: KeyValueStorage, entry: OutboxEntry): Promise<void> {
  return writeJson(storage, getKey(entry), entry);
}

export function deleteOutboxEntry(storage: KeyValueStorage, entry: OutboxEntry): Promise<void> {
  return storage.removeItem(getKey(entry));
}
