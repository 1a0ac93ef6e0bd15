import { createHmac } from 'node:crypto';

const SIGNING_SECRET = 'local-media-signing-secret';

export interface SignedMediaRequest {
  method: 'GET' | 'PUT';
  key: string;
  expiresAtMs: number;
  contentType?: string;
  byteCount?: number;
}

/** Signs the same parts of a request as an S3 presigned URL does. */
export function signMediaRequest(request: SignedMediaRequest): string {
  const { method, key, expiresAtMs, contentType, byteCount } = request;
  return createHmac('sha256', SIGNING_SECRET)
    .update(JSON.stringify([method, key, expiresAtMs, contentType, byteCount]))
    .digest('hex');
}
