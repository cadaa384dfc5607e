import type { RecordStore } from "@/shared/sync";
import type { LibraryItem } from "./libraryItem";

/** Returns the stored product, recipe or template with `id`, including a deleted one. */
export function findLibraryItem(store: RecordStore, type: LibraryItem["type"], id: string): LibraryItem | undefined {
  const record = store.getRecord(type, id);
  return record && ({ type, record } as LibraryItem);
}
