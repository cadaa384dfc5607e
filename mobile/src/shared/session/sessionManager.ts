import { createStore } from "zustand/vanilla";
import type { User } from "@/shared/api";
import { isObject, parseJson } from "@/shared/lib/json";
import { DEVICE_STORAGE_ID, type KeyValueStorage, type Services } from "@/shared/services";
import { NewerFormatError, openReplica, startSyncClient, type Replica, type SyncClientServices } from "@/shared/sync";
import { openAccountConnection, type AccountConnection, type SessionEndReason } from "./accountConnection";
import type { AccountSession, SessionManager, SessionState } from "./accountSession";
import { createCredentialStore, type Credential } from "./credentialStore";

const SESSION_USER_KEY = "sessionUser";

export type SessionServices = SyncClientServices &
  Pick<Services, "httpAdapter" | "createId" | "storage" | "sessionTokenStorage">;

interface OpenAccount {
  session: AccountSession;
  connection: AccountConnection;
  close(): void;
}

function isUser(value: unknown): value is User {
  return isObject(value) && typeof value.id === "string" && typeof value.email === "string";
}

export function createSessionManager(services: SessionServices): SessionManager {
  const { clock, createId } = services;
  const deviceStorage = services.storage.openInstance(DEVICE_STORAGE_ID);
  const credentialStore = createCredentialStore(services.sessionTokenStorage);
  const state = createStore<SessionState>(() => ({ session: undefined, endedSession: undefined }));
  let account: OpenAccount | undefined;

  function openAccountInstance(user: User): KeyValueStorage {
    return services.storage.openInstance(`account-${user.id}`);
  }

  function openAccount(user: User, replica: Replica, credential?: Credential): void {
    const connection = openAccountConnection(services, {
      userId: user.id,
      credentialStore,
      credential,
      onSessionEnded: reason => void endSession(user, reason),
    });
    const { httpClient, getToken } = connection;
    const syncClient = startSyncClient(services, { replica, httpClient, getToken });
    syncClient.status.subscribe((status, previousStatus) => {
      if (status.lastSyncedAtMs !== previousStatus.lastSyncedAtMs) {
        void connection.renewOldToken();
      }
    });
    account = {
      session: { user, store: replica.store, syncClient, httpClient, clock, createId },
      connection,
      close() {
        syncClient.stop();
        connection.close();
        replica.close();
      },
    };
    state.setState({ session: account.session, endedSession: undefined });
  }

  function closeAccount(): void {
    account?.close();
    account = undefined;
  }

  /** Closes the open session, if any, and keeps its store. */
  function removeCurrentSession(): void {
    deviceStorage.remove(SESSION_USER_KEY);
    closeAccount();
    state.setState({ session: undefined });
  }

  /** Only an expired session keeps its store. Without a `reason`, the user signed out. */
  async function endSession(user: User, reason?: SessionEndReason): Promise<void> {
    closeAccount();
    try {
      // The store goes first: a kill in between then leaves a session that pulls again, not a diary without an owner.
      if (reason !== "expired") {
        openAccountInstance(user).clearAll();
      }
      deviceStorage.remove(SESSION_USER_KEY);
    } catch (error) {
      // Deleting the token still keeps the next launch from resuming the session.
      console.error("The device refused to remove the stored session.", error);
    }
    state.setState({ session: undefined, endedSession: reason && { reason, email: user.email } });
    await credentialStore.deleteCredential();
  }

  function restoreSession(): void {
    const user = parseJson(deviceStorage.getString(SESSION_USER_KEY));
    if (!isUser(user)) {
      // iOS keeps keychain items when the app is removed.
      void credentialStore.deleteCredential();
      return;
    }
    try {
      openAccount(user, openReplica(openAccountInstance(user), clock));
    } catch (error) {
      // The app opens signed out, and the stored session resumes once the app is updated.
      if (!(error instanceof NewerFormatError)) {
        throw error;
      }
    }
  }

  restoreSession();

  return {
    state,
    async startSession({ token, user }, { isNewAccount }) {
      // Otherwise a kill after the token is written would resume the stored session without the steps below.
      removeCurrentSession();
      const credential = { userId: user.id, token, receivedAtMs: clock.now() };
      await credentialStore.writeCredential(credential);
      // A concurrent sign-in may have opened the store meanwhile, and two writers would corrupt its queue.
      removeCurrentSession();
      const replica = openReplica(openAccountInstance(user), clock);
      if (isNewAccount) {
        replica.updateProgress({ hasCompletedFirstPull: true });
      } else if (replica.getProgress().cursor === undefined) {
        // A restored backup may have ended the last session, and without a cursor the server cannot report that.
        replica.recoveryTasks.add("resync");
      }
      replica.flushWrites();
      deviceStorage.set(SESSION_USER_KEY, JSON.stringify(user));
      openAccount(user, replica, credential);
    },
    async signOut() {
      if (account) {
        void account.connection.revokeSession();
        await endSession(account.session.user);
      }
    },
    async deleteAccount() {
      const session = account?.session;
      if (!session) {
        throw new Error("Cannot delete the account: no session is open.");
      }
      try {
        await session.httpClient.delete("/account");
      } catch (error) {
        // A 401 `account_deleted`, for this request or a concurrent one, has already erased the store.
        if (state.getState().endedSession?.reason === "accountDeleted") {
          return;
        }
        throw error;
      }
      await endSession(session.user, "accountDeleted");
    },
    dispose: closeAccount,
  };
}
