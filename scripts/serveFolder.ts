import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import serveFiles from 'serve-handler';

export interface FolderServer {
  url: string;
  stop: () => void;
}

/** Serves a web export on a free loopback port, with the fallback to index.html. It does not keep the process alive. */
export async function serveFolder(folder: string): Promise<FolderServer> {
  const options = { public: folder, rewrites: [{ source: '**', destination: '/index.html' }] };
  const server = createServer((request, response) => void serveFiles(request, response, options));
  await once(server.unref().listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
