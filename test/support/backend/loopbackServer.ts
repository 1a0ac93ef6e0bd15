import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Serves `listener` on a free loopback port during the enclosing suite. Returns a getter of its URL. */
export function setUpLoopbackServer(listener: RequestListener): () => string {
  const server = createServer(listener);
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => {
    server.closeAllConnections();
    return once(server.close(), 'close');
  });
  return () => `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
