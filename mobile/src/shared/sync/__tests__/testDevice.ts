import type { AxiosAdapter, InternalAxiosRequestConfig } from "axios";
import { createSessionManager } from "@/shared/session";
import { createSyncServices } from "@dev/fakes/syncServices";
import type { InMemoryServer } from "@dev/sync-server";
import { settleReply, type Reply } from "@dev/sync-server/http";
import type { Change } from "..";

export const EMAIL = "ada@example.com";
export const PASSWORD = "correct horse";

/** Advances Jest's fake timers and lets every request that they start complete. */
export function advanceTime(durationMs = 10) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** An app on fake services whose requests a test can inspect and intercept. */
export class TestDevice {
  readonly requests: InternalAxiosRequestConfig[] = [];
  readonly services;
  manager;
  private readonly interceptors = new Map<string, AxiosAdapter>();

  constructor(server?: InMemoryServer) {
    const services = createSyncServices(server);
    const httpAdapter: AxiosAdapter = request => {
      this.requests.push(request);
      return (this.interceptors.get(request.url!) ?? services.httpAdapter)(request);
    };
    this.services = { ...services, httpAdapter, openWebSocket: jest.fn(services.openWebSocket) };
    this.manager = createSessionManager(this.services);
  }

  get server() {
    return this.services.server;
  }

  get session() {
    return this.manager.state.getState().session!;
  }

  get store() {
    return this.session.store;
  }

  get status() {
    return this.session.syncClient.status.getState();
  }

  async signUp(email = EMAIL) {
    await this.manager.startSession(this.server.createAccount(email, PASSWORD), { isNewAccount: true });
    await advanceTime();
    return this;
  }

  async signIn(email = EMAIL) {
    await this.manager.startSession(this.server.logIn(email, PASSWORD), { isNewAccount: false });
    await advanceTime();
    return this;
  }

  restartApp() {
    this.manager.dispose();
    this.manager = createSessionManager(this.services);
  }

  async saveAndSync(...drafts: Parameters<typeof this.store.saveChanges>[0]) {
    this.store.saveChanges(drafts);
    await advanceTime();
  }

  /** Sends requests for `url` to `adapter` until the returned function is called. */
  interceptRequests(url: string, adapter: AxiosAdapter) {
    this.interceptors.set(url, adapter);
    return () => this.interceptors.delete(url);
  }

  answerRequests(url: string, reply: Reply) {
    return this.interceptRequests(url, request => settleReply(request, reply));
  }

  /** Lets the server process requests for `url`, and withholds the responses until the returned function is called. */
  holdResponses(url: string) {
    let release: () => void;
    const released = new Promise<void>(resolve => (release = resolve));
    this.interceptRequests(url, request => this.server.httpAdapter(request).finally(() => released));
    return () => {
      release();
      return advanceTime();
    };
  }

  listRequests(url: string) {
    return this.requests.filter(request => request.url === url);
  }

  listPushedBatches(): Change[][] {
    return this.listRequests("/sync/push").map(request => JSON.parse(request.data).changes);
  }

  listServerIds() {
    return this.server.listChanges(this.session.user.id).map(change => change.record.id);
  }
}
