import type { UploadTarget } from '../../../contracts/media';

export const UNKNOWN_CONTENT_TYPE = 'application/octet-stream';

export interface LocalFile {
  uri: string;
  name: string;
  contentType: string;
  byteCount: number;
}

export type FileReference = Omit<LocalFile, 'byteCount'>;

/** Receives the transferred fraction, from 0 to 1. */
export type TransferProgressListener = (fraction: number) => void;

/** `refused`: HTTP 4xx. `failed`: a network error or any other unsuccessful status. */
export type TransferFailureReason = 'refused' | 'failed';

export class FileTransferError extends Error {
  readonly reason: TransferFailureReason;

  constructor(reason: TransferFailureReason, message: string) {
    super(message);
    this.name = 'FileTransferError';
    this.reason = reason;
  }
}

/** Throws FileTransferError unless httpStatus is 2xx. */
export function assertTransferSucceeded(httpStatus: number): void {
  if (httpStatus >= 200 && httpStatus < 300) {
    return;
  }
  const reason = httpStatus >= 400 && httpStatus < 500 ? 'refused' : 'failed';
  throw new FileTransferError(reason, `File transfer received HTTP status ${httpStatus}`);
}

/** Persist a relativePath, never a URI: iOS moves the app's directory on each update. */
export interface Files {
  /** Copies the file at uri to durable storage, replacing relativePath. Returns the new URI. */
  keepFile(uri: string, relativePath: string): Promise<string>;
  /** As keepFile, but leaves nothing at uri, which must be in the app's own cache. */
  moveFile(uri: string, relativePath: string): Promise<string>;
  /** Resolves to undefined if no file exists at relativePath. */
  getUri(relativePath: string): Promise<string | undefined>;
  /** Succeeds if the file does not exist. */
  removeFile(relativePath: string): Promise<void>;
  /** Removes recursively. Succeeds if the directory does not exist. */
  removeDirectory(relativePath: string): Promise<void>;
  readBase64(uri: string): Promise<string>;
  /** Sends an HTTP PUT with an exact Content-Length. Rejects with FileTransferError. */
  uploadFile(
    uri: string,
    target: UploadTarget,
    onProgress?: TransferProgressListener,
  ): Promise<void>;
  /** Returns the file's URI. Rejects with FileTransferError and leaves relativePath unchanged. */
  downloadFile(
    url: string,
    relativePath: string,
    onProgress?: TransferProgressListener,
  ): Promise<string>;
  /** Opens the system viewer. Rejects if no viewer supports the file. */
  openFile(file: FileReference): Promise<void>;
  /** Opens the share sheet. Resolves on cancellation too. */
  shareFile(file: FileReference): Promise<void>;
}
