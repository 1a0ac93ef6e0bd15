interface MockResponse {
  status: number;
  body?: string;
  networkError?: Error;
  progress?: [transferredByteCount: number, totalByteCount: number];
}

type ProgressCallback = (transferredByteCount: number, totalByteCount: number) => void;

/** File contents by absolute path. */
export const disk = new Map<string, string>();
const directories = new Set<string>();
let response: MockResponse = { status: 200 };

export function setResponse(nextResponse: MockResponse): void {
  response = nextResponse;
}

export function resetBlobUtilMock(): void {
  disk.clear();
  directories.clear();
  setResponse({ status: 200 });
}

function readFile(path: string): string {
  const content = disk.get(path);
  if (content === undefined) {
    throw new Error(`No file exists at path ${path}`);
  }
  return content;
}

/** Fails as iOS does: when destination exists, or when its directory does not. */
function copyFile(source: string, destination: string): void {
  if (disk.has(destination) || !directories.has(destination.replace(/\/[^/]*$/, ''))) {
    throw new Error(`Cannot write to destination ${destination}`);
  }
  disk.set(destination, readFile(source));
}

function createRequest() {
  const { status, networkError, progress } = response;
  const result = networkError
    ? Promise.reject(networkError)
    : Promise.resolve({ info: () => ({ status }) });
  function reportProgress(callback: ProgressCallback) {
    if (progress) {
      callback(...progress);
    }
    return result;
  }
  return { progress: reportProgress, uploadProgress: reportProgress };
}

/** Replaces react-native-blob-util with an in-memory file system and a scripted HTTP response. */
export const blobUtilMock = {
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    exists: async (path: string) => disk.has(path) || directories.has(path),
    stat: async (path: string) => ({ size: readFile(path).length }),
    readFile: async (path: string) => btoa(readFile(path)),
    cp: async (source: string, destination: string) => copyFile(source, destination),
    async mv(source: string, destination: string) {
      copyFile(source, destination);
      disk.delete(source);
    },
    async mkdir(path: string) {
      if (directories.has(path)) {
        throw Object.assign(new Error(`${path} already exists`), { code: 'EEXIST' });
      }
      directories.add(path);
    },
    async unlink(path: string) {
      directories.delete(path);
      [...disk.keys()]
        .filter(filePath => filePath === path || filePath.startsWith(`${path}/`))
        .forEach(filePath => disk.delete(filePath));
    },
  },
  wrap: (path: string) => `wrapped:${path}`,
  fetch: jest.fn(createRequest),
  config: ({ path }: { path: string }) => ({
    fetch() {
      disk.set(path, response.body ?? '');
      return createRequest();
    },
  }),
  ios: { presentPreview: jest.fn() },
  android: { actionViewIntent: jest.fn() },
};
