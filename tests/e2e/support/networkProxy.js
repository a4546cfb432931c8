import { request as sendRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { startHttpServer } from '../../../dev/httpServer.js';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/**
 * One phone's connection to the service. `mode` selects what happens to each request:
 * online, offline, stalled (never delivered), replyLost (delivered, never answered),
 * badGateway (502) or captivePortal (200 with a login page).
 */
export async function startNetworkProxy(serviceUrl, mode = 'online') {
  const proxy = { mode, requests: [] };

  function forwardRequest(request, body, onReply) {
    const { method, url, headers } = request;
    sendRequest(serviceUrl + url, { method, headers, agent: false }, onReply)
      .on('error', () => request.socket.destroy())
      .end(body);
  }

  const server = await startHttpServer(async (request, response) => {
    const body = await buffer(request).catch(() => Buffer.alloc(0));
    const { method, url, headers } = request;
    proxy.requests.push({ method, url, headers, body: body.toString() });

    const handlers = {
      online: () =>
        forwardRequest(request, body, (reply) =>
          reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
        ),
      offline: () => response.destroy(),
      stalled: () => {},
      replyLost: () => forwardRequest(request, body, (reply) => reply.resume()),
      badGateway: () => response.writeHead(502, CORS_HEADERS).end('Bad gateway'),
      captivePortal: () => response.writeHead(200, CORS_HEADERS).end('<h1>Sign in to Wi-Fi</h1>'),
    };
    // A phone sends no CORS preflight, so a fault never applies to one.
    handlers[method === 'OPTIONS' ? 'online' : proxy.mode]();
  });
  return Object.assign(proxy, server);
}
