import type { Change, RecordsByType, RecordType } from "../records";
import type { RecordStore } from "../recordStoreTypes";
import type { AccountStorage } from "./accountStorage";
import { RECORD_LAYOUTS } from "./recordLayouts";
import { openRecordTable, type MergeRule, type RecordTable } from "./recordTable";

export type RecordReader = Omit<
  RecordStore,
  "state" | "saveChanges" | "mergeChanges" | "subscribeToChanges" | "subscribeToPulls"
>;

/** The tables of all record types. It knows nothing of the queue or the server. */
interface RecordDatabase {
  reader: RecordReader;
  /** Stores the changes that are new or that `shouldReplace` accepts, in order, and returns them. */
  storeChanges(changes: readonly Change[], shouldReplace: MergeRule): Change[];
  removeRecord(change: Change): void;
}

export function openRecordDatabase(storage: AccountStorage): RecordDatabase {
  const tables = new Map<RecordType, RecordTable<unknown>>();

  function getTable<Type extends RecordType>(type: Type): RecordTable<RecordsByType[Type]> {
    let table = tables.get(type);
    if (!table) {
      table = openRecordTable(storage, type, RECORD_LAYOUTS[type]);
      tables.set(type, table);
    }
    return table as RecordTable<RecordsByType[Type]>;
  }

  return {
    reader: {
      getRecord: (type, id) => getTable(type).getRecord(id),
      listRecords: type => getTable(type).listLiveRecords(),
      listPartition: (type, partitionKey) => getTable(type).partitions.listLiveRecords(partitionKey),
      listPartitionKeys: type => getTable(type).partitions.listKeys(),
      readPartitionText: (type, partitionKey) => getTable(type).partitions.readText(partitionKey),
      *iterateRecords(type) {
        const { partitions } = getTable(type);
        for (const partitionKey of partitions.listKeys()) {
          yield* partitions.scanRecords(partitionKey);
        }
      },
    },
    storeChanges(changes, shouldReplace) {
      const storedChanges = changes.filter(change => getTable(change.type).mergeRecord(change.record, shouldReplace));
      tables.forEach(table => table.partitions.writeStagedRecords());
      return storedChanges;
    },
    removeRecord: ({ type, record }) => getTable(type).removeRecord(record),
  };
}
