import type { Product, Recipe, Template } from "@/shared/api";
import { PRODUCTS } from "./products";
import { buildDemoId, buildRecordFields } from "./recordFields";

type GramsByProduct = Partial<Record<keyof typeof PRODUCTS, number>>;

function listAmounts(gramsByProduct: GramsByProduct): [key: string, product: Product, grams: number][] {
  return Object.entries(gramsByProduct).map(([key, grams]) => [key, PRODUCTS[key as keyof typeof PRODUCTS], grams]);
}

function buildRecipe(
  name: string,
  gramsByProduct: GramsByProduct,
  fields: Pick<Recipe, "servings" | "notes" | "cookedWeightG">,
): Recipe {
  const ingredients = listAmounts(gramsByProduct).map(([id, product, grams]) => ({ id, productId: product.id, grams }));
  return { ...buildRecordFields(buildDemoId("recipe", name)), name, ingredients, ...fields };
}

function buildTemplate(name: string, gramsByProduct: GramsByProduct): Template {
  return {
    ...buildRecordFields(buildDemoId("template", name)),
    name,
    items: listAmounts(gramsByProduct).map(([id, product, grams]) => ({
      id,
      itemType: "product",
      itemId: product.id,
      grams,
    })),
  };
}

export const RECIPES = {
  pancakes: buildRecipe(
    "Buttermilk pancakes",
    { flour: 200, sugar: 100, buttermilk: 380, egg: 100, butter: 30 },
    { servings: 4, notes: "Rest the batter for ten minutes." },
  ),
  curry: buildRecipe(
    "Chickpea curry",
    { chickpeas: 750, coconutMilk: 400, cannedTomatoes: 400, onion: 220, spinach: 150, oliveOil: 27 },
    { servings: 6, notes: "Soften the onion with the spices, simmer for 20 minutes, and stir in the spinach last." },
  ),
  greekSalad: buildRecipe(
    "Greek salad",
    { tomato: 250, cucumber: 200, feta: 90, olives: 40, onion: 40, oliveOil: 18 },
    { servings: 2 },
  ),
  overnightOats: buildRecipe(
    "Overnight oats",
    { oats: 150, milk: 360, yogurt: 200, blueberries: 100, honey: 30 },
    { servings: 3, notes: "Keeps for three days in the fridge." },
  ),
  lentilSoup: buildRecipe(
    "Red lentil soup",
    { lentils: 350, carrot: 240, onion: 220, cannedTomatoes: 400, oliveOil: 27 },
    { servings: 6, cookedWeightG: 2100, notes: "Add 1.2 liters of water, simmer for 25 minutes and blend." },
  ),
  bolognese: buildRecipe(
    "Spaghetti bolognese",
    { spaghetti: 340, beef: 450, cannedTomatoes: 800, onion: 110, carrot: 120, oliveOil: 14 },
    { servings: 4 },
  ),
};

export const TEMPLATES = [
  buildTemplate("Desk lunch", { chicken: 180, rice: 158, avocado: 75 }),
  buildTemplate("Eggs on toast", { boiledEgg: 100, bread: 80, butter: 10 }),
  buildTemplate("Yogurt bowl", { yogurt: 170, blueberries: 74, almonds: 30 }),
];
