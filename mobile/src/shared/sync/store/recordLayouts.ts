import { isObject } from "@/shared/lib/json";
import type { AnyRecord, Change, RecordsByType, RecordType } from "../records";

/** How the records of one type are stored. The order of `columns` is part of the device format. */
export interface RecordLayout<SyncRecord> {
  columns: readonly (keyof SyncRecord & string)[];
  /** The fields that a row omits because its partition key determines them. */
  derivedFields: readonly (keyof SyncRecord & string)[];
  restoreDerivedFields(record: SyncRecord, partitionKey: string): void;
  getPartitionKey(record: SyncRecord): string;
  /** Absent when a record can move between partitions, in which case the table keeps an index by id. */
  getPartitionKeyOfId?(id: string): string;
  maxCachedPartitionCount: number;
}

const MAX_CACHED_HISTORY_PARTITION_COUNT = 256;
const MAX_CACHED_LIBRARY_RECORD_COUNT = 10_000;

function createLayoutById<SyncRecord extends AnyRecord>(
  columns: RecordLayout<SyncRecord>["columns"],
): RecordLayout<SyncRecord> {
  return {
    columns: ["updatedAt", "deleted", ...columns],
    derivedFields: ["id"],
    restoreDerivedFields(record, partitionKey) {
      record.id = partitionKey;
    },
    getPartitionKey: record => record.id,
    getPartitionKeyOfId: id => id,
    maxCachedPartitionCount: MAX_CACHED_LIBRARY_RECORD_COUNT,
  };
}

function createLayoutByDate<SyncRecord extends RecordsByType["diaryEntry" | "waterEntry"]>(
  columns: RecordLayout<SyncRecord>["columns"],
): RecordLayout<SyncRecord> {
  return {
    columns: ["updatedAt", "deleted", "id", "loggedAt", ...columns],
    derivedFields: ["date"],
    restoreDerivedFields(record, partitionKey) {
      record.date = partitionKey;
    },
    getPartitionKey: record => record.date,
    maxCachedPartitionCount: MAX_CACHED_HISTORY_PARTITION_COUNT,
  };
}

const DAY_SUFFIX_LENGTH = "-dd".length;
const MONTH_SUFFIX_LENGTH = ":yyyy-mm".length;

export const RECORD_LAYOUTS: { [Type in RecordType]: RecordLayout<RecordsByType[Type]> } = {
  preferences: createLayoutById(["unitSystem", "healthSyncEnabled", "waterReminder"]),
  goals: createLayoutById(["kcal", "proteinG", "fatG", "carbsG", "waterMl"]),
  product: createLayoutById([
    "name",
    "brand",
    "kcal100",
    "protein100",
    "fat100",
    "carbs100",
    "servingG",
    "source",
    "refCode",
    "portions",
  ]),
  recipe: createLayoutById(["name", "servings", "notes", "cookedWeightG", "source", "ingredients"]),
  template: createLayoutById(["name", "source", "items"]),
  habit: createLayoutById(["name", "weekdays", "previousSchedules", "reminderTime", "archived", "createdAt"]),
  diaryEntry: createLayoutByDate([
    "meal",
    "itemType",
    "itemId",
    "nameSnapshot",
    "grams",
    "portion",
    "kcal",
    "protein",
    "fat",
    "carbs",
    "source",
  ]),
  waterEntry: createLayoutByDate(["ml"]),
  habitCheck: {
    columns: ["updatedAt", "deleted", "date", "done"],
    derivedFields: ["id", "habitId"],
    restoreDerivedFields(record, partitionKey) {
      record.habitId = partitionKey.slice(0, -MONTH_SUFFIX_LENGTH);
      record.id = `${record.habitId}:${record.date}`;
    },
    getPartitionKey: record => record.id.slice(0, -DAY_SUFFIX_LENGTH),
    getPartitionKeyOfId: id => id.slice(0, -DAY_SUFFIX_LENGTH),
    maxCachedPartitionCount: MAX_CACHED_HISTORY_PARTITION_COUNT,
  },
};

export const RECORD_TYPES = Object.keys(RECORD_LAYOUTS) as readonly RecordType[];

/** Checks the fields that storing and merging rely on. The server validates the rest. */
export function isRecord(value: unknown): value is AnyRecord {
  return isObject(value) && typeof value.id === "string" && typeof value.updatedAt === "string";
}

export function isChange(value: unknown): value is Change {
  return isObject(value) && RECORD_TYPES.includes(value.type as RecordType) && isRecord(value.record);
}
