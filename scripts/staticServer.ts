import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import serveFile from 'serve-handler';

type StaticServer = { url: string; close: () => void };

/** Serves a single-page app from `directory` on a free loopback port. */
export async function startStaticServer(directory: string): Promise<StaticServer> {
  const options = { public: directory, rewrites: [{ source: '**', destination: '/index.html' }] };
  const server = createServer((request, response) => serveFile(request, response, options));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close() };
}
