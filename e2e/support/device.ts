import type { BrowserContext, ConsoleMessage, Page } from "@playwright/test";
import { startServerProxy } from "./serverProxy";
import { getServiceUrls } from "./serviceUrls";

/** Chromium logs these lines itself for each failed request, and an app cannot suppress them. */
const FAILED_REQUEST_PATTERN = /^(Failed to load resource:|WebSocket connection to '.*' failed)/;

/** One installation of the app, with its own storage and its own connection to the server. */
export interface Device {
  page: Page;
  /** The console errors and uncaught exceptions so far. */
  errorMessages: string[];
  /** Turns the network off, as airplane mode does. The page cannot reload in this state. */
  goOffline(): Promise<void>;
  goOnline(): Promise<void>;
  /** Makes only the server unreachable, for HTTP and WebSocket. The device stays online, and the page can reload. */
  disconnectServer(): void;
  reconnectServer(): void;
  close(): Promise<void>;
}

function isAppError(message: ConsoleMessage): boolean {
  return message.type() === "error" && !FAILED_REQUEST_PATTERN.test(message.text());
}

/** Opens a blank page in `context`, and takes ownership of the context. */
export async function createDevice(context: BrowserContext): Promise<Device> {
  const proxy = await startServerProxy(getServiceUrls().apiUrl);
  await context.addInitScript(dayplateApiUrl => Object.assign(globalThis, { dayplateApiUrl }), proxy.url);

  const errorMessages: string[] = [];
  context.on("weberror", webError => errorMessages.push(webError.error().stack ?? webError.error().message));
  context.on("console", message => {
    if (isAppError(message)) {
      errorMessages.push(message.text());
    }
  });

  return {
    page: await context.newPage(),
    errorMessages,
    async goOffline() {
      await context.setOffline(true);
      proxy.disconnect();
    },
    async goOnline() {
      proxy.reconnect();
      await context.setOffline(false);
    },
    disconnectServer: proxy.disconnect,
    reconnectServer: proxy.reconnect,
    async close() {
      await context.close();
      proxy.close();
    },
  };
}
