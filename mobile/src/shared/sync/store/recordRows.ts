import type { AnyRecord } from "../records";
import { isRecord, type RecordLayout } from "./recordLayouts";

/**
 * Returns the stored form of `record`: an array of its column values, or the record itself when the array would lose
 * something, such as a field that this release does not know.
 */
export function encodeRow<SyncRecord extends AnyRecord>(layout: RecordLayout<SyncRecord>, record: SyncRecord): unknown {
  let fieldCount = layout.derivedFields.length;
  const row = layout.columns.map(column => {
    const value = record[column] ?? null;
    if (value !== null) {
      fieldCount += 1;
    }
    return value;
  });
  return fieldCount === Object.keys(record).length ? row : record;
}

/** Reverses `encodeRow`. Returns undefined when `row` is corrupt. */
export function decodeRow<SyncRecord extends AnyRecord>(
  layout: RecordLayout<SyncRecord>,
  partitionKey: string,
  row: unknown,
): SyncRecord | undefined {
  if (!Array.isArray(row)) {
    return isRecord(row) ? (row as SyncRecord) : undefined;
  }
  const record = {} as SyncRecord;
  layout.columns.forEach((column, index) => {
    const value = row[index];
    if (value !== null) {
      record[column] = value;
    }
  });
  layout.restoreDerivedFields(record, partitionKey);
  return row.length === layout.columns.length && isRecord(record) ? record : undefined;
}
