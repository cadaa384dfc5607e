import type { AxiosInstance } from "axios";
import type { StoreApi } from "zustand/vanilla";
import type { AuthResponse, User } from "@/shared/api";
import type { Services } from "@/shared/services";
import type { RecordStore, SyncClient } from "@/shared/sync";

/** The first parameter of every entity action. An `AccountSession` satisfies it. */
export interface ActionContext extends Pick<Services, "clock" | "createId"> {
  store: RecordStore;
}

/** Everything that belongs to the signed-in account. Screens and background tasks share one instance. */
export interface AccountSession extends ActionContext {
  user: User;
  syncClient: SyncClient;
  /** Sends the session token with each request, and ends the session on a 401 response. */
  httpClient: AxiosInstance;
}

export interface SessionState {
  session: AccountSession | undefined;
  /** Set when the last session ended through a 401 response or an account deletion. */
  endedSession: { reason: "expired" | "accountDeleted"; email: string } | undefined;
}

export interface SessionManager {
  /** Holds the stored session synchronously from creation, so the app opens without a connection or a keychain read. */
  readonly state: StoreApi<SessionState>;
  /** Stores the token and opens the account. A new account has no first pull to wait for. */
  startSession(authResponse: AuthResponse, options: { isNewAccount: boolean }): Promise<void>;
  /** Erases the account's store, including unsent changes, and revokes the session if the server is reachable. */
  signOut(): Promise<void>;
  /** Deletes the account on the server and then erases its store. Rejects and keeps everything if the request fails. */
  deleteAccount(): Promise<void>;
  /** Stops timers, sockets and subscriptions, and keeps all stored data. */
  dispose(): void;
}
