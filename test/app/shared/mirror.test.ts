import { createMirror, MAX_MIRROR_ENTRY_COUNT } from '../../../src/shared/storage/mirror';
import { createFakeDevice } from '../../support/app/device';

const entry = { value: ['row'], updatedAtMs: 1 };

it('evicts the least recently written entry', async () => {
  const mirror = createMirror(createFakeDevice().storage);
  for (let index = 0; index <= MAX_MIRROR_ENTRY_COUNT; index++) {
    await mirror.write('ben', `query-${index}`, entry);
  }
  expect([await mirror.read('ben', 'query-0'), await mirror.read('ben', 'query-1')]).toEqual([
    undefined,
    entry,
  ]);
});

it("does not return another user's entry", async () => {
  const mirror = createMirror(createFakeDevice().storage);
  await mirror.write('ben', 'query', entry);
  expect(await mirror.read('priya', 'query')).toBeUndefined();
});

it('clears a write that was still in progress', async () => {
  const { storage } = createFakeDevice();
  const mirror = createMirror(storage);
  await Promise.all([mirror.write('ben', 'query', entry), mirror.clear('ben')]);
  expect(await storage.getAllKeys()).toEqual([]);
});
