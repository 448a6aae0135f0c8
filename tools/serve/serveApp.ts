import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface AppServer {
  server: Server;
  port: number;
}

/** Serves the exported app as static files. The page talks to xLights itself. */
export async function serveApp(folder: string, host: string, port: number): Promise<AppServer> {
  const files = sirv(folder, {
    etag: true,
    gzip: true,
    setHeaders(response, pathname) {
      // Only the page's own name stays the same from one release to the next.
      const isHashed = /[.-][0-9a-f]{32}[.@]/.test(pathname);
      response.setHeader('Cache-Control', isHashed ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });
  const server = createServer(files).listen(port, host);
  await once(server, 'listening');
  return { server, port: (server.address() as AddressInfo).port };
}
