import type { StoreApi } from "zustand/vanilla";
import type { Change } from "./records";

/** A change that the server refused. Its record stays in the diary until the user retries or discards it. */
export interface FailedChange {
  key: string;
  change: Change;
  /** The `detail` of the server's problem response. */
  detail: string;
}

export interface SyncStatus {
  /** `unreachable` means that the device is online and the last attempt failed. It lasts until a sync succeeds. */
  connection: "connected" | "offline" | "unreachable";
  pendingChangeCount: number;
  failedChanges: readonly FailedChange[];
  /** False on a new device until its first pull ends. Until then, goals and preferences are read-only. */
  hasCompletedFirstPull: boolean;
  /** The number of records that the first pull has stored so far. */
  firstPullRecordCount: number;
  lastSyncedAtMs: number | undefined;
}

export interface SyncClient {
  readonly status: StoreApi<SyncStatus>;
  /** Pushes and pulls now, or after the running sync. Resolves when that attempt ends; failures go to `status`. */
  requestSync(): Promise<void>;
  retryFailedChange(key: string): void;
  /** Drops the failed change and returns its record to the server's version. */
  discardFailedChange(key: string): void;
}
