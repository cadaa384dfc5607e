import type { Product } from "@/shared/api";
import type { Draft } from "@/shared/sync";

/** How likely a search is to mean a food. `commonFoods.csv` assigns the first three ranks, and rules the others. */
export const FOOD_RANKS = {
  staple: 1,
  frequent: 2,
  occasional: 3,
  /** A name without qualifiers, such as "Tiramisu". */
  unqualified: 4,
  qualified: 5,
  /** Brands, baby food, regional foods and near-duplicates. */
  specialty: 6,
} as const;

export type FoodRank = (typeof FOOD_RANKS)[keyof typeof FOOD_RANKS];

/** One line of the generated table. It is a tuple because keys would add a third to the file. */
export type ReferenceRow = [
  refCode: string,
  rank: FoodRank,
  searchText: string,
  name: string,
  per100G: [kcal: number, protein: number, fat: number, carbs: number],
  portions: [label: string, grams: number][],
];

/** Returns the rows, the most common food first. The bundler evaluates the file on the first call, not at launch. */
export function loadReferenceRows(): readonly ReferenceRow[] {
  return require("./referenceFoods.gen.json");
}

export function getReferenceId(refCode: string): string {
  return `ref:${refCode}`;
}

export function convertRowToProduct(row: ReferenceRow): Draft<Product> {
  const [refCode, , , name, [kcal100, protein100, fat100, carbs100], portions] = row;
  return {
    id: getReferenceId(refCode),
    deleted: false,
    source: "reference",
    refCode,
    name,
    kcal100,
    protein100,
    fat100,
    carbs100,
    portions: portions.map(([label, grams]) => ({ label, grams })),
  };
}
