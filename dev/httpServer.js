import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `requestListener`, by default on a free loopback port. */
export async function startHttpServer(requestListener, { port = 0, host = '127.0.0.1' } = {}) {
  const server = createServer(requestListener);
  await once(server.listen(port, host), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
