/** Energy in kcal and macronutrients in grams. Values stay unrounded until they are displayed. */
export interface Nutrients {
  kcal: number;
  protein: number;
  fat: number;
  carbs: number;
}

export const MACROS = ["protein", "fat", "carbs"] as const;
export type Macro = (typeof MACROS)[number];

export function scaleNutrients({ kcal, protein, fat, carbs }: Nutrients, factor: number): Nutrients {
  return { kcal: kcal * factor, protein: protein * factor, fat: fat * factor, carbs: carbs * factor };
}

export function sumNutrients(items: readonly Nutrients[]): Nutrients {
  const total: Nutrients = { kcal: 0, protein: 0, fat: 0, carbs: 0 };
  for (const item of items) {
    total.kcal += item.kcal;
    total.protein += item.protein;
    total.fat += item.fat;
    total.carbs += item.carbs;
  }
  return total;
}
