import { getUserDirectory } from '../../../src/shared/storage/keys';
import {
  createMirror,
  MAX_MIRROR_ENTRY_COUNT,
  MAX_MIRROR_LENGTH,
} from '../../../src/shared/storage/mirror';
import { createFakeStorage } from '../../support/app/device/storage';

const entry = { value: ['row'], updatedAtMs: 1 };
const PREFIX = `${getUserDirectory('ben')}/mirror/`;

async function loadMirror(storage: ReturnType<typeof createFakeStorage>) {
  const mirror = createMirror(storage);
  await mirror.load('ben');
  return mirror;
}

it('returns a written entry after a restart', async () => {
  const storage = createFakeStorage();
  await createMirror(storage).write('ben', 'query', entry);
  expect((await loadMirror(storage)).read('ben', 'query')).toEqual(entry);
});

it('reads the stored format: an index of keys, and one JSON entry per key', async () => {
  const storage = createFakeStorage();
  storage.values.set(`${PREFIX}index`, '["query"]');
  storage.values.set(`${PREFIX}query`, '{"value":["row"],"updatedAtMs":1}');
  expect((await loadMirror(storage)).read('ben', 'query')).toEqual(entry);
});

it('treats an unreadable entry as absent', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const storage = createFakeStorage();
  await createMirror(storage).write('ben', 'query', entry);
  storage.values.set(`${PREFIX}query`, '{"value":');
  expect((await loadMirror(storage)).read('ben', 'query')).toBeUndefined();
  warn.mockRestore();
});

it('evicts the least recently written entry after a restart', async () => {
  const storage = createFakeStorage();
  const mirror = createMirror(storage);
  for (let index = 0; index < MAX_MIRROR_ENTRY_COUNT; index++) {
    await mirror.write('ben', `query-${index}`, entry);
  }
  await (await loadMirror(storage)).write('ben', 'newest', entry);
  expect([0, 1].map(index => storage.values.has(`${PREFIX}query-${index}`))).toEqual([false, true]);
});

it('evicts the oldest entries once their total length exceeds MAX_MIRROR_LENGTH', async () => {
  const mirror = createMirror(createFakeStorage());
  const keys = ['first', 'second', 'third', 'fourth'];
  for (const key of keys) {
    await mirror.write('ben', key, { value: 'x'.repeat(MAX_MIRROR_LENGTH / 4), updatedAtMs: 1 });
  }
  expect(keys.filter(key => mirror.read('ben', key))).toEqual(['second', 'third', 'fourth']);
});

it("does not return another user's entry", async () => {
  const mirror = createMirror(createFakeStorage());
  await mirror.write('ben', 'query', entry);
  expect(mirror.read('priya', 'query')).toBeUndefined();
});

it('returns no entry from the moment that clear is called', async () => {
  const mirror = createMirror(createFakeStorage());
  await mirror.write('ben', 'query', entry);
  void mirror.clear('ben');
  expect(mirror.read('ben', 'query')).toBeUndefined();
});

it('clears a write that was still in progress', async () => {
  const storage = createFakeStorage();
  const mirror = createMirror(storage);
  await Promise.all([mirror.write('ben', 'query', entry), mirror.clear('ben')]);
  expect(await storage.getAllKeys()).toEqual([]);
});
