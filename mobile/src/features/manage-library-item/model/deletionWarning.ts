import type { LibraryItem } from "@/entities/food";
import { i18n } from "@/shared/i18n";
import { compareNames } from "@/shared/lib/text";
import type { RecordStore } from "@/shared/sync";

const MAX_LISTED_NAME_COUNT = 10;

function formatNameList(headingKey: "usedByRecipes" | "usedByTemplates", records: readonly { name: string }[]): string {
  if (records.length === 0) {
    return "";
  }
  const names = records.map(record => record.name).sort(compareNames);
  const omittedNames = names.splice(MAX_LISTED_NAME_COUNT);
  if (omittedNames.length > 0) {
    names.push(i18n.t("library.moreNames", { count: omittedNames.length }));
  }
  return [i18n.t(`library.${headingKey}`, { count: records.length }), ...names].join("\n•\u00a0");
}

/** Returns the warning that names the recipes and templates that use `item`, or undefined if none does. */
export function createDeletionWarning(store: RecordStore, { type, record }: LibraryItem): string | undefined {
  const recipes = store
    .listRecords("recipe")
    .filter(({ ingredients }) => type === "product" && ingredients.some(({ productId }) => productId === record.id));
  const templates = store
    .listRecords("template")
    .filter(({ items }) => items.some(({ itemType, itemId }) => itemType === type && itemId === record.id));
  const nameLists = [formatNameList("usedByRecipes", recipes), formatNameList("usedByTemplates", templates)];
  const paragraphs = nameLists.filter(Boolean);
  return paragraphs.length > 0 ? [...paragraphs, i18n.t("library.deleteEffect")].join("\n\n") : undefined;
}
