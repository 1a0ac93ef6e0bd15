import { readFile } from 'node:fs/promises';
import { SECOND_MS } from '../../contracts/durations';
import { systemClock } from '../../functions/src/adapters/systemClock';
import type { Clock } from '../../functions/src/ports/clock';
import { MEDIA_URL_LIFETIME_SEC, type MediaStore } from '../../functions/src/ports/mediaStore';
import { openMediaDirectory } from './mediaDirectory';
import { simulateFault, type MediaFault } from './mediaFault';
import { signMediaRequest, type SignedMediaRequest } from './mediaSignature';

export interface DiskMediaStoreOptions {
  directory: string;
  /** The URL at which `createMediaRouter` serves the same directory. */
  baseUrl: string;
  clock?: Clock;
}

export interface DiskMediaStore extends MediaStore {
  /** Affects every operation except signing a URL, which needs no request in S3 either. */
  setFault(fault: MediaFault): void;
}

export function createDiskMediaStore({
  directory,
  baseUrl,
  clock = systemClock,
}: DiskMediaStoreOptions): DiskMediaStore {
  const objects = openMediaDirectory(directory);
  let fault: MediaFault = 'none';

  async function applyFault(): Promise<void> {
    const errorStatus = await simulateFault(fault);
    if (errorStatus) {
      throw new Error(`Media store request failed with HTTP status ${errorStatus}`);
    }
  }

  function createSignedUrl(request: Omit<SignedMediaRequest, 'expiresAtMs'>): string {
    const expiresAtMs = clock.getTimeMs() + MEDIA_URL_LIFETIME_SEC * SECOND_MS;
    const signature = signMediaRequest({ ...request, expiresAtMs });
    const path = request.key.split('/').map(encodeURIComponent).join('/');
    return `${baseUrl}/${path}?expiresAtMs=${expiresAtMs}&signature=${signature}`;
  }

  return {
    setFault(newFault) {
      fault = newFault;
    },
    async put(key, file) {
      await applyFault();
      objects.writeObject(key, file);
    },
    async get(key) {
      await applyFault();
      const contentType = objects.readMetadata(key)?.contentType;
      return contentType
        ? { contentType, content: await readFile(objects.getContentPath(key)) }
        : undefined;
    },
    async getMetadata(key) {
      await applyFault();
      return objects.readMetadata(key);
    },
    getUrl: async key => createSignedUrl({ method: 'GET', key }),
    getUploadTarget: async (key, { contentType, byteCount }) => ({
      url: createSignedUrl({ method: 'PUT', key, contentType, byteCount }),
      headers: { 'Content-Type': contentType },
    }),
    async remove(key) {
      await applyFault();
      objects.removeObject(key);
    },
    async listKeys(prefix) {
      await applyFault();
      return objects.listKeys().filter(key => key.startsWith(prefix));
    },
  };
}
