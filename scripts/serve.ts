import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export type Site = { origin: string; close: () => void };

/** Serves a web build on a free loopback port, with a single-page fallback and no special headers. */
export async function serve(folder: string): Promise<Site> {
  const server = createServer(sirv(folder, { single: true, dev: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
