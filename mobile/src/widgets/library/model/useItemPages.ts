import { useMemo, useState } from "react";
import { filterLibraryItems, listOwnItemsByName, type LibraryItem } from "@/entities/food";
import { useRecords } from "@/shared/context";

const PAGE_SIZE = 40;

interface ItemPages {
  /** The matching items of the pages loaded so far, by name. */
  items: readonly LibraryItem[];
  /** True if the user has no item of this type, whatever the query. */
  isLibraryEmpty: boolean;
  loadNextPage(): void;
}

/** Lists the user's own items of `type` that match `query`. */
export function useItemPages(type: LibraryItem["type"], query: string): ItemPages {
  const sortedItems = useRecords(store => listOwnItemsByName(store, type));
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
