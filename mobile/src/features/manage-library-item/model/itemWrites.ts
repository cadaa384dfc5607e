import { appendNameSuffix, findLibraryItem, type LibraryItem } from "@/entities/food";
import { i18n } from "@/shared/i18n";
import type { ActionContext } from "@/shared/session";

function createCopyName(name: string, existingNames: ReadonlySet<string>): string {
  let copyName = appendNameSuffix(name, i18n.t("library.copySuffix"));
  for (let number = 2; existingNames.has(copyName); number++) {
    copyName = appendNameSuffix(name, i18n.t("library.numberedCopySuffix", { number }));
  }
  return copyName;
}

function changeRecord<Item extends LibraryItem>(item: Item, fields: Partial<Item["record"]>): Item {
  return { ...item, record: { ...item.record, ...fields } };
}

/** Saves and returns a copy of `item` as the user's own, under a name that no other item of its type has. */
export function duplicateItem({ store, createId }: ActionContext, item: LibraryItem): LibraryItem {
  const existingNames = new Set(store.listRecords(item.type).map(record => record.name));
  const name = createCopyName(item.record.name, existingNames);
  const copy = changeRecord(item, { id: createId(), name, source: "user", refCode: undefined, deleted: false });
  store.saveChanges([copy]);
  return copy;
}

/** Deletes or restores the current version of `item`. The tombstone keeps the values that recipes and templates use. */
export function setItemDeleted({ store }: ActionContext, item: LibraryItem, deleted: boolean): void {
  const currentItem = findLibraryItem(store, item.type, item.record.id) ?? item;
  store.saveChanges([changeRecord(currentItem, { deleted })]);
}
