import type { KeyValueStorage, StorageProvider } from "@/shared/services";

function createMemoryInstance(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: key => void values.delete(key),
    getAllKeys: () => Array.from(values.keys()),
    clearAll: () => values.clear(),
  };
}

/** Returns the same object each time an instance is opened, so a test can spy on it. */
export function createMemoryStorage(): StorageProvider {
  const instances = new Map<string, KeyValueStorage>();
  return {
    openInstance(instanceId) {
      const instance = instances.get(instanceId) ?? createMemoryInstance();
      instances.set(instanceId, instance);
      return instance;
    },
  };
}
