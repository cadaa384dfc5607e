import { isObject, parseJson } from "@/shared/lib/json";
import type { Services } from "@/shared/services";
import { getBackoffMs } from "./retryDelay";

const SESSION_ENDED_CLOSE_CODE = 4401;

interface LiveUpdateOptions extends Pick<Services, "apiBaseUrl" | "openWebSocket"> {
  getToken(): Promise<string>;
  onCursor(cursor: string): void;
  onSessionRefused(): void;
}

/** Keeps a WebSocket to `/sync/events` open, reconnecting with backoff. Returns the function that disconnects it. */
export function connectLiveUpdates(options: LiveUpdateOptions): () => void {
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isDisconnected = false;

  function scheduleReconnect(): void {
    if (!isDisconnected) {
      failureCount += 1;
      reconnectTimer = setTimeout(connectSocket, getBackoffMs(failureCount));
    }
  }

  function openSocket(token: string): void {
    if (isDisconnected) {
      return;
    }
    socket = options.openWebSocket(`${options.apiBaseUrl.replace(/^http/, "ws").replace(/\/$/, "")}/sync/events`);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      const event = parseJson(String(data));
      if (isObject(event) && typeof event.cursor === "string") {
        failureCount = 0;
        options.onCursor(event.cursor);
      }
    };
    socket.onclose = ({ code }) => {
      scheduleReconnect();
      if (code === SESSION_ENDED_CLOSE_CODE) {
        options.onSessionRefused();
      }
    };
  }

  function connectSocket(): void {
    options.getToken().then(openSocket).catch(scheduleReconnect);
  }

  connectSocket();
  return () => {
    isDisconnected = true;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
