import type { Portion, Product, Recipe } from "@/shared/api";
import { SERVING_LABEL, type Amount } from "@/shared/lib/amount";
import { scaleNutrients, sumNutrients, type Nutrients } from "@/shared/lib/nutrients";
import type { Draft } from "@/shared/sync";
import type { FoodItem } from "./libraryItem";

/** The weight to which nutrient values refer. */
export const REFERENCE_GRAMS = 100;

/** Resolves references between library records. The account's store and a share's snapshot both provide one. */
export interface LibraryLookup {
  getRecord(type: "product", id: string): Draft<Product> | undefined;
  getRecord(type: "recipe", id: string): Draft<Recipe> | undefined;
}

/** A product or a recipe in the one form that the amount sheet and the diary need. */
export interface Food {
  type: "product" | "recipe";
  id: string;
  name: string;
  brand?: string;
  per100G: Nutrients;
  /** Household measures. The first is the default. */
  portions: readonly Portion[];
}

export interface RecipeTotals {
  nutrients: Nutrients;
  /** The cooked weight if the recipe has one, else the sum of its ingredients. */
  grams: number;
}

export function convertProductToFood(product: Draft<Product>): Food {
  const servingPortions = product.servingG === undefined ? [] : [{ label: SERVING_LABEL, grams: product.servingG }];
  return {
    type: "product",
    id: product.id,
    name: product.name,
    brand: product.brand,
    per100G: { kcal: product.kcal100, protein: product.protein100, fat: product.fat100, carbs: product.carbs100 },
    portions: [...servingPortions, ...(product.portions ?? [])],
  };
}

export function calculateNutrients(food: Pick<Food, "per100G">, grams: number): Nutrients {
  return scaleNutrients(food.per100G, grams / REFERENCE_GRAMS);
}

/** Sums the ingredients of `recipe`. A deleted product still counts; one that has not synced yet adds only weight. */
export function calculateRecipeTotals(
  recipe: Pick<Recipe, "ingredients" | "cookedWeightG">,
  lookup: LibraryLookup,
): RecipeTotals {
  const ingredientNutrients = recipe.ingredients.flatMap(({ productId, grams }) => {
    const product = lookup.getRecord("product", productId);
    return product ? [calculateNutrients(convertProductToFood(product), grams)] : [];
  });
  const ingredientGrams = recipe.ingredients.reduce((total, { grams }) => total + grams, 0);
  return { nutrients: sumNutrients(ingredientNutrients), grams: recipe.cookedWeightG ?? ingredientGrams };
}

export function convertRecipeToFood(recipe: Draft<Recipe>, lookup: LibraryLookup): Food {
  const { nutrients, grams } = calculateRecipeTotals(recipe, lookup);
  const hasWeight = grams > 0;
  return {
    type: "recipe",
    id: recipe.id,
    name: recipe.name,
    per100G: scaleNutrients(nutrients, hasWeight ? REFERENCE_GRAMS / grams : 0),
    portions: hasWeight ? [{ label: SERVING_LABEL, grams: grams / recipe.servings }] : [],
  };
}

/** Returns the product or recipe with `id` as a food, including a deleted one. */
export function findFood(lookup: LibraryLookup, type: Food["type"], id: string): Food | undefined {
  if (type === "product") {
    const product = lookup.getRecord("product", id);
    return product && convertProductToFood(product);
  }
  const recipe = lookup.getRecord("recipe", id);
  return recipe && convertRecipeToFood(recipe, lookup);
}

export function convertItemToFood(item: FoodItem, lookup: LibraryLookup): Food {
  return item.type === "product" ? convertProductToFood(item.record) : convertRecipeToFood(item.record, lookup);
}

/** Returns one of the food's first portion, or 100 g if it has none. */
export function getDefaultAmount(food: Pick<Food, "portions">): Amount {
  const [portion] = food.portions;
  return portion
    ? { grams: portion.grams, portion: { label: portion.label, quantity: 1 } }
    : { grams: REFERENCE_GRAMS };
}
