import { AppError } from '../../../../contracts/errors';
import type { Backend } from '../../../services/backend/backend';
import { FileTransferError, type TransferProgressListener } from '../../../services/device/files';
import { getUserDirectory } from '../../storage/keys';
import { selectIsOnline } from '../connectionSlice';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { fileCached, filesEvicted, listExcessFiles } from './mediaCacheSlice';

/** An immutable object of the media store. */
export interface StoredMedia {
  key: string;
  /** iOS chooses an image loader and an audio decoder by the extension of a local file. */
  extension: string;
  byteCount: number;
  getUrl(backend: Backend): Promise<{ url: string }>;
}

export function getMediaPath(userId: string, { key, extension }: StoredMedia): string {
  return `${getUserDirectory(userId)}/media/${key}.${extension}`;
}

/** Adds the local file of `media` to the cache's index, and evicts files beyond the limits. */
export function addToMediaCache(userId: string, media: StoredMedia): AppThunk {
  return async (dispatch, getState, { device }) => {
    const relativePath = getMediaPath(userId, media);
    // A transfer can finish after its user has signed out.
    if (selectUserId(getState()) !== userId) {
      return device.files.removeFile(relativePath);
    }
    dispatch(fileCached({ relativePath, byteCount: media.byteCount }));
    const excessFiles = listExcessFiles(getState().mediaCache);
    dispatch(filesEvicted(excessFiles));
    await Promise.all(excessFiles.map(file => device.files.removeFile(file.relativePath)));
  };
}

/** Resolves to the URI of the phone's copy of `media`, which it downloads if there is none. */
export function loadMedia(
  userId: string,
  media: StoredMedia,
  onProgress?: TransferProgressListener,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { backend, device }) => {
    const relativePath = getMediaPath(userId, media);
    const cachedUri = await device.files.getUri(relativePath);
    if (cachedUri) {
      return cachedUri;
    }
    if (!selectIsOnline(getState())) {
      throw new AppError({ code: 'offline' });
    }
    const { url } = await media.getUrl(backend);
    const uri = await device.files.downloadFile(url, relativePath, onProgress).catch(error => {
      throw error instanceof FileTransferError
        ? new AppError({ code: 'media_download_failed' })
        : error;
    });
    await dispatch(addToMediaCache(userId, media));
    return uri;
  };
}
