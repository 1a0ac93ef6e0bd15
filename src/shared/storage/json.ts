import type { KeyValueStorage } from '../../services/device/storage';

/** Resolves to undefined if the value is absent or unreadable, so that one bad key cannot block launch. */
export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | undefined> {
  try {
    const text = await storage.getItem(key);
    return text === null ? undefined : (JSON.parse(text) as Value);
  } catch (error) {
    console.warn(`Storage key "${key}" is unreadable`, error);
    return undefined;
  }
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}

export async function removeKeysWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => key.startsWith(prefix)));
}
