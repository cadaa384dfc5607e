import { once } from "node:events";
import { createServer, type AddressInfo, type Server } from "node:net";

export const LOOPBACK_HOST = "127.0.0.1";

/** Binds `server` to `port` on the loopback interface and returns the bound port. Port 0 selects a free one. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK_HOST), "listening");
  return (server.address() as AddressInfo).port;
}

/** Returns `preferredPort` if it is free, else a port that the operating system selects. */
export async function findFreePort(preferredPort = 0): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server, preferredPort).catch(() => listenOnLoopback(server));
  await once(server.close(), "close");
  return port;
}
