import type { EntryPortion } from "@/shared/api";

/** How much of a food: its weight, and the household measure that the user chose, if any. */
export interface Amount {
  grams: number;
  portion?: EntryPortion;
}

/** The portion label that stands for a product's serving size or for one serving of a recipe. */
export const SERVING_LABEL = "serving";
