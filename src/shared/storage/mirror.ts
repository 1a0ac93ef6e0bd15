import type { KeyValueStorage } from '../../services/device/storage';
import { readJson, removeKeysWithPrefix, writeJson } from './json';
import { getUserDirectory } from './keys';

export const MAX_MIRROR_ENTRY_COUNT = 150;
/** At up to 3 bytes per character, this stays below the 2 MB that Android can read. */
const MAX_ENTRY_LENGTH = 600_000;

export interface MirrorEntry {
  value: unknown;
  updatedAtMs: number;
}

export type Mirror = ReturnType<typeof createMirror>;

function getPrefix(userId: string): string {
  return `${getUserDirectory(userId)}/mirror/`;
}

/** The last result of each query, per user. It evicts the least recently written entry. */
export function createMirror(storage: KeyValueStorage) {
  let lastChange = Promise.resolve();

  /** Serializes changes, so that no earlier write can land after a `clear`. */
  function enqueueChange(change: () => Promise<void>): Promise<void> {
    lastChange = lastChange
      .then(change)
      .catch(error => console.warn('Mirror update failed', error));
    return lastChange;
  }

  async function writeEntry(prefix: string, key: string, entry: MirrorEntry): Promise<void> {
    const text = JSON.stringify(entry);
    if (text.length > MAX_ENTRY_LENGTH) {
      return;
    }
    const indexKey = `${prefix}index`;
    const previousKeys = (await readJson<string[]>(storage, indexKey)) ?? [];
    const keys = [key, ...previousKeys.filter(previousKey => previousKey !== key)];
    const evictedKeys = keys.splice(MAX_MIRROR_ENTRY_COUNT);
    await Promise.all([
      storage.setItem(prefix + key, text),
      writeJson(storage, indexKey, keys),
      ...evictedKeys.map(evictedKey => storage.removeItem(prefix + evictedKey)),
    ]);
  }

  return {
    async read(userId: string, key: string): Promise<MirrorEntry | undefined> {
      await lastChange;
      return readJson<MirrorEntry>(storage, getPrefix(userId) + key);
    },
    write: (userId: string, key: string, entry: MirrorEntry) =>
      enqueueChange(() => writeEntry(getPrefix(userId), key, entry)),
    clear: (userId: string) =>
      enqueueChange(() => removeKeysWithPrefix(storage, getPrefix(userId))),
  };
}
