import { z } from "zod";
import {
  appendNameSuffix,
  getDisplayedFood,
  getServingsRules,
  type LibraryLookup,
  type RecipeFields,
} from "@/entities/food";
import { LIMITS } from "@/shared/api";
import { i18n, type Formatter } from "@/shared/i18n";
import { createNameSchema, createNumberSchema } from "@/shared/lib/fieldSchemas";
import { formatScaledValue, scaleValue } from "./cookingScale";

type CopyFormValues = Record<"name" | "servings", string>;

/** Returns `recipe` at `factor`. The result may have fractional servings, and weights past the server's limits. */
export function scaleRecipe(recipe: RecipeFields, factor: number): RecipeFields {
  return {
    name: recipe.name,
    notes: recipe.notes,
    servings: scaleValue(recipe.servings, factor),
    cookedWeightG: recipe.cookedWeightG === undefined ? undefined : scaleValue(recipe.cookedWeightG, factor),
    ingredients: recipe.ingredients.map(ingredient => ({ ...ingredient, grams: scaleValue(ingredient.grams, factor) })),
  };
}

/** Returns a message that names the first weight of `scaledRecipe` that is too large to save, if there is one. */
export function describeExcessWeight(
  scaledRecipe: RecipeFields,
  lookup: LibraryLookup,
  { formatWeight, formatWeightLimit }: Formatter,
): string | undefined {
  const describeExcess = (name: string, grams: number, maxGrams: number): string =>
    i18n.t("cookingMode.overLimit", { name, weight: formatWeight(Math.ceil(grams)), max: formatWeightLimit(maxGrams) });
  const { ingredients, cookedWeightG = 0 } = scaledRecipe;
  const ingredient = ingredients.find(({ grams }) => grams > LIMITS.maxGrams);
  if (ingredient) {
    const { name } = getDisplayedFood(lookup, "product", ingredient.productId);
    return describeExcess(name, ingredient.grams, LIMITS.maxGrams);
  }
  return cookedWeightG > LIMITS.maxCookedWeightG
    ? describeExcess(i18n.t("cookingMode.cookedDish"), cookedWeightG, LIMITS.maxCookedWeightG)
    : undefined;
}

/** Suggests a name for the copy of `recipe` at `factor`, and the nearest number of servings that can be saved. */
export function createCopyFormValues(recipe: RecipeFields, factor: number, formatter: Formatter): CopyFormValues {
  const suffix =
    factor === 1
      ? i18n.t("library.copySuffix")
      : i18n.t("cookingMode.scaleSuffix", { factor: formatScaledValue(factor, formatter) });
  const servings = Math.round(scaleValue(recipe.servings, factor));
  return {
    name: appendNameSuffix(recipe.name, suffix),
    servings: String(Math.min(Math.max(servings, LIMITS.minServings), LIMITS.maxServings)),
  };
}

export function createCopySchema(
  formatter: Formatter,
): z.ZodType<Pick<RecipeFields, "name" | "servings">, CopyFormValues> {
  return z.object({
    name: createNameSchema(LIMITS.maxFoodNameLength),
    servings: createNumberSchema(getServingsRules(formatter)),
  });
}
