import type { UploadTarget } from '../../../contracts/media';

export const MEDIA_URL_LIFETIME_SEC = 15 * 60;

export interface MediaFile {
  content: Buffer;
  contentType: string;
}

export interface MediaMetadata {
  contentType: string;
  byteCount: number;
}

/** Object storage. A key is the path of the Firestore document that owns the object, plus a name. */
export interface MediaStore {
  put(key: string, file: MediaFile): Promise<void>;
  /** Resolves to undefined if `key` does not exist. */
  get(key: string): Promise<MediaFile | undefined>;
  /** Resolves to undefined if `key` does not exist. */
  getMetadata(key: string): Promise<MediaMetadata | undefined>;
  /** Returns a download URL that is valid for MEDIA_URL_LIFETIME_SEC. */
  getUrl(key: string): Promise<string>;
  /** Returns a target that is valid for MEDIA_URL_LIFETIME_SEC and refuses any other type or size. */
  getUploadTarget(key: string, metadata: MediaMetadata): Promise<UploadTarget>;
  /** Succeeds if `key` does not exist. */
  remove(key: string): Promise<void>;
  /** Returns every key that starts with `prefix`. */
  listKeys(prefix: string): Promise<string[]>;
}
