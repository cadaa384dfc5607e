import { useMemo, useState } from "react";
import { filterLibraryItems, sortItemsByName, type LibraryItem } from "@/entities/food";
import { useRecords } from "@/shared/context";

const PAGE_SIZE = 40;

interface ItemPages {
  /** The matching items of the pages loaded so far, by name. */
  items: readonly LibraryItem[];
  /** True if the user has no item of this type, whatever the query. */
  isLibraryEmpty: boolean;
  loadNextPage(): void;
}

/** Lists the user's own items of `type` that match `query`. Reference foods that were merely used are left out. */
export function useItemPages(type: LibraryItem["type"], query: string): ItemPages {
  const records = useRecords(store => store.listRecords(type));
  const sortedItems = useMemo(() => {
    const ownRecords = records.filter(record => record.source !== "reference");
    return sortItemsByName(ownRecords.map(record => ({ type, record }) as LibraryItem));
  }, [records, type]);
  const matchingItems = useMemo(() => filterLibraryItems(sortedItems, query), [sortedItems, query]);
  const [paging, setPaging] = useState({ query, itemCount: PAGE_SIZE });
  const itemCount = paging.query === query ? paging.itemCount : PAGE_SIZE;
  return {
    items: useMemo(() => matchingItems.slice(0, itemCount), [matchingItems, itemCount]),
    isLibraryEmpty: sortedItems.length === 0,
    loadNextPage() {
      if (itemCount < matchingItems.length) {
        setPaging({ query, itemCount: itemCount + PAGE_SIZE });
      }
    },
  };
}
