import { connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";
import { listenOnLoopback, LOOPBACK_HOST } from "@dev/scripts/ports";

export interface ServerProxy {
  url: string;
  /** Closes the open connections and resets each new one, until `reconnect` is called. */
  disconnect(): void;
  reconnect(): void;
  close(): void;
}

/** Starts a TCP proxy to `targetUrl`. Unlike request interception, it can also cut a WebSocket that is already open. */
export async function startServerProxy(targetUrl: string): Promise<ServerProxy> {
  const { hostname, port } = new URL(targetUrl);
  const clientSockets = new Set<Socket>();
  let isConnected = true;

  const server = createServer({ noDelay: true }, clientSocket => {
    if (!isConnected) {
      clientSocket.resetAndDestroy();
      return;
    }
    clientSockets.add(clientSocket);
    const targetSocket = connect({ host: hostname, port: Number(port), noDelay: true });
    pipeline(clientSocket, targetSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });

  function disconnect(): void {
    isConnected = false;
    clientSockets.forEach(socket => socket.destroy());
  }

  return {
    url: `http://${LOOPBACK_HOST}:${await listenOnLoopback(server)}`,
    disconnect,
    reconnect() {
      isConnected = true;
    },
    close() {
      disconnect();
      server.close();
    },
  };
}
