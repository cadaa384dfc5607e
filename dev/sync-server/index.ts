import type { AxiosAdapter } from "axios";
import type { AuthResponse } from "@/shared/api";
import type { Clock } from "@/shared/lib/localTime";
import type { Change } from "@/shared/sync";
import { createAccounts } from "./accounts";
import { createEventHub } from "./eventHub";
import { createNetworkError, ProblemError, settleReply } from "./http";
import { createRecordLog, type Backup, type ChangeValidator } from "./recordLog";
import { routeRequest } from "./routes";
import { validateChange } from "./validateChange";

/** A stand-in for the account and sync endpoints of the API, with controls for tests. */
export interface InMemoryServer {
  httpAdapter: AxiosAdapter;
  openWebSocket(url: string): WebSocket;
  createAccount(email: string, password: string): AuthResponse;
  /** Starts another session of an existing account. */
  logIn(email: string, password: string): AuthResponse;
  /** Returns the current version of each of the user's records, including deleted ones. */
  listChanges(userId: string): Change[];
  /** While unreachable, requests fail with a network error and sockets close. */
  setReachable(isReachable: boolean): void;
  /** Also rejects each change for which `validator` returns a detail. Undefined removes the validator. */
  setChangeValidator(validator: ChangeValidator | undefined): void;
  revokeAllSessions(): void;
  createBackup(): Backup;
  /** Returns all records to `backup`, changes the epoch and revokes all sessions. */
  restoreBackup(backup: Backup): void;
}

export function createInMemoryServer(clock: Clock): InMemoryServer {
  const accounts = createAccounts(clock);
  const recordLog = createRecordLog();
  const eventHub = createEventHub(accounts, recordLog);
  let extraValidator: ChangeValidator | undefined;
  let isReachable = true;
  const validateWithExtra: ChangeValidator = change => validateChange(change) ?? extraValidator?.(change);

  function revokeAllSessions(): void {
    accounts.revokeAllSessions();
    eventHub.closeEndedSessions();
  }

  return {
    async httpAdapter(config) {
      if (!isReachable) {
        throw createNetworkError(config);
      }
      try {
        const parts = { accounts, recordLog, eventHub, validateChange: validateWithExtra };
        return settleReply(config, routeRequest(parts, config));
      } catch (error) {
        if (error instanceof ProblemError) {
          return settleReply(config, error.reply);
        }
        throw error;
      }
    },
    openWebSocket: () => eventHub.openWebSocket(isReachable),
    createAccount: accounts.signUp,
    logIn: accounts.logIn,
    listChanges: recordLog.listChanges,
    setReachable(nextIsReachable) {
      isReachable = nextIsReachable;
      if (!isReachable) {
        eventHub.dropConnections();
      }
    },
    setChangeValidator(validator) {
      extraValidator = validator;
    },
    revokeAllSessions,
    createBackup: recordLog.createBackup,
    restoreBackup(backup) {
      recordLog.restoreBackup(backup);
      revokeAllSessions();
    },
  };
}
