import { MEGABYTE } from '../../../../../contracts/media';

const KILOBYTE = 1024;

/** Returns "184 KB" or "2.5 MB", and at least "1 KB". */
export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.max(1, Math.round(byteCount / KILOBYTE));
  return kilobyteCount < 1000
    ? `${kilobyteCount} KB`
    : `${Number((byteCount / MEGABYTE).toFixed(1))} MB`;
}
