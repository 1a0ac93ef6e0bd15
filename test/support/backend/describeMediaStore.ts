import { randomUUID } from 'node:crypto';
import type { MediaStore } from '../../../functions/src/ports/mediaStore';
import { downloadFile, uploadFile } from './media';

const file = { content: Buffer.from('0123456789'), contentType: 'image/jpeg' };
const metadata = { contentType: file.contentType, byteCount: file.content.length };

/** Declares the tests that every implementation of MediaStore must pass. */
export function describeMediaStore(createStore: () => MediaStore): void {
  let store: MediaStore;
  let prefix: string;
  let key: string;

  beforeEach(() => {
    store = createStore();
    prefix = `tests/${randomUUID()}/`;
    key = `${prefix}message.reply/attachment`;
  });

  it('returns a stored object', async () => {
    await store.put(key, file);

    expect(await store.get(key)).toEqual(file);
  });

  it('returns the metadata of a stored object', async () => {
    await store.put(key, file);

    expect(await store.getMetadata(key)).toEqual(metadata);
  });

  it.each(['get', 'getMetadata', 'remove'] as const)(
    'resolves %s of a missing key to undefined',
    async method => {
      expect(await store[method](key)).toBeUndefined();
    },
  );

  it('removes an object', async () => {
    await store.put(key, file);

    await store.remove(key);

    expect(await store.get(key)).toBeUndefined();
  });

  it('lists only the keys with the prefix', async () => {
    await store.put(`${prefix}a/1`, file);
    await store.put(`${prefix}ab/1`, file);

    expect(await store.listKeys(`${prefix}a/`)).toEqual([`${prefix}a/1`]);
  });

  it('serves a key with reserved characters at its URL', async () => {
    const reservedKey = `${prefix}menu #1 & café?.jpg`;
    await store.put(reservedKey, file);

    expect(await downloadFile(await store.getUrl(reservedKey))).toEqual(file.content);
  });

  it('serves a byte range', async () => {
    await store.put(key, file);

    const response = await fetch(await store.getUrl(key), { headers: { Range: 'bytes=2-4' } });

    expect([response.status, await response.text()]).toEqual([206, '234']);
  });

  it('refuses a URL that was signed for another key', async () => {
    await store.put(key, file);
    const url = (await store.getUrl(`${key}-other`)).replace('-other', '');

    await expect(downloadFile(url)).rejects.toThrow('HTTP status 403');
  });

  it('accepts an upload of the signed type and size', async () => {
    await uploadFile(await store.getUploadTarget(key, metadata), file.content);

    expect(await store.get(key)).toEqual(file);
  });

  it('refuses an upload of another size', async () => {
    const target = await store.getUploadTarget(key, metadata);

    expect(await uploadFile(target, Buffer.alloc(metadata.byteCount + 1))).toBe(403);
  });

  it('refuses an upload of another type', async () => {
    const { url } = await store.getUploadTarget(key, metadata);

    expect(await uploadFile({ url, headers: { 'Content-Type': 'text/html' } }, file.content)).toBe(
      403,
    );
  });

  it('refuses an upload to a download URL', async () => {
    const url = await store.getUrl(key);

    expect(await uploadFile({ url, headers: {} }, file.content)).toBe(403);
  });
}
