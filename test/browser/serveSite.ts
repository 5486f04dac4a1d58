import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** A plain static server on a free loopback port. It ends with the process at the latest. */
export async function serveSite(folder: string, { changing = false } = {}) {
  const server = createServer(sirv(folder, { dev: changing }));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  server.unref();
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    stop: () => void server.close().closeAllConnections(),
  };
}
