import {
  assertTransferSucceeded,
  FileTransferError,
  UNKNOWN_CONTENT_TYPE,
  type FileReference,
  type Files,
  type LocalFile,
  type TransferProgressListener,
} from '../../../src/services/device/files';
import { queryBlobStore } from './blobStore';

interface Transfer {
  url: string;
  headers?: Record<string, string>;
  /** The transfer is a PUT if body is present, otherwise a GET. */
  body?: Blob;
  onProgress?: TransferProgressListener;
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function createLocalFile(blob: Blob, name: string): LocalFile {
  const contentType = blob.type || UNKNOWN_CONTENT_TYPE;
  return { uri: URL.createObjectURL(blob), name, contentType, byteCount: blob.size };
}

async function storeBlob(blob: Blob, relativePath: string): Promise<string> {
  await queryBlobStore(store => store.put(blob, relativePath));
  return URL.createObjectURL(blob);
}

async function transferBlob({ url, headers = {}, body, onProgress }: Transfer): Promise<Blob> {
  const request = new XMLHttpRequest();
  request.open(body ? 'PUT' : 'GET', url);
  request.responseType = 'blob';
  Object.entries(headers)
    .filter(([name]) => name.toLowerCase() !== 'content-length') // The browser sets this header.
    .forEach(([name, value]) => request.setRequestHeader(name, value));
  (body ? request.upload : request).onprogress = event => {
    if (event.lengthComputable) {
      onProgress?.(event.loaded / event.total);
    }
  };
  await new Promise((resolve, reject) => {
    request.onload = resolve;
    request.onerror = () => reject(new FileTransferError('failed', 'Network request failed'));
    request.send(body);
  });
  assertTransferSucceeded(request.status);
  return request.response;
}

/** Stands in for the viewer and the share sheet: Playwright observes it as a download event. */
async function saveToDownloads({ uri, name }: FileReference): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export const browserFiles: Files = {
  keepFile: async (uri, relativePath) => storeBlob(await readBlob(uri), relativePath),
  async moveFile(uri, relativePath) {
    const storedUri = await storeBlob(await readBlob(uri), relativePath);
    URL.revokeObjectURL(uri);
    return storedUri;
  },
  async getUri(relativePath) {
    const blob = await queryBlobStore<Blob | undefined>(store => store.get(relativePath));
    return blob && URL.createObjectURL(blob);
  },
  removeFile: relativePath => queryBlobStore(store => store.delete(relativePath)),
  removeDirectory: relativePath =>
    queryBlobStore(store =>
      store.delete(IDBKeyRange.bound(`${relativePath}/`, `${relativePath}/\uffff`)),
    ),
  async readBase64(uri) {
    const blob = await readBlob(uri);
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(String(reader.result).replace(/^.*,/, ''));
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(blob);
    });
  },
  async uploadFile(uri, target, onProgress) {
    await transferBlob({ ...target, body: await readBlob(uri), onProgress });
  },
  downloadFile: async (url, relativePath, onProgress) =>
    storeBlob(await transferBlob({ url, onProgress }), relativePath),
  openFile: saveToDownloads,
  shareFile: saveToDownloads,
};
