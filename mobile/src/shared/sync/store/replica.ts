import { createStore } from "zustand/vanilla";
import { isJsonEqual } from "@/shared/lib/json";
import type { Clock } from "@/shared/lib/localTime";
import type { KeyValueStorage } from "@/shared/services";
import { callListener } from "../callListener";
import { createChange, getRecordKey, type Change } from "../records";
import { openAccountStorage } from "./accountStorage";
import { openChangeQueue, type QueueBatch } from "./changeQueue";
import { openFailureList, type Failure } from "./failureList";
import { openPullProgress } from "./pullProgress";
import { openRecordDatabase } from "./recordDatabase";
import type { PushOutcome, Replica } from "./replicaTypes";
import { createNextVersions, isLaterVersion, normalizeChange, shouldAcceptServerVersion } from "./versioning";

/** Opens the account data in `instance` and completes what a kill interrupted. Throws `NewerFormatError`. */
export function openReplica(instance: KeyValueStorage, clock: Clock): Replica {
  let syncListener: Parameters<Replica["setSyncListener"]>[0] | undefined;
  const changeListeners = new Set<(changes: readonly Change[]) => void>();
  const pullListeners = new Set<(changes: readonly Change[]) => void>();
  const state = createStore(() => ({ revision: 0 }));
  const storage = openAccountStorage(instance, () => syncListener?.onCorruption());
  const { recoveryTasks } = storage;
  const { reader, storeChanges, removeRecord } = openRecordDatabase(storage);
  const queue = openChangeQueue(storage);
  const failureList = openFailureList(storage);

  /** Listeners may write, so every operation calls this last, when its own writes are complete. */
  function publishChanges(changes: readonly Change[]): void {
    if (changes.length > 0) {
      callListener(() => state.setState(({ revision }) => ({ revision: revision + 1 })));
      changeListeners.forEach(listener => callListener(() => listener(changes)));
    }
  }

  function commitChanges(changes: readonly Change[]): number {
    if (changes.length === 0) {
      return 0;
    }
    queue.appendChanges(changes);
    const storedChanges = storeQueuedChanges(changes);
    publishChanges(storedChanges);
    syncListener?.onQueued();
    return storedChanges.length;
  }

  function storeQueuedChanges(changes: readonly Change[]): Change[] {
    const storedChanges = storeChanges(changes, isLaterVersion);
    failureList.removeReplacedFailures(changes);
    queue.markStored();
    return storedChanges;
  }

  function mergeServerChanges(changes: readonly Change[]): Change[] {
    const storedChanges = storeChanges(changes, shouldAcceptServerVersion);
    failureList.removeReplacedFailures(changes);
    return storedChanges;
  }

  function isStoredVersion({ type, record }: Change): boolean {
    return isJsonEqual(reader.getRecord(type, record.id), record);
  }

  function isLaterThanStored({ type, record }: Change): boolean {
    const storedRecord = reader.getRecord(type, record.id);
    return !storedRecord || isLaterVersion(record, storedRecord);
  }

  function replayQueue(): void {
    let storedChanges = storeQueuedChanges(queue.listUnstoredChanges());
    if (recoveryTasks.has("replay")) {
      const failedChanges = failureList.listFailures().map(failure => failure.change);
      storedChanges = storedChanges.concat(storeChanges(failedChanges.concat(queue.listChanges()), isLaterVersion));
      recoveryTasks.delete("replay");
    }
    publishChanges(storedChanges);
  }

  function settleBatch(batch: QueueBatch, outcomes: readonly PushOutcome[]): void {
    const serverChanges: Change[] = [];
    const failures: Failure[] = [];
    batch.changes.forEach((change, index) => {
      const { serverRecord, failureDetail } = outcomes[index] ?? {};
      if (serverRecord) {
        serverChanges.push(createChange(change.type, serverRecord));
      }
      if (failureDetail !== undefined) {
        failures.push({ key: getRecordKey(change), change, detail: failureDetail, serverRecord });
      }
    });
    const storedChanges = mergeServerChanges(serverChanges);
    // A refused version that another has replaced needs no decision. One that corruption removed awaits its replay.
    failureList.addFailures(failures.filter(({ change }) => isStoredVersion(change) || recoveryTasks.has("replay")));
    queue.removeBatch(batch);
    publishChanges(storedChanges);
  }

  function discardFailure({ change, serverRecord }: Failure): void {
    if (!isStoredVersion(change)) {
      failureList.removeReplacedFailures([change]);
      return;
    }
    // Pulls skipped the server's versions that were older than the failed one. Pushing `serverRecord` is answered with
    // the current version; without it, only a pull from the start finds that version.
    const serverChanges = serverRecord ? [createChange(change.type, serverRecord)] : [];
    if (serverRecord) {
      queue.appendChanges(serverChanges);
    } else {
      recoveryTasks.add("repull");
    }
    removeRecord(change);
    storeQueuedChanges(serverChanges);
    failureList.removeReplacedFailures([change]);
    publishChanges([createChange(change.type, serverRecord ?? { ...change.record, deleted: true })]);
  }

  replayQueue();

  return {
    ...openPullProgress(storage),
    store: {
      ...reader,
      state,
      saveChanges(drafts) {
        commitChanges(createNextVersions(drafts, reader, clock.now()));
      },
      mergeChanges: changes => commitChanges(changes.filter(isLaterThanStored).map(normalizeChange)),
      subscribeToChanges(listener) {
        changeListeners.add(listener);
        return () => changeListeners.delete(listener);
      },
      subscribeToPulls(listener) {
        pullListeners.add(listener);
        return () => pullListeners.delete(listener);
      },
    },
    recoveryTasks,
    getQueueLength: queue.getLength,
    listFailedChanges: failureList.listFailures,
    readBatch: queue.readBatch,
    settleBatch,
    storeServerChanges(changes) {
      publishChanges(mergeServerChanges(changes));
      pullListeners.forEach(listener => callListener(() => listener(changes)));
    },
    requeueChanges(changes) {
      queue.appendChanges(changes);
      queue.markStored();
    },
    replayQueue,
    retryFailedChange(key) {
      const failure = failureList.findFailure(key);
      if (failure) {
        commitChanges([failure.change]);
      }
    },
    discardFailedChange(key) {
      const failure = failureList.findFailure(key);
      if (failure) {
        discardFailure(failure);
        syncListener?.onQueued();
      }
    },
    flushWrites: storage.flushWrites,
    setSyncListener(listener) {
      syncListener = listener;
    },
    close: storage.close,
  };
}
