import type { Accounts } from "./accounts";
import type { RecordLog } from "./recordLog";

const CLOSE_CODES = { normal: 1000, abnormal: 1006, sessionEnded: 4401 };

/** The part of `WebSocket` that the app uses. */
interface ClientSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send(text: string): void;
  close(): void;
}

export interface EventHub {
  openWebSocket(isReachable: boolean): WebSocket;
  publishCursor(userId: string): void;
  closeEndedSessions(): void;
  dropConnections(): void;
}

/** Delivers socket events in microtasks, so they need no timer. */
function deliverEvent(callback: () => void): void {
  void Promise.resolve().then(callback);
}

export function createEventHub(accounts: Accounts, recordLog: RecordLog): EventHub {
  const openSockets = new Set<ClientSocket>();
  const tokensBySocket = new Map<ClientSocket, string>();

  function findUserId(token: string): string | undefined {
    try {
      return accounts.authenticateToken(token).user.id;
    } catch {
      return undefined;
    }
  }

  function closeSocket(socket: ClientSocket, code: number): void {
    tokensBySocket.delete(socket);
    if (openSockets.delete(socket)) {
      deliverEvent(() => socket.onclose?.({ code }));
    }
  }

  function sendCursor(socket: ClientSocket, userId: string): void {
    const data = JSON.stringify({ cursor: recordLog.getCursor(userId) });
    deliverEvent(() => socket.onmessage?.({ data }));
  }

  function authenticateSocket(socket: ClientSocket, token: string): void {
    const userId = findUserId(token);
    if (userId === undefined) {
      closeSocket(socket, CLOSE_CODES.sessionEnded);
    } else if (openSockets.has(socket)) {
      tokensBySocket.set(socket, token);
      sendCursor(socket, userId);
    }
  }

  return {
    openWebSocket(isReachable) {
      const socket: ClientSocket = {
        send: text => authenticateSocket(socket, JSON.parse(text).token),
        close: () => closeSocket(socket, CLOSE_CODES.normal),
      };
      openSockets.add(socket);
      deliverEvent(() => (isReachable ? socket.onopen?.() : closeSocket(socket, CLOSE_CODES.abnormal)));
      return socket as unknown as WebSocket;
    },
    publishCursor(userId) {
      for (const [socket, token] of tokensBySocket) {
        if (findUserId(token) === userId) {
          sendCursor(socket, userId);
        }
      }
    },
    closeEndedSessions() {
      for (const [socket, token] of tokensBySocket) {
        if (findUserId(token) === undefined) {
          closeSocket(socket, CLOSE_CODES.sessionEnded);
        }
      }
    },
    dropConnections: () => openSockets.forEach(socket => closeSocket(socket, CLOSE_CODES.abnormal)),
  };
}
