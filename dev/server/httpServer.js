import { once } from 'node:events';

/** Resolves to the bound port, which the system chooses when `port` is 0. */
export async function listen(httpServer, { host, port }) {
  httpServer.listen(port, host);
  await once(httpServer, 'listening');
  return httpServer.address().port;
}

export async function closeServer(httpServer) {
  httpServer.close();
  httpServer.closeAllConnections();
  await once(httpServer, 'close');
}
