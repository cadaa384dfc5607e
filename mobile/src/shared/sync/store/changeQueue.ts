import { isObject, parseJson } from "@/shared/lib/json";
import type { Change } from "../records";
import type { AccountStorage } from "./accountStorage";
import { isChange } from "./recordLayouts";

const BOUNDS_KEY = "queueBounds";
const ITEM_KEY_PREFIX = "queue/";

/** A batch ends once its JSON passes this length, so a push stays under the server's 2 MiB at 3 bytes a character. */
const MAX_BATCH_TEXT_LENGTH = 500_000;

/** The oldest queued changes. `endIndex` is the queue index that follows the last of them. */
export interface QueueBatch {
  changes: Change[];
  endIndex: number;
}

/** The unsent changes in order. Each has its own key, so no operation costs more as the queue grows. */
interface ChangeQueue {
  getLength(): number;
  /** Queues all of `changes` durably, or none of them and throws `StorageWriteError`. */
  appendChanges(changes: readonly Change[]): void;
  /** Notes that the records of all queued changes are stored, so the next launch need not replay them. */
  markStored(): void;
  listUnstoredChanges(): Change[];
  listChanges(): Change[];
  readBatch(maxChangeCount: number): QueueBatch;
  removeBatch(batch: QueueBatch): void;
}

/** The queue holds the indexes from `start` up to `end`. The records of those below `storedEnd` are stored. */
interface Bounds {
  start: number;
  storedEnd: number;
  end: number;
}

function isBounds(value: unknown): value is Bounds {
  return isObject(value) && [value.start, value.storedEnd, value.end].every(Number.isInteger);
}

function parseBounds(text: string): Bounds | undefined {
  const value = parseJson(text);
  return isBounds(value) && value.start <= value.storedEnd && value.storedEnd <= value.end ? value : undefined;
}

function parseChange(text: string): Change | undefined {
  const value = parseJson(text);
  return isChange(value) ? value : undefined;
}

export function openChangeQueue(storage: AccountStorage): ChangeQueue {
  let bounds = storage.readValue(BOUNDS_KEY, parseBounds, rebuildBounds) ?? { start: 0, storedEnd: 0, end: 0 };

  function rebuildBounds(): string {
    const indexes = storage.listKeySuffixes(ITEM_KEY_PREFIX).map(Number);
    const end = indexes.reduce((maximum, index) => Math.max(maximum, index + 1), 0);
    const start = indexes.reduce((minimum, index) => Math.min(minimum, index), end);
    return JSON.stringify({ start, storedEnd: start, end });
  }

  function updateBounds(update: Partial<Bounds>): void {
    bounds = { ...bounds, ...update };
    storage.write(BOUNDS_KEY, JSON.stringify(bounds));
  }

  /** Skips the gaps that a corrupt item or a kill during `removeBatch` leaves. */
  function readChanges(startIndex: number, endIndex: number): Change[] {
    return Array.from({ length: endIndex - startIndex }, (_, offset) =>
      storage.readValue(ITEM_KEY_PREFIX + (startIndex + offset), parseChange),
    ).filter(change => change !== undefined);
  }

  return {
    getLength: () => bounds.end - bounds.start,
    appendChanges(changes) {
      changes.forEach((change, offset) => {
        storage.writeDurably(ITEM_KEY_PREFIX + (bounds.end + offset), JSON.stringify(change));
      });
      // This write commits the items. Without it they lie outside the bounds and are overwritten later.
      const extendedBounds = { ...bounds, end: bounds.end + changes.length };
      storage.writeDurably(BOUNDS_KEY, JSON.stringify(extendedBounds));
      bounds = extendedBounds;
    },
    markStored() {
      if (bounds.storedEnd !== bounds.end) {
        updateBounds({ storedEnd: bounds.end });
      }
    },
    listUnstoredChanges: () => readChanges(bounds.storedEnd, bounds.end),
    listChanges: () => readChanges(bounds.start, bounds.end),
    readBatch(maxChangeCount) {
      const maxEndIndex = Math.min(bounds.end, bounds.start + maxChangeCount);
      let endIndex = bounds.start;
      for (let textLength = 0; endIndex < maxEndIndex && textLength < MAX_BATCH_TEXT_LENGTH; endIndex += 1) {
        textLength += storage.getString(ITEM_KEY_PREFIX + endIndex)?.length ?? 0;
      }
      return { changes: readChanges(bounds.start, endIndex), endIndex };
    },
    removeBatch({ endIndex }) {
      for (let index = bounds.start; index < endIndex; index += 1) {
        storage.write(ITEM_KEY_PREFIX + index, undefined);
      }
      updateBounds({ start: endIndex });
    },
  };
}
