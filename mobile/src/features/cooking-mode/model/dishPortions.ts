import {
  calculateRecipeTotals,
  convertRecipeToFood,
  createEntryContent,
  type Food,
  type LibraryLookup,
} from "@/entities/food";
import type { Recipe } from "@/shared/api";
import { i18n } from "@/shared/i18n";
import type { Amount } from "@/shared/lib/amount";
import type { EntryContent } from "@/shared/lib/entryContent";

const FRACTIONS_BY_SYMBOL = { "¼": 1 / 4, "⅓": 1 / 3, "½": 1 / 2 };

function listDishFractions(): { label: string; fraction: number }[] {
  const partialFractions = Object.entries(FRACTIONS_BY_SYMBOL).map(([symbol, fraction]) => ({
    label: i18n.t("cookingMode.dishFraction", { fraction: symbol }),
    fraction,
  }));
  return [...partialFractions, { label: i18n.t("cookingMode.dish"), fraction: 1 }];
}

/** Returns `recipe` as a food whose portions are a serving, which scaling leaves as is, and fractions of the dish. */
export function createDishFood(recipe: Recipe, factor: number, lookup: LibraryLookup): Food {
  const food = convertRecipeToFood(recipe, lookup);
  const dishGrams = calculateRecipeTotals(recipe, lookup).grams * factor;
  const dishPortions = listDishFractions().map(({ label, fraction }) => ({ label, grams: dishGrams * fraction }));
  return { ...food, portions: [...food.portions, ...dishPortions] };
}

/** Stores one "¼ dish" as 0.25 of the dish, because the diary would show the former as "1 ¼ dish". */
export function createDishEntryContent(food: Food, amount: Amount): EntryContent {
  const { grams, portion } = amount;
  const dishFraction = listDishFractions().find(({ label }) => label === portion?.label);
  if (!portion || !dishFraction) {
    return createEntryContent(food, amount);
  }
  const quantity = portion.quantity * dishFraction.fraction;
  return createEntryContent(food, { grams, portion: { label: i18n.t("cookingMode.dish"), quantity } });
}
