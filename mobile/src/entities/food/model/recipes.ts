import { LIMITS, type Recipe } from "@/shared/api";
import { i18n, type Formatter } from "@/shared/i18n";
import type { NumberFieldRules } from "@/shared/lib/fieldSchemas";
import { scaleNutrients, type Nutrients } from "@/shared/lib/nutrients";
import type { ActionContext } from "@/shared/session";
import { calculateRecipeTotals, type LibraryLookup } from "./food";

/** The fields of a recipe that the user edits. */
export type RecipeFields = Pick<Recipe, "name" | "servings" | "ingredients" | "cookedWeightG" | "notes">;

/** Creates the recipe `id` as the user's own, or updates it and keeps its other fields. It restores a deleted one. */
export function saveRecipe({ store }: ActionContext, id: string, fields: RecipeFields): void {
  const record = { source: "user" as const, ...store.getRecord("recipe", id), ...fields, id, deleted: false };
  store.saveChanges([{ type: "recipe", record }]);
}

export function calculateServingNutrients(
  recipe: Pick<Recipe, "ingredients" | "servings">,
  lookup: LibraryLookup,
): Nutrients {
  return scaleNutrients(calculateRecipeTotals(recipe, lookup).nutrients, 1 / recipe.servings);
}

/** Returns the rules of the field that takes a saved recipe's number of servings. */
export function getServingsRules({ decimalSeparator }: Formatter): NumberFieldRules {
  const range = { min: LIMITS.minServings, max: LIMITS.maxServings };
  return { ...range, decimalSeparator, isInteger: true, message: i18n.t("library.servingsError", range) };
}
