import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import { MEDIA_URL_LIFETIME_SEC, type MediaStore } from '../ports/mediaStore';

const REQUEST_TIMEOUT_MS = 30_000;

export interface S3Options {
  /** The bucket's URL, in path style or virtual-hosted style. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

interface ListBucketResponse {
  ListBucketResult: { Contents?: { Key: string }[]; NextContinuationToken?: string };
}

const listParser = new XMLParser({ parseTagValue: false, isArray: name => name === 'Contents' });

function getContentType(response: Response): string {
  return response.headers.get('content-type') ?? 'application/octet-stream';
}

export function createS3MediaStore({ bucketUrl, ...credentials }: S3Options): MediaStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
  const baseUrl = bucketUrl.replace(/\/$/, '');

  function getObjectUrl(key: string): string {
    return `${baseUrl}/${key.split('/').map(encodeURIComponent).join('/')}`;
  }

  /** Rejects for any status other than 2xx and `allowedStatus`. */
  async function sendRequest(
    url: string,
    init: RequestInit,
    allowedStatus?: number,
  ): Promise<Response> {
    const response = await client.fetch(url, {
      ...init,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok && response.status !== allowedStatus) {
      throw new Error(`S3 ${init.method} ${url} failed with HTTP status ${response.status}`);
    }
    return response;
  }

  async function presignUrl(key: string, init: RequestInit): Promise<string> {
    const url = `${getObjectUrl(key)}?X-Amz-Expires=${MEDIA_URL_LIFETIME_SEC}`;
    // allHeaders puts content-length and content-type into the signature.
    const request = await client.sign(url, { ...init, aws: { signQuery: true, allHeaders: true } });
    return request.url;
  }

  return {
    async put(key, { content, contentType }) {
      await sendRequest(getObjectUrl(key), {
        method: 'PUT',
        body: new Uint8Array(content),
        headers: { 'content-type': contentType },
      });
    },
    async get(key) {
      const response = await sendRequest(getObjectUrl(key), { method: 'GET' }, 404);
      const content = Buffer.from(await response.arrayBuffer());
      return response.ok ? { content, contentType: getContentType(response) } : undefined;
    },
    async getMetadata(key) {
      const response = await sendRequest(getObjectUrl(key), { method: 'HEAD' }, 404);
      const byteCount = Number(response.headers.get('content-length'));
      return response.ok ? { byteCount, contentType: getContentType(response) } : undefined;
    },
    getUrl: key => presignUrl(key, { method: 'GET' }),
    async getUploadTarget(key, { contentType, byteCount }) {
      const headers = { 'Content-Type': contentType };
      const url = await presignUrl(key, {
        method: 'PUT',
        headers: { ...headers, 'Content-Length': String(byteCount) },
      });
      return { url, headers };
    },
    async remove(key) {
      await sendRequest(getObjectUrl(key), { method: 'DELETE' }, 404);
    },
    async listKeys(prefix) {
      const keys: string[] = [];
      const query = new URLSearchParams({ 'list-type': '2', prefix });
      for (;;) {
        const response = await sendRequest(`${baseUrl}?${query}`, { method: 'GET' });
        const { ListBucketResult: page }: ListBucketResponse = listParser.parse(
          await response.text(),
        );
        keys.push(...(page.Contents ?? []).map(object => object.Key));
        if (!page.NextContinuationToken) {
          return keys;
        }
        query.set('continuation-token', page.NextContinuationToken);
      }
    },
  };
}
