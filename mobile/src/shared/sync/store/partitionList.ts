import { isObject, parseJson } from "@/shared/lib/json";
import type { RecordType } from "../records";
import type { AccountStorage } from "./accountStorage";

const KEYS_PER_PAGE = 64;

/** The partition keys of one type. They are stored in pages, so adding one costs the same at any history length. */
interface PartitionList {
  /** Returns the keys in ascending order, as the same array until one is added. */
  listKeys(): readonly string[];
  addKeys(keys: readonly string[]): void;
}

interface Page {
  /** The number of pages before this one. */
  index: number;
  keys: string[];
}

function parsePage(text: string): Page | undefined {
  const value = parseJson(text);
  return isObject(value) && typeof value.index === "number" && Array.isArray(value.keys)
    ? { index: value.index, keys: value.keys }
    : undefined;
}

/** `scanKeys` finds the keys without this list, to replace a corrupt page. */
export function createPartitionList(
  storage: AccountStorage,
  type: RecordType,
  scanKeys: () => string[],
): PartitionList {
  const lastPageKey = `partitions/${type}`;
  let sortedKeys: readonly string[] | undefined;

  function readPage(pageKey: string): Page {
    const rebuildPage = (): string => JSON.stringify({ index: 0, keys: scanKeys() });
    return storage.readValue(pageKey, parsePage, rebuildPage) ?? { index: 0, keys: [] };
  }

  return {
    listKeys() {
      if (!sortedKeys) {
        const lastPage = readPage(lastPageKey);
        const fullPages = Array.from(
          { length: lastPage.index },
          (_, index) => readPage(`${lastPageKey}/${index}`).keys,
        );
        // A key is listed before its partition is written, so a kill between the two can list it twice.
        sortedKeys = Array.from(new Set(lastPage.keys.concat(...fullPages))).sort();
      }
      return sortedKeys;
    },
    addKeys(keys) {
      let page = readPage(lastPageKey);
      page.keys = page.keys.concat(keys);
      if (page.keys.length >= KEYS_PER_PAGE) {
        storage.write(`${lastPageKey}/${page.index}`, JSON.stringify(page));
        page = { index: page.index + 1, keys: [] };
      }
      storage.write(lastPageKey, JSON.stringify(page));
      sortedKeys = undefined;
    },
  };
}
