import { millisecondsInMinute } from "date-fns/constants";
import { formatTimestamp, getTimestampMs } from "@/shared/lib/localTime";
import { memoize } from "@/shared/lib/memoize";
import type { ActionContext } from "@/shared/session";
import { createChange, IMPORT_UPDATED_AT, type DraftChange, type RecordStore, type RecordType } from "@/shared/sync";
import { createContentKeyBuilder, deriveEntryId } from "./entryIdentity";
import type { BackupFile, CsvFile, ImportFile } from "./importFile";
import { visitBatches, visitItems, type Task } from "./task";

/** What importing a file would add to an account. The counts leave out deleted records. */
export interface ImportPlan {
  /** One function per record that the account lacks. Ids and timestamps are slow to compute, so they are deferred. */
  draftBuilders: (() => DraftChange)[];
  newRecordCounts: Map<RecordType, number>;
  /** The number of the file's food entries that the account has, or had until the user deleted them. */
  existingEntryCount: number;
}

/** Adds 1 to the count of `key`, and returns the count before that. */
function incrementCount<Key>(counts: Map<Key, number>, key: Key): number {
  const count = counts.get(key) ?? 0;
  counts.set(key, count + 1);
  return count;
}

function createEmptyPlan(): ImportPlan {
  return { draftBuilders: [], newRecordCounts: new Map(), existingEntryCount: 0 };
}

function* planBackupImport({ store }: ActionContext, { changes }: BackupFile): Task<ImportPlan> {
  const plan = createEmptyPlan();
  yield* visitItems(changes, change => {
    const { type, record } = change;
    if (!store.getRecord(type, record.id)) {
      plan.draftBuilders.push(() => change);
      if (!record.deleted) {
        incrementCount(plan.newRecordCounts, type);
      }
    } else if (type === "diaryEntry" && !record.deleted) {
      plan.existingEntryCount += 1;
    }
  });
  return plan;
}

function* detectImportedEntries(store: RecordStore): Task<boolean> {
  for (const date of store.listPartitionKeys("diaryEntry")) {
    if (store.readPartitionText("diaryEntry", date).includes('"import"')) {
      return true;
    }
    yield 0;
  }
  return false;
}

/**
 * A row without an exported id exists if the diary has an entry with its content or its derived id. Hashing is slow,
 * so the id is derived here only when the content does not match and an earlier import could have stored that id.
 */
function* planCsvImport({ store, clock }: ActionContext, { entries }: CsvFile): Task<ImportPlan> {
  const plan = createEmptyPlan();
  const hasImportedEntries = yield* detectImportedEntries(store);
  const buildContentKey = createContentKeyBuilder();
  const countStoredContentKeys = memoize((date: string) => {
    const counts = new Map<string, number>();
    store.listPartition("diaryEntry", date).forEach(entry => incrementCount(counts, buildContentKey(entry)));
    return counts;
  });
  const rowCountsByContentKey = new Map<string, number>();
  const rowCountsByDate = new Map<string, number>();

  yield* visitItems(entries, ({ content, time, exportedId }) => {
    const { date } = content;
    const contentKey = buildContentKey(content);
    const occurrenceIndex = incrementCount(rowCountsByContentKey, contentKey);
    // Consecutive milliseconds keep rows that share a time in the order of the file.
    const offsetMs = incrementCount(rowCountsByDate, date) % millisecondsInMinute;
    let id = exportedId;
    const getId = (): string => (id ??= deriveEntryId(contentKey, occurrenceIndex));

    const isStored = exportedId
      ? store.getRecord("diaryEntry", exportedId)
      : occurrenceIndex < (countStoredContentKeys(date).get(contentKey) ?? 0) ||
        (hasImportedEntries && store.getRecord("diaryEntry", getId()));
    if (isStored) {
      plan.existingEntryCount += 1;
      return;
    }
    incrementCount(plan.newRecordCounts, "diaryEntry");
    plan.draftBuilders.push(() => {
      const loggedAt = formatTimestamp(getTimestampMs({ date, time }, clock.getTimeZone()) + offsetMs);
      return {
        type: "diaryEntry",
        record: { ...content, id: getId(), deleted: false, itemType: "manual", loggedAt, source: "import" },
      };
    });
  });
  return plan;
}

export function planImport(context: ActionContext, file: ImportFile): Task<ImportPlan> {
  return file.format === "csv" ? planCsvImport(context, file) : planBackupImport(context, file);
}

/**
 * Writes the records of `plan` in durable batches, and returns how many were not stored before. Throws
 * `StorageWriteError`; the earlier batches stay stored, and applying the plan again adds the rest.
 */
export function* applyImport(store: RecordStore, plan: ImportPlan): Task<number> {
  let addedCount = 0;
  yield* visitBatches(plan.draftBuilders, draftBuilders => {
    const drafts = draftBuilders.map(buildDraft => buildDraft());
    addedCount += store.mergeChanges(
      drafts.map(({ type, record }) => createChange(type, { ...record, updatedAt: IMPORT_UPDATED_AT })),
    );
  });
  return addedCount;
}

export function countNewRecords({ newRecordCounts }: ImportPlan): number {
  return Array.from(newRecordCounts.values()).reduce((sum, count) => sum + count, 0);
}
