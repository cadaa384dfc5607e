import type { AnyRecord, Change } from "../records";
import type { RecordStore } from "../recordStoreTypes";
import type { FailedChange, SyncClient } from "../syncClientTypes";
import type { RecoveryTasks } from "./accountStorage";
import type { QueueBatch } from "./changeQueue";
import type { PullProgressStore } from "./pullProgress";

/** What became of one pushed change. */
export interface PushOutcome {
  serverRecord?: AnyRecord;
  /** Set when the server refused the change. */
  failureDetail?: string;
}

/** One account's data on this device: the `store` that screens use, and the operations of the sync client. */
export interface Replica extends PullProgressStore, Pick<SyncClient, "retryFailedChange" | "discardFailedChange"> {
  store: RecordStore;
  recoveryTasks: RecoveryTasks;
  getQueueLength(): number;
  listFailedChanges(): readonly FailedChange[];
  readBatch(maxChangeCount: number): QueueBatch;
  /** Stores the outcome of each change of `batch`, in order, and then removes the batch from the queue. */
  settleBatch(batch: QueueBatch, outcomes: readonly PushOutcome[]): void;
  storeServerChanges(changes: readonly Change[]): void;
  /** Queues records that are already stored. Throws `StorageWriteError`. */
  requeueChanges(changes: readonly Change[]): void;
  /** Stores the unsent changes whose records a kill or a corrupt value may have lost. */
  replayQueue(): void;
  /** Completes the writes that the device refused earlier. Throws `StorageWriteError` if it still refuses. */
  flushWrites(): void;
  /** Sets the callbacks for new sync work. `onCorruption` runs inside a read, possibly while a screen renders. */
  setSyncListener(listener: { onQueued(): void; onCorruption(): void }): void;
  /** Ends all writing. A later save throws `StorageWriteError`. */
  close(): void;
}
