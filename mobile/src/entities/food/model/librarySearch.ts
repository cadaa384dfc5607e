import { shallow } from "zustand/vanilla/shallow";
import type { RecordStore } from "@/shared/sync";
import type { LibraryItem } from "./libraryItem";
import { isReferenceProduct } from "./referenceProducts";
import { searchFoods } from "./search/searchFoods";

const RESULT_LIMIT = 30;

/** Returns the user's own items of `type`. Reference foods that were merely used are left out. */
export function listOwnItems(store: RecordStore, type: LibraryItem["type"]): LibraryItem[] {
  return store
    .listRecords(type)
    .map(record => ({ type, record }) as LibraryItem)
    .filter(item => !isReferenceProduct(item));
}

/** A saved share brings its own copies of reference foods. Search lists the table's food in their place. */
function isReferenceCopy(item: LibraryItem): boolean {
  return item.type === "product" && item.record.refCode !== undefined;
}

/**
 * Returns a function that searches the reference table and the user's own items of `types`. It reads the library on
 * the first search, and again only after the library changes.
 */
export function createLibrarySearch(
  store: RecordStore,
  types: readonly LibraryItem["type"][],
  useCountsById: ReadonlyMap<string, number> = new Map(),
): (query: string) => LibraryItem[] {
  let recordLists: unknown[] = [];
  let ownItems: LibraryItem[] = [];
  return query => {
    const currentRecordLists = types.map(type => store.listRecords(type));
    if (!shallow(currentRecordLists, recordLists)) {
      recordLists = currentRecordLists;
      ownItems = types.flatMap(type => listOwnItems(store, type)).filter(item => !isReferenceCopy(item));
    }
    return searchFoods(query, { ownItems, useCountsById, limit: RESULT_LIMIT });
  };
}
