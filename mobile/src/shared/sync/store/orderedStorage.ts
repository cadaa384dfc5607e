import type { KeyValueStorage } from "@/shared/services";
import { StorageWriteError } from "../recordStoreTypes";

/**
 * Storage whose writes reach the device strictly in order. After a write fails, it and all later ones wait in memory,
 * where reads see them. The device therefore always holds a state that a kill could also have left.
 */
export interface OrderedStorage {
  getString(key: string): string | undefined;
  /** Returns what follows `prefix` in each key that has it. It reads every key, so only recovery uses it. */
  listKeySuffixes(prefix: string): string[];
  /** Writes `value`, or removes `key` when `value` is undefined. Never throws. */
  write(key: string, value: string | undefined): void;
  /** Writes `value` after all waiting writes. Throws `StorageWriteError` and drops `value` if the device refuses. */
  writeDurably(key: string, value: string): void;
  /** Completes the waiting writes. Throws `StorageWriteError` if the device refuses. */
  flushWrites(): void;
  /** Ends all writing, so that a late callback cannot change an instance that was erased or opened again. */
  close(): void;
}

export function createOrderedStorage(instance: KeyValueStorage): OrderedStorage {
  const waitingWrites: { key: string; value: string | undefined }[] = [];
  const waitingValues = new Map<string, string | undefined>();
  let isClosed = false;

  function writeToDevice(key: string, value: string | undefined): void {
    if (isClosed) {
      throw new StorageWriteError(`Cannot write "${key}": the storage is closed.`);
    }
    try {
      if (value === undefined) {
        instance.remove(key);
      } else {
        instance.set(key, value);
      }
    } catch (cause) {
      throw new StorageWriteError(`The device refused to write "${key}".`, { cause });
    }
  }

  function flushWrites(): void {
    for (let write = waitingWrites[0]; write; write = waitingWrites[0]) {
      writeToDevice(write.key, write.value);
      waitingWrites.shift();
    }
    waitingValues.clear();
  }

  function deferWrite(key: string, value: string | undefined): void {
    waitingWrites.push({ key, value });
    waitingValues.set(key, value);
  }

  function getString(key: string): string | undefined {
    return waitingWrites.length > 0 && waitingValues.has(key) ? waitingValues.get(key) : instance.getString(key);
  }

  return {
    getString,
    flushWrites,
    listKeySuffixes(prefix) {
      return Array.from(new Set([...instance.getAllKeys(), ...waitingValues.keys()]))
        .filter(key => key.startsWith(prefix) && getString(key) !== undefined)
        .map(key => key.slice(prefix.length));
    },
    write(key, value) {
      if (waitingWrites.length > 0) {
        deferWrite(key, value);
        return;
      }
      try {
        writeToDevice(key, value);
      } catch {
        deferWrite(key, value);
      }
    },
    writeDurably(key, value) {
      flushWrites();
      writeToDevice(key, value);
    },
    close() {
      isClosed = true;
    },
  };
}
