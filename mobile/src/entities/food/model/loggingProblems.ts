import type { Recipe, Template } from "@/shared/api";
import { i18n } from "@/shared/i18n";
import type { LibraryLookup } from "./food";
import { isFoodSynced } from "./foodReferences";
import type { LibraryItem } from "./libraryItem";
import { listTemplateItemContents, summarizeTemplateItem } from "./templateContents";

/** Returns a message for the user if the totals of `recipe` are incomplete. */
export function describeRecipeProblem(recipe: Pick<Recipe, "ingredients">, lookup: LibraryLookup): string | undefined {
  const isSynced = recipe.ingredients.every(({ productId }) => isFoodSynced(lookup, "product", productId));
  return isSynced ? undefined : i18n.t("library.problems.unsynced");
}

/** Returns a message for the user if the totals of `template` are incomplete. */
export function describeTemplateProblem(template: Pick<Template, "items">, lookup: LibraryLookup): string | undefined {
  const uncountedItem = template.items.find(item => !listTemplateItemContents(item, lookup));
  if (!uncountedItem) {
    return undefined;
  }
  const { itemType, itemId = "" } = uncountedItem;
  return itemType === "manual" || isFoodSynced(lookup, itemType, itemId)
    ? i18n.t("library.problems.invalidAmount", { name: summarizeTemplateItem(uncountedItem, lookup).name })
    : i18n.t("library.problems.unsynced");
}

/** Returns a message for the user if logging `item` now would store incomplete values, which an entry keeps for good. */
export function describeLoggingProblem(item: LibraryItem, lookup: LibraryLookup): string | undefined {
  switch (item.type) {
    case "product":
      return undefined;
    case "recipe":
      return item.record.ingredients.length === 0
        ? i18n.t("library.problems.empty")
        : describeRecipeProblem(item.record, lookup);
    case "template":
      return item.record.items.length === 0
        ? i18n.t("library.problems.empty")
        : describeTemplateProblem(item.record, lookup);
  }
}
