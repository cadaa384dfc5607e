import { createSyncServices } from "../fakes/syncServices";
import type { ServerUnderTest } from "./world";

export function createInMemoryServerUnderTest(): ServerUnderTest {
  const { server, apiBaseUrl } = createSyncServices();
  return {
    ...server,
    apiBaseUrl,
    async createBackup() {
      const backup = server.createBackup();
      return async () => server.restoreBackup(backup);
    },
  };
}
