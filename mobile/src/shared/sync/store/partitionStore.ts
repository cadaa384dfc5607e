import { parseJson } from "@/shared/lib/json";
import type { AnyRecord, RecordType } from "../records";
import type { AccountStorage } from "./accountStorage";
import { createPartitionList } from "./partitionList";
import type { RecordLayout } from "./recordLayouts";
import { decodeRow, encodeRow } from "./recordRows";

/** The partitions of one type. Each is one stored value, parsed on demand and cached while it is recently used. */
export interface PartitionStore<SyncRecord> {
  listKeys(): readonly string[];
  readText(partitionKey: string): string;
  /** Returns all records of a partition, including deleted ones, without caching them. */
  scanRecords(partitionKey: string): readonly SyncRecord[];
  /** Returns the records that are not deleted, as the same array until the partition changes. */
  listLiveRecords(partitionKey: string): readonly SyncRecord[];
  getRecord(partitionKey: string, id: string): SyncRecord | undefined;
  /** Sets a record in memory, or removes it when `record` is undefined. `writeStagedRecords` stores the result. */
  stageRecord(partitionKey: string, id: string, record: SyncRecord | undefined): void;
  writeStagedRecords(): void;
}

interface Partition<SyncRecord> {
  recordsById: Map<string, SyncRecord>;
  /** Kept so that a write encodes only the records that changed. */
  rowsById: Map<string, unknown>;
  liveRecords: readonly SyncRecord[] | undefined;
}

const NO_RECORDS: readonly never[] = [];

function createPartition<SyncRecord>(): Partition<SyncRecord> {
  return { recordsById: new Map(), rowsById: new Map(), liveRecords: undefined };
}

export function createPartitionStore<SyncRecord extends AnyRecord>(
  storage: AccountStorage,
  type: RecordType,
  layout: RecordLayout<SyncRecord>,
): PartitionStore<SyncRecord> {
  const keyPrefix = `${type}/`;
  const partitionList = createPartitionList(storage, type, () => storage.listKeySuffixes(keyPrefix));
  // A Map iterates in insertion order, so its first key is the least recently used.
  const cachedPartitions = new Map<string, Partition<SyncRecord>>();
  const stagedPartitions = new Map<string, Partition<SyncRecord>>();
  let unlistedKeys: string[] = [];

  function parsePartition(partitionKey: string, text: string): Partition<SyncRecord> | undefined {
    const rows = parseJson(text);
    if (!Array.isArray(rows)) {
      return undefined;
    }
    const partition = createPartition<SyncRecord>();
    for (const row of rows) {
      const record = decodeRow(layout, partitionKey, row);
      if (!record) {
        return undefined;
      }
      partition.recordsById.set(record.id, record);
      partition.rowsById.set(record.id, row);
    }
    return partition;
  }

  function readPartition(partitionKey: string): Partition<SyncRecord> | undefined {
    return (
      cachedPartitions.get(partitionKey) ??
      storage.readValue(keyPrefix + partitionKey, text => parsePartition(partitionKey, text))
    );
  }

  function cachePartition(partitionKey: string, partition: Partition<SyncRecord>): void {
    cachedPartitions.delete(partitionKey);
    cachedPartitions.set(partitionKey, partition);
    if (cachedPartitions.size > layout.maxCachedPartitionCount) {
      cachedPartitions.delete(cachedPartitions.keys().next().value as string);
    }
  }

  function loadPartition(partitionKey: string): Partition<SyncRecord> | undefined {
    const partition = readPartition(partitionKey);
    if (partition) {
      cachePartition(partitionKey, partition);
    }
    return partition;
  }

  function stagePartition(partitionKey: string): Partition<SyncRecord> {
    let partition = readPartition(partitionKey);
    if (!partition) {
      partition = createPartition();
      unlistedKeys.push(partitionKey);
    }
    stagedPartitions.set(partitionKey, partition);
    return partition;
  }

  return {
    listKeys: partitionList.listKeys,
    readText: partitionKey => storage.getString(keyPrefix + partitionKey) ?? "",
    scanRecords: partitionKey => Array.from(readPartition(partitionKey)?.recordsById.values() ?? NO_RECORDS),
    getRecord: (partitionKey, id) =>
      (stagedPartitions.get(partitionKey) ?? loadPartition(partitionKey))?.recordsById.get(id),
    listLiveRecords(partitionKey) {
      const partition = loadPartition(partitionKey);
      if (!partition) {
        return NO_RECORDS;
      }
      partition.liveRecords ??= Array.from(partition.recordsById.values()).filter(record => !record.deleted);
      return partition.liveRecords;
    },
    stageRecord(partitionKey, id, record) {
      const partition = stagedPartitions.get(partitionKey) ?? stagePartition(partitionKey);
      partition.liveRecords = undefined;
      if (record) {
        partition.recordsById.set(id, record);
        partition.rowsById.set(id, encodeRow(layout, record));
      } else {
        partition.recordsById.delete(id);
        partition.rowsById.delete(id);
      }
    },
    writeStagedRecords() {
      if (unlistedKeys.length > 0) {
        partitionList.addKeys(unlistedKeys);
        unlistedKeys = [];
      }
      stagedPartitions.forEach((partition, partitionKey) => {
        storage.write(keyPrefix + partitionKey, JSON.stringify(Array.from(partition.rowsById.values())));
        cachePartition(partitionKey, partition);
      });
      stagedPartitions.clear();
    },
  };
}
