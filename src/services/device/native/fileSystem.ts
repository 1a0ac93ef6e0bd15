import BlobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';

/** Pickers return percent-encoded file URIs, and react-native-blob-util takes plain paths. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Replaces the characters that would make name a path, or that file systems reject. */
export function sanitizeFileName(name: string): string {
  return name.replace(/^\.+|[/\\:*?"<>|]/g, '_');
}

/** Rejects if no file exists at path. */
export async function getByteCount(path: string): Promise<number> {
  return Number((await BlobUtil.fs.stat(path)).size);
}

/** Removes a file, or a directory recursively. */
export async function removeIfExists(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

/** Creates the parent directory of path and removes any file at path, which iOS cannot overwrite. */
export async function prepareDestination(path: string): Promise<void> {
  await BlobUtil.fs
    .mkdir(path.slice(0, path.lastIndexOf('/')))
    .catch((error: { code?: string }) => {
      if (error.code !== 'EEXIST') {
        throw error;
      }
    });
  await removeIfExists(path);
}
