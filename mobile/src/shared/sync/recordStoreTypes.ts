import type { StoreApi } from "zustand/vanilla";
import type { Change, DraftChange, PartitionedType, RecordsByType, RecordType, UnpartitionedType } from "./records";

/**
 * One account's records on this device. Reads and writes are synchronous. A read returns the same object or array
 * until its content changes, so results can serve as zustand selections and memoization keys.
 */
export interface RecordStore {
  /** Changes after every local or pulled write. Screens subscribe to it. */
  readonly state: StoreApi<{ revision: number }>;

  /** Returns the record with `id`, including a deleted one. */
  getRecord<Type extends RecordType>(type: Type, id: string): RecordsByType[Type] | undefined;

  /** Returns the records of `type` that are not deleted, in no particular order. */
  listRecords<Type extends UnpartitionedType>(type: Type): readonly RecordsByType[Type][];

  /** Returns the records of one partition that are not deleted, in no particular order. */
  listPartition<Type extends PartitionedType>(type: Type, partitionKey: string): readonly RecordsByType[Type][];

  /** Returns the keys of the stored partitions of `type` in ascending order. A partition may hold only tombstones. */
  listPartitionKeys(type: PartitionedType): readonly string[];

  /**
   * Returns the stored text of one partition without parsing it. It contains each string field as `JSON.stringify`
   * writes it, so a search can skip the partitions that cannot match.
   */
  readPartitionText(type: PartitionedType, partitionKey: string): string;

  /** Yields every record of `type`, including deleted ones, without keeping them in memory. */
  iterateRecords<Type extends RecordType>(type: Type): Iterable<RecordsByType[Type]>;

  /**
   * Assigns each draft its `updatedAt`, queues it and stores it. A deletion is a draft with `deleted: true`.
   * Throws `StorageWriteError` when a draft could not be made durable.
   */
  saveChanges(drafts: readonly DraftChange[]): void;

  /**
   * Queues and stores each change whose own `updatedAt` is later than that of the stored record, and returns how many
   * there were. Throws `StorageWriteError` when a change could not be made durable.
   */
  mergeChanges(changes: readonly Change[]): number;

  /** Calls `listener` with the records of each local or pulled write. Returns the unsubscribe function. */
  subscribeToChanges(listener: (changes: readonly Change[]) => void): () => void;

  /**
   * Calls `listener` with each pulled page, unchanged records included, before its cursor is saved. A device's own
   * changes come back in a pull too, so the listener sees every change at least once, even across a kill.
   */
  subscribeToPulls(listener: (changes: readonly Change[]) => void): () => void;
}

/** The device's storage refused a write, usually because it is full. */
export class StorageWriteError extends Error {}
