import type { SessionServices } from "@/shared/session";
import { createInMemoryServer, type InMemoryServer } from "../sync-server";
import { createNetworkError } from "../sync-server/http";
import { createFakeClock, type FakeClock } from "./fakeClock";
import { createFakeForegroundMonitor, type FakeForegroundMonitor } from "./fakeForegroundMonitor";
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from "./fakeNetworkMonitor";
import { createMemoryStorage } from "./memoryStorage";
import { createMemoryTokenStorage } from "./memoryTokenStorage";
import { createSequentialId } from "./sequentialId";

export interface SyncServices extends SessionServices {
  server: InMemoryServer;
  clock: FakeClock;
  networkMonitor: FakeNetworkMonitor;
  foregroundMonitor: FakeForegroundMonitor;
}

/** Returns the services of one device, whose requests fail while it is offline. Devices may share a `server`. */
export function createSyncServices(sharedServer?: InMemoryServer): SyncServices {
  const clock = createFakeClock();
  const server = sharedServer ?? createInMemoryServer(clock);
  const networkMonitor = createFakeNetworkMonitor();
  return {
    server,
    apiBaseUrl: "https://api.dayplate.test",
    httpAdapter: config =>
      networkMonitor.isOnline() ? server.httpAdapter(config) : Promise.reject(createNetworkError(config)),
    openWebSocket: server.openWebSocket,
    clock,
    createId: createSequentialId,
    storage: createMemoryStorage(),
    sessionTokenStorage: createMemoryTokenStorage(),
    networkMonitor,
    foregroundMonitor: createFakeForegroundMonitor(),
  };
}
