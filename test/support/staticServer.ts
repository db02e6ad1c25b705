import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

type Responder = (response: ServerResponse) => void;

/** Serves `server.directory` on a free loopback port. An entry of `responders` takes over its URL path. */
export async function startStaticServer(directory: string) {
  const httpServer = createServer(async (request, response) => {
    server.requests.push(request);
    const responder = server.responders.get(request.url!);
    if (responder) return responder(response);
    try {
      response.end(await readFile(path.join(server.directory, request.url!)));
    } catch {
      response.writeHead(404).end();
    }
  });
  await new Promise<void>((resolve) => httpServer.listen(0, '127.0.0.1', resolve));

  const server = {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    directory,
    responders: new Map<string, Responder>(),
    requests: [] as IncomingMessage[],
    getRequestedPaths: (): string[] => server.requests.map((request) => request.url!),
    close() {
      httpServer.closeAllConnections();
      return new Promise((resolve) => httpServer.close(resolve));
    },
  };
  return server;
}

export type StaticServer = Awaited<ReturnType<typeof startStaticServer>>;
