import { i18n } from "@/shared/i18n";
import { sumNutrients } from "@/shared/lib/nutrients";
import { truncateText } from "@/shared/lib/text";
import { findFood, type Food, type LibraryLookup } from "./food";

/** Leaves room for the "(deleted)" label within the two lines of a row. */
const MAX_DELETED_NAME_LENGTH = 28;

/** Reports whether `lookup` holds the food and, for a recipe, all its products. Records can sync in any order. */
export function isFoodSynced(lookup: LibraryLookup, type: Food["type"], id: string): boolean {
  if (type === "product") {
    return lookup.getRecord("product", id) !== undefined;
  }
  const recipe = lookup.getRecord("recipe", id);
  return recipe?.ingredients.every(({ productId }) => isFoodSynced(lookup, "product", productId)) ?? false;
}

/**
 * Returns the food that an ingredient or a template item refers to, for display only: the name of a deleted food is
 * labelled, and a food that has not synced is a placeholder without nutrients.
 */
export function getDisplayedFood(lookup: LibraryLookup, type: Food["type"], id: string): Food {
  const food = findFood(lookup, type, id);
  if (!food) {
    return { type, id, name: i18n.t("library.unsyncedName"), per100G: sumNutrients([]), portions: [] };
  }
  const record = type === "product" ? lookup.getRecord("product", id) : lookup.getRecord("recipe", id);
  return record?.deleted
    ? { ...food, name: i18n.t("library.deletedName", { name: truncateText(food.name, MAX_DELETED_NAME_LENGTH) }) }
    : food;
}
