import type { Product } from "@/shared/api";
import { buildRecordFields } from "./recordFields";

type ValuesPer100G = [kcal: number, protein: number, fat: number, carbs: number];

function buildProduct(id: string, name: string, values: ValuesPer100G): Omit<Product, "source"> {
  const [kcal100, protein100, fat100, carbs100] = values;
  return { ...buildRecordFields(id), name, kcal100, protein100, fat100, carbs100 };
}

function buildReferenceFood(
  usdaCode: string,
  name: string,
  values: ValuesPer100G,
  gramsByLabel: Record<string, number> = {},
): Product {
  const refCode = `sr-${usdaCode}`;
  const portions = Object.entries(gramsByLabel).map(([label, grams]) => ({ label, grams }));
  return { ...buildProduct(`ref:${refCode}`, name, values), source: "reference", refCode, portions };
}

function buildUserProduct(usdaCode: string, name: string, values: ValuesPer100G, servingG: number): Product {
  return { ...buildProduct(`demo-product-${usdaCode}`, name, values), source: "user", servingG };
}

/** Codes, nutrient values and household portions are from the USDA Standard Reference. */
export const PRODUCTS = {
  apple: buildReferenceFood("09003", "Apple", [52, 0.26, 0.17, 13.81], { medium: 182, small: 149, large: 223 }),
  avocado: buildReferenceFood("09037", "Avocado", [160, 2, 14.66, 8.53], { fruit: 201 }),
  banana: buildReferenceFood("09040", "Banana", [89, 1.09, 0.33, 22.84], { medium: 118, small: 101, large: 136 }),
  beef: buildReferenceFood("23562", "Ground beef, 90% lean", [176, 20, 10, 0]),
  blueberries: buildReferenceFood("09050", "Blueberries", [57, 0.74, 0.33, 14.49], { cup: 148 }),
  boiledEgg: buildReferenceFood("01129", "Egg, hard-boiled", [155, 12.58, 10.61, 1.12], { large: 50 }),
  broccoli: buildReferenceFood("11091", "Broccoli, cooked", [35, 2.38, 0.41, 7.18], { cup: 156 }),
  butter: buildReferenceFood("01001", "Butter", [717, 0.85, 81.11, 0.06], { tbsp: 14.2 }),
  buttermilk: buildReferenceFood("01088", "Buttermilk", [40, 3.31, 0.88, 4.79], { cup: 245 }),
  cannedTomatoes: buildReferenceFood("11531", "Tomatoes, canned", [16, 0.79, 0.25, 3.47], { cup: 240 }),
  carrot: buildReferenceFood("11124", "Carrot", [41, 0.93, 0.24, 9.58], { medium: 61 }),
  chicken: buildReferenceFood("05064", "Chicken breast, roasted", [165, 31.02, 3.57, 0], { cup: 140 }),
  chickpeas: buildReferenceFood("16057", "Chickpeas, cooked", [164, 8.86, 2.59, 27.42], { cup: 164 }),
  coconutMilk: buildReferenceFood("12118", "Coconut milk, canned", [197, 2.02, 21.33, 2.81], { cup: 226 }),
  cucumber: buildReferenceFood("11205", "Cucumber", [15, 0.65, 0.11, 3.63], { cup: 104 }),
  egg: buildReferenceFood("01123", "Egg", [143, 12.56, 9.51, 0.72], { large: 50, medium: 44 }),
  feta: buildReferenceFood("01019", "Feta cheese", [264, 14.21, 21.28, 4.09]),
  flour: buildReferenceFood("20081", "Flour", [364, 10.33, 0.98, 76.31], { cup: 125 }),
  honey: buildReferenceFood("19296", "Honey", [304, 0.3, 0, 82.4], { tbsp: 21 }),
  lentils: buildReferenceFood("16144", "Red lentils, dry", [358, 23.91, 2.17, 63.1], { cup: 192 }),
  milk: buildReferenceFood("01079", "Milk, 2%", [50, 3.3, 1.98, 4.8], { cup: 244 }),
  oats: buildReferenceFood("08120", "Rolled oats", [379, 13.15, 6.52, 67.7], { cup: 81 }),
  oliveOil: buildReferenceFood("04053", "Olive oil", [884, 0, 100, 0], { tbsp: 13.5 }),
  olives: buildReferenceFood("09193", "Olives", [115, 0.84, 10.68, 6.26], { large: 4.4 }),
  onion: buildReferenceFood("11282", "Onion", [40, 1.1, 0.1, 9.34], { medium: 110 }),
  rice: buildReferenceFood("20045", "White rice, cooked", [130, 2.69, 0.28, 28.17], { cup: 158 }),
  salmon: buildReferenceFood("15237", "Salmon, baked", [206, 22.1, 12.35, 0]),
  spaghetti: buildReferenceFood("20120", "Spaghetti, dry", [371, 13.04, 1.51, 74.67]),
  spinach: buildReferenceFood("11457", "Spinach", [23, 2.86, 0.39, 3.63], { cup: 30 }),
  sugar: buildReferenceFood("19335", "Sugar", [387, 0, 0, 99.98], { tsp: 4.2 }),
  sweetPotato: buildReferenceFood("11508", "Sweet potato, baked", [90, 2.01, 0.15, 20.71], { large: 180 }),
  tomato: buildReferenceFood("11529", "Tomato", [18, 0.88, 0.2, 3.89], { medium: 123 }),
  tomatoSoup: buildReferenceFood("06559", "Tomato soup", [32, 0.71, 0.21, 7.45], { cup: 248 }),

  almonds: buildUserProduct("12061", "Almonds", [579, 21.15, 49.93, 21.55], 30),
  bread: buildUserProduct("18075", "Whole-wheat bread", [252, 12.45, 3.5, 42.71], 40),
  chocolate: buildUserProduct("19904", "Dark chocolate", [598, 7.79, 42.63, 45.9], 20),
  cottageCheese: buildUserProduct("01015", "Cottage cheese", [81, 10.45, 2.27, 4.76], 150),
  peanutButter: buildUserProduct("16098", "Peanut butter", [598, 22.21, 51.36, 22.31], 32),
  yogurt: buildUserProduct("01117", "Plain yogurt", [63, 5.25, 1.55, 7.04], 170),
};
