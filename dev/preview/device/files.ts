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

/** Blobs by object URL. Fetching an object URL fails while Playwright simulates being offline. */
const blobsByUri = new Map<string, Blob>();

function registerBlob(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

function getBlob(uri: string): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob) {
    throw new Error(`No file exists at uri ${uri}`);
  }
  return blob;
}

export function createLocalFile(blob: Blob, name: string): LocalFile {
  const contentType = blob.type || UNKNOWN_CONTENT_TYPE;
  return { uri: registerBlob(blob), name, contentType, byteCount: blob.size };
}

async function storeBlob(blob: Blob, relativePath: string): Promise<string> {
  await queryBlobStore(store => store.put(blob, relativePath));
  return registerBlob(blob);
}

async function transfer({ url, headers = {}, body, onProgress }: Transfer): Promise<Blob> {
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
  keepFile: async (uri, relativePath) => storeBlob(getBlob(uri), relativePath),
  async getUri(relativePath) {
    const blob = await queryBlobStore<Blob | undefined>(store => store.get(relativePath));
    return blob && registerBlob(blob);
  },
  removeFile: relativePath => queryBlobStore(store => store.delete(relativePath)),
  removeDirectory: relativePath =>
    queryBlobStore(store =>
      store.delete(IDBKeyRange.bound(`${relativePath}/`, `${relativePath}/\uffff`)),
    ),
  readBase64: uri =>
    new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(String(reader.result).replace(/^.*,/, ''));
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(getBlob(uri));
    }),
  async uploadFile(uri, target, onProgress) {
    await transfer({ ...target, body: getBlob(uri), onProgress });
  },
  downloadFile: async (url, relativePath, onProgress) =>
    storeBlob(await transfer({ url, onProgress }), relativePath),
  openFile: saveToDownloads,
  shareFile: saveToDownloads,
};
