import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MEGABYTE } from '../../../../contracts/media';

export const MAX_CACHE_BYTES = 200 * MEGABYTE;
const MAX_CACHE_FILE_COUNT = 1000;

export interface CachedFile {
  relativePath: string;
  byteCount: number;
}

/** Returns the oldest of `files` that exceed MAX_CACHE_BYTES or MAX_CACHE_FILE_COUNT. */
export function listExcessFiles(files: CachedFile[]): CachedFile[] {
  let totalByteCount = 0;
  return files.filter(({ byteCount }, index) => {
    totalByteCount += byteCount;
    return totalByteCount > MAX_CACHE_BYTES || index >= MAX_CACHE_FILE_COUNT;
  });
}

function omitFiles(files: CachedFile[], omittedFiles: CachedFile[]): CachedFile[] {
  const omittedPaths = new Set(omittedFiles.map(file => file.relativePath));
  return files.filter(file => !omittedPaths.has(file.relativePath));
}

/** The media files on the phone that the server also has, newest first. Only these are evicted. */
export const mediaCacheSlice = createSlice({
  name: 'mediaCache',
  initialState: [] as CachedFile[],
  reducers: {
    mediaCacheRestored: (state, { payload }: PayloadAction<CachedFile[]>) => [
      ...state,
      ...omitFiles(payload, state),
    ],
    fileCached: (state, { payload }: PayloadAction<CachedFile>) => [
      payload,
      ...omitFiles(state, [payload]),
    ],
    filesEvicted: (state, { payload }: PayloadAction<CachedFile[]>) => omitFiles(state, payload),
  },
});

export const { mediaCacheRestored, fileCached, filesEvicted } = mediaCacheSlice.actions;
