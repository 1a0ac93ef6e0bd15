import { Platform } from 'react-native';
import BlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import {
  assertTransferSucceeded,
  FileTransferError,
  type FileReference,
  type Files,
  type TransferProgressListener,
} from '../files';
import {
  convertPathToUri,
  convertUriToPath,
  prepareDestination,
  removeIfExists,
  sanitizeFileName,
} from './fileSystem';

function resolvePath(relativePath: string): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/${relativePath}`;
}

function createProgressCallback(onProgress?: TransferProgressListener) {
  return (transferredByteCount: number, totalByteCount: number) => {
    // totalByteCount is -1 for a response without Content-Length.
    if (totalByteCount > 0) {
      onProgress?.(transferredByteCount / totalByteCount);
    }
  };
}

/** The library rejects on a network error only, and resolves for every HTTP status. */
async function waitForTransfer(request: Promise<FetchBlobResponse>): Promise<void> {
  const response = await request.catch((error: Error) => {
    throw new FileTransferError('failed', error.message);
  });
  assertTransferSucceeded(response.info().status);
}

/**
 * Copies a file to the cache under its display name. The iOS viewer infers the type from that
 * name, and on Android react-native-share can expose only the cache directory.
 */
async function copyForExport({ uri, name }: FileReference): Promise<string> {
  const exportDirectory = `${BlobUtil.fs.dirs.CacheDir}/export`;
  const exportPath = `${exportDirectory}/${sanitizeFileName(name)}`;
  await removeIfExists(exportDirectory);
  await prepareDestination(exportPath);
  await BlobUtil.fs.cp(convertUriToPath(uri), exportPath);
  return exportPath;
}

export const nativeFiles: Files = {
  async keepFile(uri, relativePath) {
    const path = resolvePath(relativePath);
    await prepareDestination(path);
    await BlobUtil.fs.cp(convertUriToPath(uri), path);
    return convertPathToUri(path);
  },

  async moveFile(uri, relativePath) {
    const path = resolvePath(relativePath);
    await prepareDestination(path);
    await BlobUtil.fs.mv(convertUriToPath(uri), path);
    return convertPathToUri(path);
  },

  async getUri(relativePath) {
    const path = resolvePath(relativePath);
    return (await BlobUtil.fs.exists(path)) ? convertPathToUri(path) : undefined;
  },

  removeFile: relativePath => removeIfExists(resolvePath(relativePath)),
  removeDirectory: relativePath => removeIfExists(resolvePath(relativePath)),
  readBase64: uri => BlobUtil.fs.readFile(convertUriToPath(uri), 'base64'),

  async uploadFile(uri, { url, headers }, onProgress) {
    const path = convertUriToPath(uri);
    // The library would upload an empty body in place of a missing file.
    if (!(await BlobUtil.fs.exists(path))) {
      throw new FileTransferError('failed', `No file exists at uri ${uri}`);
    }
    // iOS parses the body's location as a URL and Android as a path. Both set Content-Length.
    const body = BlobUtil.wrap(Platform.OS === 'ios' ? convertPathToUri(path) : path);
    await waitForTransfer(
      BlobUtil.fetch('PUT', url, headers, body).uploadProgress(createProgressCallback(onProgress)),
    );
  },

  async downloadFile(url, relativePath, onProgress) {
    const path = resolvePath(relativePath);
    // The library also writes partial bodies and error responses to its target.
    const temporaryPath = `${BlobUtil.fs.dirs.CacheDir}/download-${createUuid()}`;
    try {
      await waitForTransfer(
        BlobUtil.config({ path: temporaryPath })
          .fetch('GET', url)
          .progress(createProgressCallback(onProgress)),
      );
      await prepareDestination(path);
      await BlobUtil.fs.mv(temporaryPath, path);
      return convertPathToUri(path);
    } finally {
      await removeIfExists(temporaryPath);
    }
  },

  async openFile(file) {
    const path = await copyForExport(file);
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.presentPreview(path);
    } else {
      await BlobUtil.android.actionViewIntent(path, file.contentType);
    }
  },

  async shareFile(file) {
    const url = convertPathToUri(await copyForExport(file));
    await Share.open({ url, type: file.contentType, failOnCancel: false });
  },
};
