import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Serves a fake on this computer alone. Port 0 picks a free one. */
export async function serveLocally(
  respond: (request: IncomingMessage) => Promise<{ status: number; body?: string }>,
  port = 0,
) {
  const server = createServer((request, response) => {
    respond(request).then(
      ({ status, body }) => response.writeHead(status).end(body),
      (error) => response.writeHead(500).end(String(error)),
    );
  });
  // Several batches of alerts can open their connections in the same instant.
  await once(server.listen({ host: '127.0.0.1', port, backlog: 4096 }), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
