import type { Services } from "@/shared/services";

type StorageServices = Pick<Services, "storage" | "sessionTokenStorage">;

/** One app process's access to the device's storage and keychain. */
export interface FaultyStorage extends StorageServices {
  isKilled(): boolean;
  /** Lets `writeCount` more writes through. After them the process is dead, and nothing more reaches the device. */
  scheduleKill(writeCount: number): void;
  /** Lets `writeCount` more writes through, and makes the following `failureCount` writes throw. */
  scheduleFailures(writeCount: number, failureCount: number): void;
  cancelFaults(): void;
}

export function createFaultyStorage({ storage, sessionTokenStorage }: StorageServices): FaultyStorage {
  let writeIndex = 0;
  let killIndex = Infinity;
  let failureRange = { start: 0, end: 0 };
  let isKilled = false;

  function injectFaults<Args extends unknown[], Result>(write: (...args: Args) => Result): typeof write {
    return (...args) => {
      isKilled ||= writeIndex >= killIndex;
      const shouldFail = isKilled || (writeIndex >= failureRange.start && writeIndex < failureRange.end);
      writeIndex += 1;
      if (shouldFail) {
        throw new Error("Injected storage fault.");
      }
      return write(...args);
    };
  }

  return {
    storage: {
      openInstance(instanceId) {
        const instance = storage.openInstance(instanceId);
        const { set, remove, clearAll } = instance;
        return { ...instance, set: injectFaults(set), remove: injectFaults(remove), clearAll: injectFaults(clearAll) };
      },
    },
    sessionTokenStorage: {
      readToken: sessionTokenStorage.readToken,
      writeToken: injectFaults(sessionTokenStorage.writeToken),
      deleteToken: injectFaults(sessionTokenStorage.deleteToken),
    },
    isKilled: () => isKilled,
    scheduleKill(writeCount) {
      killIndex = writeIndex + writeCount;
    },
    scheduleFailures(writeCount, failureCount) {
      failureRange = { start: writeIndex + writeCount, end: writeIndex + writeCount + failureCount };
    },
    cancelFaults() {
      killIndex = Infinity;
      failureRange = { start: 0, end: 0 };
    },
  };
}
