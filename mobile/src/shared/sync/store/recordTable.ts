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
  return /^\d{4}-\d{2}-\d{2}$/.test(text) ? text : undefined;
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
    return storage.readValue(indexKeyPrefix + id, parseDate, scanForDate);
  }

  function scanForDate(indexKey: string): string | undefined {
    const id = indexKey.slice(indexKeyPrefix.length);
    return partitions.listKeys().find(date => partitions.scanRecords(date).some(record => record.id === id));
  }

  /** Changes two partitions and the index. It can be repeated, so the next launch completes a move that a kill cut. */
  function completeMove({ record, previousKey }: Move<SyncRecord>): void {
    const partitionKey = layout.getPartitionKey(record);
    partitions.stageRecord(partitionKey, record.id, record);
    partitions.stageRecord(previousKey, record.id, undefined);
    partitions.writeStagedRecords();
    storage.write(indexKeyPrefix + record.id, partitionKey);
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
      if (partitionKey === previousKey) {
        partitions.stageRecord(partitionKey, record.id, record);
      } else if (storedRecord) {
        const move = { record, previousKey: layout.getPartitionKey(storedRecord) };
        storage.write(moveKey, JSON.stringify(move));
        completeMove(move);
      } else {
        storage.write(indexKeyPrefix + record.id, partitionKey);
        partitions.stageRecord(partitionKey, record.id, record);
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
