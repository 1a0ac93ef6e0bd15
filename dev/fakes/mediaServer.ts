import { buffer } from 'node:stream/consumers';
import { Router, type Request } from 'express';
import { openMediaDirectory } from './mediaDirectory';
import { simulateFault, type MediaFault } from './mediaFault';
import { signMediaRequest, type SignedMediaRequest } from './mediaSignature';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, PUT',
  'Access-Control-Allow-Headers': 'Content-Type, Range',
  'Access-Control-Expose-Headers': 'Accept-Ranges, Content-Range',
};

function isAuthorized({ query }: Request, signed: Omit<SignedMediaRequest, 'expiresAtMs'>) {
  const expiresAtMs = Number(query.expiresAtMs);
  return (
    expiresAtMs > Date.now() && query.signature === signMediaRequest({ ...signed, expiresAtMs })
  );
}

/**
 * Serves the URLs that `createDiskMediaStore` signs. As S3 does, it answers 403 to an expired URL
 * and to a request whose method, key, type or size differs from the signed one.
 */
export function createMediaRouter(directory: string, getFault: () => MediaFault): Router {
  const objects = openMediaDirectory(directory);
  const router = Router();

  router.use(async (request, response, next) => {
    response.set(CORS_HEADERS);
    if (request.method === 'OPTIONS') {
      return response.sendStatus(204);
    }
    const errorStatus = await simulateFault(getFault());
    return errorStatus ? response.sendStatus(errorStatus) : next();
  });

  router.get('/*keySegments', (request, response) => {
    const key = request.params.keySegments.join('/');
    if (!isAuthorized(request, { method: 'GET', key })) {
      return response.sendStatus(403);
    }
    const metadata = objects.readMetadata(key);
    if (!metadata) {
      return response.sendStatus(404);
    }
    response.setHeader('Content-Type', metadata.contentType);
    // `directory` may be inside a hidden directory, which sendFile refuses by default.
    return response.sendFile(objects.getContentPath(key), { dotfiles: 'allow' });
  });

  router.put('/*keySegments', async (request, response) => {
    const key = request.params.keySegments.join('/');
    const contentType = request.get('Content-Type') ?? '';
    const byteCount = Number(request.get('Content-Length'));
    if (!isAuthorized(request, { method: 'PUT', key, contentType, byteCount })) {
      return response.sendStatus(403);
    }
    objects.writeObject(key, { content: await buffer(request), contentType });
    return response.sendStatus(200);
  });

  return router;
}
