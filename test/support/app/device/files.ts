import type { Files } from '../../../../src/services/device/files';

const toUri = (relativePath: string) => `file:///documents/${relativePath}`;

function createMock<Name extends keyof Files>(
  implementation: (...parameters: Parameters<Files[Name]>) => ReturnType<Files[Name]>,
) {
  return jest.fn(implementation);
}

export function createFakeFiles() {
  /** The URI or URL from which each stored file came, by relative path. */
  const sourcesByPath = new Map<string, string>();

  async function storeFile(source: string, relativePath: string): Promise<string> {
    sourcesByPath.set(relativePath, source);
    return toUri(relativePath);
  }

  return {
    sourcesByPath,
    keepFile: createMock<'keepFile'>(storeFile),
    moveFile: createMock<'moveFile'>(storeFile),
    getUri: async (relativePath: string) =>
      sourcesByPath.has(relativePath) ? toUri(relativePath) : undefined,
    removeFile: async (relativePath: string) => {
      sourcesByPath.delete(relativePath);
    },
    removeDirectory: async (relativePath: string) =>
      [...sourcesByPath.keys()]
        .filter(path => path.startsWith(`${relativePath}/`))
        .forEach(path => sourcesByPath.delete(path)),
    readBase64: createMock<'readBase64'>(async uri => btoa(uri)),
    uploadFile: createMock<'uploadFile'>(async (_uri, _target, onProgress) => onProgress?.(1)),
    downloadFile: createMock<'downloadFile'>(storeFile),
    openFile: createMock<'openFile'>(async () => {}),
    shareFile: createMock<'shareFile'>(async () => {}),
  };
}
