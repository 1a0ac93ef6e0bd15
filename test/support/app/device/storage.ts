import type { KeyValueStorage } from '../../../../src/services/device/storage';

export function createFakeStorage() {
  const values = new Map<string, string>();
  const storage: KeyValueStorage = {
    getItem: async key => values.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
  return { ...storage, values };
}
