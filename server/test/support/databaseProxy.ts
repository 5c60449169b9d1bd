import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

/** Sits between a server and PostgreSQL, so a test can cause an outage without stopping PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const proxy = createServer({ noDelay: true }, (socket) => {
    if (!isAvailable) return void socket.destroy();
    const port = Number(target.port) || DEFAULT_POSTGRES_PORT;
    const upstream = connect({ host: target.hostname, port, noDelay: true });
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function beginOutage() {
    isAvailable = false;
    for (const socket of sockets) socket.destroy();
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    url: url.href,
    beginOutage,
    endOutage() {
      isAvailable = true;
    },
    stop() {
      beginOutage();
      proxy.close();
    },
  };
}
