import type { KeyValueStorage } from './types';

interface BoundedStorageOptions {
  keyPrefix: string;
  maxValueLength: number;
  maxTotalLength: number;
}

/** Keeps the values under `keyPrefix` within `maxTotalLength` characters, by removing the least recently used. */
export function createBoundedStorage(
  storage: KeyValueStorage,
  { keyPrefix, maxValueLength, maxTotalLength }: BoundedStorageOptions,
) {
  // A Map iterates in insertion order, which here is the order of use.
  const lengthsByKey = new Map<string, number>();

  function recordUse(key: string, value: string | null): void {
    lengthsByKey.delete(key);
    if (value !== null) lengthsByKey.set(key, value.length);
  }

  async function removeItem(key: string): Promise<void> {
    lengthsByKey.delete(key);
    await storage.removeItem(key);
  }

  async function listEntriesByAge(): Promise<[string, number][]> {
    const storedKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const usedEntries = [...lengthsByKey].filter(([key]) => storedKeys.includes(key));
    const unusedKeys = storedKeys.filter((key) => !lengthsByKey.has(key));
    const unusedEntries = await Promise.all(
      unusedKeys.map(async (key): Promise<[string, number]> => [key, (await storage.getItem(key))?.length ?? 0]),
    );
    const entries = [...unusedEntries, ...usedEntries];
    lengthsByKey.clear();
    for (const [key, length] of entries) lengthsByKey.set(key, length);
    return entries;
  }

  return {
    removeItem,
    async getItem(key: string): Promise<string | null> {
      const value = await storage.getItem(key);
      recordUse(key, value);
      return value;
    },
    async setItem(key: string, value: string): Promise<void> {
      if (value.length > maxValueLength) return removeItem(key);
      await storage.setItem(key, value);
      recordUse(key, value);

      const entries = await listEntriesByAge();
      let totalLength = entries.reduce((sum, [, length]) => sum + length, 0);
      for (const [oldestKey, length] of entries) {
        if (totalLength <= maxTotalLength) break;
        await removeItem(oldestKey);
        totalLength -= length;
      }
    },
  };
}
