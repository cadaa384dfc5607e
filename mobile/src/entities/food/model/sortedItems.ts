import { memoizeByIdentity } from "@/shared/lib/memoize";
import { compareStrings, getNameSortKey } from "@/shared/lib/text";
import type { RecordStore } from "@/shared/sync";
import type { LibraryItem } from "./libraryItem";
import { listOwnItems } from "./librarySearch";
import { getLibrarySearchTexts } from "./search/librarySearchTexts";

const sortedItemsByRecordList = new WeakMap<object, readonly LibraryItem[]>();

const getSortKey = memoizeByIdentity(({ name }: { name: string }) => getNameSortKey(name));

function sortItemsByName(items: readonly LibraryItem[]): LibraryItem[] {
  return items
    .map(item => ({ item, key: getSortKey(item.record) }))
    .sort((left, right) => compareStrings(left.key, right.key))
    .map(({ item }) => item);
}

/**
 * Returns the user's own items of `type` by name, without case or accents and with numbers by value. The result is the
 * same array until one of those records changes.
 */
export function listOwnItemsByName(store: RecordStore, type: LibraryItem["type"]): readonly LibraryItem[] {
  const recordList = store.listRecords(type);
  const items = sortedItemsByRecordList.get(recordList) ?? sortItemsByName(listOwnItems(store, type));
  sortedItemsByRecordList.set(recordList, items);
  return items;
}

/** Caches the search texts of `listOwnItemsByName`, which the first query would otherwise have to compute. */
export function prepareItemFilter(store: RecordStore, type: LibraryItem["type"]): void {
  getLibrarySearchTexts(listOwnItemsByName(store, type));
}
