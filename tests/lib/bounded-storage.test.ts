import { expect, it } from '@jest/globals';
import { createBoundedStorage } from '@/lib/storage/bounded-storage';
import { createInMemoryStorage } from '../support/in-memory-storage';

function createStorages() {
  const storage = createInMemoryStorage();
  return {
    storage,
    cache: createBoundedStorage(storage, { keyPrefix: 'cache:', maxValueLength: 5, maxTotalLength: 10 }),
  };
}

it('removes the least recently used value past maxTotalLength', async () => {
  const { storage, cache } = createStorages();
  await cache.setItem('cache:a', '12345');
  await cache.setItem('cache:b', '12345');
  await cache.getItem('cache:a');
  await cache.setItem('cache:c', '12345');
  expect(await storage.getAllKeys()).toEqual(['cache:a', 'cache:c']);
});

it('counts the values stored before a restart', async () => {
  const { storage, cache } = createStorages();
  await storage.setItem('cache:a', '1234567890');
  await cache.setItem('cache:b', '1');
  expect(await storage.getAllKeys()).toEqual(['cache:b']);
});

it('never removes a key outside keyPrefix', async () => {
  const { storage, cache } = createStorages();
  await storage.setItem('callout', '123456789012345');
  await cache.setItem('cache:a', '12345');
  expect(await storage.getAllKeys()).toEqual(['callout', 'cache:a']);
});

it('drops the stale value when the new one exceeds maxValueLength', async () => {
  const { cache } = createStorages();
  await cache.setItem('cache:a', '1');
  await cache.setItem('cache:a', '123456');
  expect(await cache.getItem('cache:a')).toBeNull();
});
