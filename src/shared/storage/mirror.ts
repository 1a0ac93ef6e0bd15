import type { KeyValueStorage } from '../../services/device/storage';
import { readJson, removeKeysWithPrefix, writeJson } from './json';
import { getUserDirectory } from './keys';

export const MAX_MIRROR_ENTRY_COUNT = 150;
/** Launch reads the whole mirror, so this bounds its time. */
export const MAX_MIRROR_LENGTH = 2_000_000;
/** At up to 3 bytes per character, this stays below the 2 MB that Android can read. */
const MAX_ENTRY_LENGTH = 600_000;

export interface MirrorEntry {
  value: unknown;
  updatedAtMs: number;
}

interface CachedEntry {
  text: string;
  /** Parsed from `text` at the first read. */
  entry?: MirrorEntry;
}

export type Mirror = ReturnType<typeof createMirror>;

function getPrefix(userId: string): string {
  return `${getUserDirectory(userId)}/mirror/`;
}

/** The index lists a user's keys, most recently written first. */
function getIndexKey(userId: string): string {
  return `${getPrefix(userId)}index`;
}

/**
 * The last result of each query, per user. Reads come from memory, so that a screen's first render
 * has its data. It evicts the least recently written entries.
 */
export function createMirror(storage: KeyValueStorage) {
  /** Each user's entries by key, least recently written first. */
  const cachesByUserId = new Map<string, Map<string, CachedEntry>>();
  let lastChange = Promise.resolve();

  /** Serializes changes, so that no earlier write can land after a `clear`. */
  function enqueueChange(change: () => Promise<unknown>): Promise<void> {
    lastChange = lastChange.then(change).then(
      () => undefined,
      error => console.warn('Mirror storage failed', error),
    );
    return lastChange;
  }

  function getCache(userId: string): Map<string, CachedEntry> {
    const cache = cachesByUserId.get(userId) ?? new Map<string, CachedEntry>();
    cachesByUserId.set(userId, cache);
    return cache;
  }

  /** Removes the oldest entries until `cache` is within both limits. Returns their keys. */
  function evictEntries(cache: Map<string, CachedEntry>): string[] {
    const evictedKeys: string[] = [];
    let totalLength = [...cache.values()].reduce((sum, { text }) => sum + text.length, 0);
    for (const [key, { text }] of cache) {
      if (cache.size > MAX_MIRROR_ENTRY_COUNT || totalLength > MAX_MIRROR_LENGTH) {
        cache.delete(key);
        evictedKeys.push(key);
        totalLength -= text.length;
      }
    }
    return evictedKeys;
  }

  return {
    /** Reads the user's stored entries into memory. It must end before the user's first `write`. */
    load: (userId: string) =>
      enqueueChange(async () => {
        const prefix = getPrefix(userId);
        const keys = (await readJson<string[]>(storage, getIndexKey(userId))) ?? [];
        const textsByStorageKey = await storage.getMany(keys.map(key => prefix + key));
        for (const key of keys.reverse()) {
          const text = textsByStorageKey[prefix + key];
          if (text) {
            getCache(userId).set(key, { text });
          }
        }
      }),

    /** Returns the same object until the next `write` of `key`. */
    read(userId: string, key: string): MirrorEntry | undefined {
      const cached = getCache(userId).get(key);
      try {
        return cached && (cached.entry ??= JSON.parse(cached.text) as MirrorEntry);
      } catch (error) {
        console.warn(`Mirror key "${key}" is unreadable`, error);
        getCache(userId).delete(key);
        return undefined;
      }
    },

    async write(userId: string, key: string, entry: MirrorEntry): Promise<void> {
      const text = JSON.stringify(entry);
      if (text.length > MAX_ENTRY_LENGTH) {
        return;
      }
      const prefix = getPrefix(userId);
      const cache = getCache(userId);
      cache.delete(key);
      cache.set(key, { text, entry });
      const evictedKeys = evictEntries(cache);
      const keys = [...cache.keys()].reverse();
      await enqueueChange(() =>
        Promise.all([
          storage.setItem(prefix + key, text),
          writeJson(storage, getIndexKey(userId), keys),
          ...evictedKeys.map(evictedKey => storage.removeItem(prefix + evictedKey)),
        ]),
      );
    },

    clear(userId: string): Promise<void> {
      cachesByUserId.delete(userId);
      return enqueueChange(() => removeKeysWithPrefix(storage, getPrefix(userId)));
    },
  };
}
