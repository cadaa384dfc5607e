import type { ActionContext } from "@/shared/session";
import type { LibraryItem } from "./libraryItem";

export function isReferenceProduct(item: LibraryItem): boolean {
  return item.type === "product" && item.record.source === "reference";
}

/**
 * Stores the reference foods among `items` on their first use. Entries, recipes and templates then resolve them like
 * any product, on every device and without loading the reference table.
 */
export function storeReferenceProducts({ store }: ActionContext, items: readonly LibraryItem[]): void {
  store.saveChanges(items.filter(item => isReferenceProduct(item) && !store.getRecord("product", item.record.id)));
}
