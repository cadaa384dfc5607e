import type { KeyValueStorage } from "@/shared/services";
import { createOrderedStorage, type OrderedStorage } from "./orderedStorage";

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = "formatVersion";

/**
 * Recovery work that must survive a kill. `replay` stores every unsent change again, `resync` queues every record and
 * pulls from the start, and `repull` only pulls from the start.
 */
type RecoveryTask = "replay" | "resync" | "repull";

export interface RecoveryTasks {
  has(task: RecoveryTask): boolean;
  add(task: RecoveryTask): void;
  delete(task: RecoveryTask): void;
}

export interface AccountStorage extends OrderedStorage {
  recoveryTasks: RecoveryTasks;
  /**
   * Returns the parsed value of `key`. Text for which `parseText` returns undefined is corrupt: it is set aside,
   * replaced with the result of `rebuildText` or else removed, and recovery is scheduled.
   */
  readValue<Value>(
    key: string,
    parseText: (text: string) => Value | undefined,
    rebuildText?: (key: string) => string | undefined,
  ): Value | undefined;
}

/** A later release of the app wrote the account's storage. This release leaves it untouched. */
export class NewerFormatError extends Error {}

/** Throws `NewerFormatError`. `onCorruption` runs inside a read, possibly while a screen renders. */
export function openAccountStorage(instance: KeyValueStorage, onCorruption: () => void): AccountStorage {
  const storage = createOrderedStorage(instance);
  const storedVersion = Number(storage.getString(FORMAT_VERSION_KEY));
  if (storedVersion > FORMAT_VERSION) {
    throw new NewerFormatError(`Storage format ${storedVersion} is newer than the supported format ${FORMAT_VERSION}.`);
  }
  if (storedVersion !== FORMAT_VERSION) {
    storage.write(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  }

  const recoveryTasks: RecoveryTasks = {
    has: task => storage.getString(`recovery/${task}`) !== undefined,
    add: task => storage.write(`recovery/${task}`, "1"),
    delete: task => storage.write(`recovery/${task}`, undefined),
  };

  return {
    ...storage,
    recoveryTasks,
    readValue(key, parseText, rebuildText) {
      const text = storage.getString(key);
      if (text === undefined) {
        return undefined;
      }
      const value = parseText(text);
      if (value !== undefined) {
        return value;
      }
      recoveryTasks.add("replay");
      recoveryTasks.add("resync");
      const rebuiltText = rebuildText?.(key);
      storage.write(`corrupt/${key}`, text);
      storage.write(key, rebuiltText);
      onCorruption();
      return rebuiltText === undefined ? undefined : parseText(rebuiltText);
    },
  };
}
