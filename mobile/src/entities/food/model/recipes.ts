import { LIMITS, type Recipe } from "@/shared/api";
import { i18n, type Formatter } from "@/shared/i18n";
import type { NumberFieldRules } from "@/shared/lib/fieldSchemas";
import { scaleNutrients, type Nutrients } from "@/shared/lib/nutrients";
import { calculateRecipeTotals, type LibraryLookup } from "./food";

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
