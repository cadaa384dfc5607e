import type { Services } from "@/shared/services";
import { createSessionManager, type AccountSession, type SessionManager } from "@/shared/session";
import { createFaultyStorage, type FaultyStorage } from "../fakes/faultyStorage";
import { createSyncServices } from "../fakes/syncServices";

export type ServerAccess = Pick<Services, "apiBaseUrl" | "httpAdapter" | "openWebSocket">;

interface AppProcess {
  sessionManager: SessionManager;
  storage: FaultyStorage;
}

/** A phone that runs the app's real session manager, store and sync client. Its storage outlives each process. */
export class SimulatedDevice {
  readonly services = createSyncServices();
  process: AppProcess;

  constructor(
    readonly name: string,
    private readonly serverAccess: ServerAccess,
  ) {
    this.process = this.launchApp(Infinity);
  }

  getSession(): AccountSession | undefined {
    return this.process.sessionManager.state.getState().session;
  }

  killApp(): void {
    this.process.storage.scheduleKill(0);
    this.process.sessionManager.dispose();
  }

  /** The new process is killed after `maxWriteCount` storage writes, which can be during its launch. */
  restartApp(maxWriteCount = Infinity): void {
    this.killApp();
    this.process = this.launchApp(maxWriteCount);
  }

  private launchApp(maxWriteCount: number): AppProcess {
    const storage = createFaultyStorage(this.services);
    storage.scheduleKill(maxWriteCount);
    const sessionManager = createSessionManager({
      ...this.services,
      ...this.serverAccess,
      ...storage,
      httpAdapter: request => (storage.isKilled() ? new Promise(() => {}) : this.serverAccess.httpAdapter(request)),
    });
    return { sessionManager, storage };
  }
}
