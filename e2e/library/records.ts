import { buildProduct, buildRecipe, buildTemplate } from "../support";

export const FLOUR = buildProduct({ name: "Flour", kcal100: 200, protein100: 10, fat100: 2, carbs100: 36 });
export const SUGAR = buildProduct({ name: "Sugar", kcal100: 400, protein100: 0, fat100: 0, carbs100: 100 });

/** 800 kcal in 300 g. */
export const PANCAKES = buildRecipe({
  name: "Pancakes",
  servings: 4,
  notes: "Rest the batter for ten minutes.",
  ingredients: [
    { id: "flour", productId: FLOUR.record.id, grams: 200 },
    { id: "sugar", productId: SUGAR.record.id, grams: 100 },
  ],
});

/** 400 kcal of pancakes and 80 kcal of sugar. */
export const BRUNCH = buildTemplate({
  name: "Brunch",
  items: [
    { id: "pancakes", itemType: "recipe", itemId: PANCAKES.record.id, servings: 2 },
    { id: "sugar", itemType: "product", itemId: SUGAR.record.id, grams: 20 },
  ],
});

export const LIBRARY = [FLOUR, SUGAR, PANCAKES, BRUNCH];
