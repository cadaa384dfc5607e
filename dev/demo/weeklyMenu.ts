import type { Meal } from "@/shared/api";
import type { RECIPES } from "./library";
import type { PRODUCTS } from "./products";

type FoodKey = keyof typeof PRODUCTS | keyof typeof RECIPES;

/** A number is a quantity of the food's first portion. */
export type MenuAmount = number | { grams: number };

type MealMenu = Partial<Record<FoodKey, MenuAmount>>;

const OATS: MealMenu = { overnightOats: 1, banana: 1 };
const EGGS_ON_TOAST: MealMenu = { boiledEgg: 2, bread: 2, butter: { grams: 10 } };
const DESK_LUNCH: MealMenu = { chicken: { grams: 180 }, rice: 1, avocado: { grams: 75 } };
const SALMON_DINNER: MealMenu = { salmon: { grams: 180 }, sweetPotato: 1, broccoli: 1 };
const YOGURT_BOWL: MealMenu = { yogurt: 1, blueberries: 0.5, almonds: 1 };

/** Indexed by weekday, where 0 is Sunday. */
export const WEEKLY_MENU: Record<Meal, MealMenu>[] = [
  {
    breakfast: { pancakes: 1.5, blueberries: 0.5 },
    lunch: { greekSalad: 1, chicken: { grams: 150 } },
    dinner: { bolognese: 1.5 },
    snack: { chocolate: 1 },
  },
  { breakfast: OATS, lunch: DESK_LUNCH, dinner: { curry: 1, rice: 1 }, snack: { apple: 1, cottageCheese: 1 } },
  {
    breakfast: OATS,
    lunch: { tomatoSoup: 1, bread: 2, chicken: { grams: 150 } },
    dinner: { lentilSoup: 1.5, feta: { grams: 40 } },
    snack: YOGURT_BOWL,
  },
  { breakfast: EGGS_ON_TOAST, lunch: DESK_LUNCH, dinner: { bolognese: 1 }, snack: { apple: 1, peanutButter: 1 } },
  { breakfast: OATS, lunch: DESK_LUNCH, dinner: { curry: 1, greekSalad: 1 }, snack: { chocolate: 1 } },
  { breakfast: EGGS_ON_TOAST, lunch: { lentilSoup: 1, bread: 2, apple: 1 }, dinner: SALMON_DINNER, snack: YOGURT_BOWL },
  { breakfast: OATS, lunch: DESK_LUNCH, dinner: { bolognese: 1, greekSalad: 1 }, snack: {} },
];
