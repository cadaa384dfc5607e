import { z } from "zod";
import { getServingsRules, type RecipeFields } from "@/entities/food";
import { LIMITS, type RecipeIngredient } from "@/shared/api";
import { i18n, type Formatter } from "@/shared/i18n";
import { createNameSchema, createNumberSchema, createTextSchema } from "@/shared/lib/fieldSchemas";
import { parseNumber } from "@/shared/lib/parseNumber";

export interface RecipeFormValues {
  name: string;
  servings: string;
  ingredients: RecipeIngredient[];
  /** In the account's weight unit. */
  cookedWeight: string;
  notes: string;
}

export const NEW_RECIPE: RecipeFields = { name: "", servings: 4, ingredients: [] };

function formatCookedWeight(grams: number | undefined, { formatInputNumber, weightUnit }: Formatter): string {
  return grams === undefined ? "" : formatInputNumber(grams / weightUnit.size);
}

export function createRecipeFormValues(recipe: RecipeFields, formatter: Formatter): RecipeFormValues {
  return {
    name: recipe.name,
    servings: String(recipe.servings),
    ingredients: recipe.ingredients,
    cookedWeight: formatCookedWeight(recipe.cookedWeightG, formatter),
    notes: recipe.notes ?? "",
  };
}

/** Parses the cooked weight into grams. Unchanged text gives `savedGrams` itself, so rounding to ounces never drifts. */
export function createCookedWeightSchema(
  savedGrams: number | undefined,
  formatter: Formatter,
): z.ZodType<number | undefined, string> {
  const message = i18n.t("common.positiveRangeError", { max: formatter.formatWeightLimit(LIMITS.maxCookedWeightG) });

  function parseGrams(text: string): number {
    return savedGrams !== undefined && text === formatCookedWeight(savedGrams, formatter)
      ? savedGrams
      : (parseNumber(text, formatter.decimalSeparator) ?? 0) * formatter.weightUnit.size;
  }

  return z
    .string()
    .trim()
    .transform(text => (text === "" ? undefined : parseGrams(text)))
    .pipe(z.number(message).positive(message).max(LIMITS.maxCookedWeightG, message).optional());
}

export function createRecipeSchema(
  savedRecipe: RecipeFields,
  formatter: Formatter,
): z.ZodType<RecipeFields, RecipeFormValues> {
  return z
    .object({
      name: createNameSchema(LIMITS.maxFoodNameLength),
      servings: createNumberSchema(getServingsRules(formatter)),
      ingredients: z
        .array(z.custom<RecipeIngredient>())
        .min(1, i18n.t("recipeEditor.ingredientsRequired"))
        .max(LIMITS.maxIngredientCount, i18n.t("recipeEditor.tooManyIngredients", { max: LIMITS.maxIngredientCount })),
      cookedWeight: createCookedWeightSchema(savedRecipe.cookedWeightG, formatter),
      notes: createTextSchema(LIMITS.maxNotesLength),
    })
    .transform(({ cookedWeight, notes, ...fields }) => ({
      ...fields,
      cookedWeightG: cookedWeight,
      notes: notes || undefined,
    }));
}
