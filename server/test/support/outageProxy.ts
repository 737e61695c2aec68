import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

/** A loopback TCP proxy to `targetUrl` that resets every connection during a simulated outage. */
export async function startOutageProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const listener = createServer((socket) => {
    if (!isAvailable) {
      socket.resetAndDestroy();
      return;
    }
    const upstream = connect(Number(target.port || DEFAULT_POSTGRES_PORT), target.hostname);
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const startOutage = () => {
    isAvailable = false;
    for (const socket of sockets) socket.destroy();
  };
  return {
    url: proxyUrl.href,
    startOutage,
    /** Keeps the open connections open, but forwards nothing more from their clients. */
    stallConnections: () => {
      for (const socket of sockets) socket.unpipe();
    },
    endOutage: () => {
      isAvailable = true;
    },
    stop: () => {
      startOutage();
      listener.close();
    },
  };
}
