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
  /** Sets the record with `id`, or removes it when `record` is undefined. */
  stageRecord(partitionKey: string, id: string, record: SyncRecord | undefined): void;
  /** Stores what was staged, with one write for each partition. */
  writeStagedRecords(): void;
}

interface Partition<SyncRecord> {
  recordsById: Map<string, SyncRecord>;
  liveRecords?: readonly SyncRecord[];
}

const NO_RECORDS: readonly never[] = [];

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
    const recordsById = new Map<string, SyncRecord>();
    for (const row of rows) {
      const record = decodeRow(layout, partitionKey, row);
      if (!record) {
        return undefined;
      }
      recordsById.set(record.id, record);
    }
    return { recordsById };
  }

  function readPartition(partitionKey: string): Partition<SyncRecord> | undefined {
    return (
      cachedPartitions.get(partitionKey) ??
      storage.readValue(keyPrefix + partitionKey, text => parsePartition(partitionKey, text))
    );
  }

  function loadPartition(partitionKey: string): Partition<SyncRecord> | undefined {
    const partition = readPartition(partitionKey);
    if (partition) {
      cachedPartitions.delete(partitionKey);
      cachedPartitions.set(partitionKey, partition);
    }
    if (cachedPartitions.size > layout.maxCachedPartitionCount) {
      cachedPartitions.delete(cachedPartitions.keys().next().value as string);
    }
    return partition;
  }

  function stagePartition(partitionKey: string): Partition<SyncRecord> {
    let partition = stagedPartitions.get(partitionKey);
    if (!partition) {
      const storedPartition = readPartition(partitionKey);
      if (!storedPartition) {
        unlistedKeys.push(partitionKey);
      }
      partition = { recordsById: storedPartition?.recordsById ?? new Map<string, SyncRecord>() };
      stagedPartitions.set(partitionKey, partition);
    }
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
      const partition = stagePartition(partitionKey);
      if (record) {
        partition.recordsById.set(id, record);
      } else {
        partition.recordsById.delete(id);
      }
    },
    writeStagedRecords() {
      if (unlistedKeys.length > 0) {
        partitionList.addKeys(unlistedKeys);
        unlistedKeys = [];
      }
      stagedPartitions.forEach((partition, partitionKey) => {
        const rows = Array.from(partition.recordsById.values()).map(record => encodeRow(layout, record));
        storage.write(keyPrefix + partitionKey, JSON.stringify(rows));
        if (cachedPartitions.has(partitionKey)) {
          cachedPartitions.set(partitionKey, partition);
        }
      });
      stagedPartitions.clear();
    },
  };
}
