import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

/** Serves the built web app in `directory` on a free loopback port. */
export async function startWebServer(directory: string, port = 0) {
  const server = createServer(sirv(directory, { single: true, etag: true })).listen(
    port,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    webUrl: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
