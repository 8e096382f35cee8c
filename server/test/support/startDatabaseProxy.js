import { once } from 'node:events';
import net from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A TCP proxy to the test database, which can be cut off as if PostgreSQL had stopped. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isAvailable = true;

  const proxy = net.createServer((socket) => {
    if (!isAvailable) return socket.resetAndDestroy();
    const upstream = net.connect(target);
    for (const [source, destination] of [
      [socket, upstream],
      [upstream, socket],
    ]) {
      sockets.add(source);
      source.on('error', () => {}).on('close', () => destination.destroy());
      source.pipe(destination);
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function setAvailable(value) {
    isAvailable = value;
    if (!value) for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    setAvailable(false);
    proxy.close();
  });

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', proxy.address().port);
  return { databaseUrl: url.href, setAvailable };
}
