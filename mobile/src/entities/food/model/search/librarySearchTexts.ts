import { memoizeByIdentity } from "@/shared/lib/memoize";
import type { LibraryItem } from "../libraryItem";
import { formatSearchDocument } from "./searchDocument";

// Cached per record as well, so that editing one item does not normalize the whole library again.
const getRecordSearchText = memoizeByIdentity((record: { name: string; brand?: string }) =>
  formatSearchDocument([record.name], record.brand),
);

/** Returns the search text of each item, at the item's index. */
export const getLibrarySearchTexts = memoizeByIdentity((items: readonly LibraryItem[]) =>
  items.map(item => getRecordSearchText(item.record)),
);
