import { HEALTH_ENTRY_TYPES } from "@/shared/services";
import type { Change } from "@/shared/sync";
import { mirrorEntry, type MirrorContext } from "./mirrorEntry";
import { formatEntryKey, type EntryRef, type SyncScope } from "./sampleLedger";

/** Entries that need no call to the health app resolve at once, so a long queue yields to input after this many. */
const SLICE_SIZE = 100;

/** The stored list of entries to compare with the health app. An entry leaves it only once it is mirrored. */
export interface MirrorQueue {
  addChanges(changes: readonly Change[], scope: SyncScope): void;
  /** Adds every entry from the start of `scope`, and every entry that was ever written. */
  addAllEntries(scope: SyncScope): void;
  /**
   * Mirrors each entry that has not failed, for as long as `shouldContinue` returns true. Resolves the time of the
   * earliest entry that is still in the future.
   */
  mirrorEntries(scope: SyncScope, shouldContinue: () => boolean): Promise<number | undefined>;
  countFailures(): number;
  /** Lets the next `mirrorEntries` try the failed entries again. */
  clearFailures(): void;
}

export function openMirrorQueue(context: MirrorContext): MirrorQueue {
  const { ledger, store } = context;
  const refsByKey = new Map(ledger.loadQueue().map(ref => [formatEntryKey(ref), ref]));
  const failedKeys = new Set<string>();

  function addRefs(refs: readonly EntryRef[]): void {
    for (const ref of refs) {
      refsByKey.set(formatEntryKey(ref), ref);
      failedKeys.delete(formatEntryKey(ref));
    }
    if (refs.length > 0) {
      ledger.saveQueue([...refsByKey.values()]);
    }
  }

  /** Resolves the time at which a future entry is due. */
  async function mirrorQueuedEntry(key: string, ref: EntryRef, scope: SyncScope): Promise<number | undefined> {
    try {
      const dueAtMs = await mirrorEntry(context, scope, ref);
      // An entry that changed meanwhile was added again as a new object, and stays queued.
      if (dueAtMs === undefined && refsByKey.get(key) === ref) {
        refsByKey.delete(key);
      }
      return dueAtMs;
    } catch {
      failedKeys.add(key);
      return undefined;
    }
  }

  return {
    addChanges(changes, scope) {
      addRefs(
        changes.flatMap(({ type, record }) => {
          if (type !== "diaryEntry" && type !== "waterEntry") {
            return [];
          }
          const ref = { entryType: type, entryId: record.id };
          return record.date >= scope.startDate || ledger.getRow(ref) ? [ref] : [];
        }),
      );
    },

    addAllEntries({ startDate }) {
      const refsInScope = HEALTH_ENTRY_TYPES.flatMap(entryType =>
        store
          .listPartitionKeys(entryType)
          .filter(date => date >= startDate)
          .flatMap(date => store.listPartition(entryType, date).map(({ id }) => ({ entryType, entryId: id }))),
      );
      addRefs([...refsInScope, ...ledger.listRowRefs()]);
    },

    async mirrorEntries(scope, shouldContinue) {
      const queuedEntries = [...refsByKey].filter(([key]) => !failedKeys.has(key));
      let nextDueAtMs = Infinity;
      for (const [index, [key, ref]] of queuedEntries.entries()) {
        if (index > 0 && index % SLICE_SIZE === 0) {
          await new Promise<void>(resolve => setTimeout(resolve, 0));
        }
        if (!shouldContinue()) {
          return undefined;
        }
        nextDueAtMs = Math.min(nextDueAtMs, (await mirrorQueuedEntry(key, ref, scope)) ?? Infinity);
      }
      if (queuedEntries.length > 0 && shouldContinue()) {
        ledger.saveQueue([...refsByKey.values()]);
      }
      return Number.isFinite(nextDueAtMs) ? nextDueAtMs : undefined;
    },

    countFailures: () => failedKeys.size,
    clearFailures: () => failedKeys.clear(),
  };
}
