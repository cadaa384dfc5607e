import { isObject, parseJson } from "@/shared/lib/json";
import type { AnyRecord, RecordType } from "../records";
import type { AccountStorage } from "./accountStorage";
import { createPartitionStore, type PartitionStore } from "./partitionStore";
import { isRecord, type RecordLayout } from "./recordLayouts";

/** Decides whether `incoming` replaces `stored`, another version of the same record. */
export type MergeRule = (incoming: AnyRecord, stored: AnyRecord) => boolean;

/** The records of one type, addressed by id. */
export interface RecordTable<SyncRecord> {
  partitions: PartitionStore<SyncRecord>;
  getRecord(id: string): SyncRecord | undefined;
  /** Returns the records that are not deleted, as the same array until the table changes. */
  listLiveRecords(): readonly SyncRecord[];
  /** Reports whether `record` was accepted. The caller ends a batch with `partitions.writeStagedRecords`. */
  mergeRecord(record: SyncRecord, shouldReplace: MergeRule): boolean;
  /** Removes a record without leaving a tombstone. */
  removeRecord(record: SyncRecord): void;
}

interface Move<SyncRecord> {
  record: SyncRecord;
  previousKey: string;
}

function parseDate(text: string): string | undefined {
  const value = parseJson(text);
  return typeof value === "string" ? value : undefined;
}

function parseMove<SyncRecord>(text: string): Move<SyncRecord> | undefined {
  const value = parseJson(text);
  return isObject(value) && isRecord(value.record) && typeof value.previousKey === "string"
    ? { record: value.record as SyncRecord, previousKey: value.previousKey }
    : undefined;
}

export function openRecordTable<SyncRecord extends AnyRecord>(
  storage: AccountStorage,
  type: RecordType,
  layout: RecordLayout<SyncRecord>,
): RecordTable<SyncRecord> {
  const indexKeyPrefix = `date/${type}/`;
  const moveKey = `move/${type}`;
  const partitions = createPartitionStore(storage, type, layout);
  const findPartitionKey = layout.getPartitionKeyOfId ?? readIndexedDate;
  let liveRecords: readonly SyncRecord[] | undefined;

  function readIndexedDate(id: string): string | undefined {
    return storage.readValue(indexKeyPrefix + id, parseDate, rebuildIndexText);
  }

  function writeIndexedDate(id: string, date: string): void {
    storage.write(indexKeyPrefix + id, JSON.stringify(date));
  }

  function rebuildIndexText(indexKey: string): string | undefined {
    const id = indexKey.slice(indexKeyPrefix.length);
    const date = partitions.listKeys().find(key => partitions.scanRecords(key).some(record => record.id === id));
    return date === undefined ? undefined : JSON.stringify(date);
  }

  /** Changes two partitions and the index. It is idempotent, so the next launch can complete an interrupted move. */
  function completeMove({ record, previousKey }: Move<SyncRecord>): void {
    const partitionKey = layout.getPartitionKey(record);
    partitions.stageRecord(partitionKey, record.id, record);
    partitions.stageRecord(previousKey, record.id, undefined);
    partitions.writeStagedRecords();
    writeIndexedDate(record.id, partitionKey);
    storage.write(moveKey, undefined);
  }

  const interruptedMove = storage.readValue(moveKey, parseMove<SyncRecord>);
  if (interruptedMove) {
    completeMove(interruptedMove);
  }

  return {
    partitions,
    getRecord(id) {
      const partitionKey = findPartitionKey(id);
      return partitionKey === undefined ? undefined : partitions.getRecord(partitionKey, id);
    },
    listLiveRecords() {
      liveRecords ??= partitions.listKeys().flatMap(partitions.listLiveRecords);
      return liveRecords;
    },
    mergeRecord(record, shouldReplace) {
      const previousKey = findPartitionKey(record.id);
      const storedRecord = previousKey === undefined ? undefined : partitions.getRecord(previousKey, record.id);
      if (storedRecord && !shouldReplace(record, storedRecord)) {
        return false;
      }
      liveRecords = undefined;
      const partitionKey = layout.getPartitionKey(record);
      if (!storedRecord) {
        if (partitionKey !== previousKey) {
          writeIndexedDate(record.id, partitionKey);
        }
        partitions.stageRecord(partitionKey, record.id, record);
      } else if (partitionKey === previousKey) {
        partitions.stageRecord(partitionKey, record.id, record);
      } else {
        const move = { record, previousKey: layout.getPartitionKey(storedRecord) };
        storage.write(moveKey, JSON.stringify(move));
        completeMove(move);
      }
      return true;
    },
    removeRecord(record) {
      liveRecords = undefined;
      partitions.stageRecord(layout.getPartitionKey(record), record.id, undefined);
      partitions.writeStagedRecords();
    },
  };
}
