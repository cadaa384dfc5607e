import { createStore, entries } from "idb-keyval";
import type { KeyValueStorage, StorageProvider } from "@/shared/services";
import { createMemoryStorage } from "../fakes/memoryStorage";

type DatabaseKey = [instanceId: string, key: string];

/** Loads the saved values into memory, where reads are synchronous as in MMKV, and saves each later write. */
export async function loadIndexedDbStorage(): Promise<StorageProvider> {
  const runTransaction = createStore("dayplate", "values");
  const memoryStorage = createMemoryStorage();
  for (const [[instanceId, key], value] of await entries<DatabaseKey, string>(runTransaction)) {
    memoryStorage.openInstance(instanceId).set(key, value);
  }

  const pendingWrites: ((objectStore: IDBObjectStore) => void)[] = [];

  /** The writes of one task share a transaction. */
  function enqueueWrite(write: (objectStore: IDBObjectStore) => void): void {
    pendingWrites.push(write);
    if (pendingWrites.length === 1) {
      void runTransaction("readwrite", objectStore => {
        pendingWrites.splice(0).forEach(pendingWrite => pendingWrite(objectStore));
        objectStore.transaction.commit();
      });
    }
  }

  function openInstance(instanceId: string): KeyValueStorage {
    const instance = memoryStorage.openInstance(instanceId);

    function set(key: string, value: string): void {
      instance.set(key, value);
      enqueueWrite(objectStore => objectStore.put(value, [instanceId, key]));
    }

    function remove(key: string): void {
      instance.remove(key);
      enqueueWrite(objectStore => objectStore.delete([instanceId, key]));
    }

    return { ...instance, set, remove, clearAll: () => instance.getAllKeys().forEach(remove) };
  }

  return { openInstance };
}
