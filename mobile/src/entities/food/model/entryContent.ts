import { LIMITS } from "@/shared/api";
import type { Amount } from "@/shared/lib/amount";
import type { EntryContent } from "@/shared/lib/entryContent";
import { MACROS, scaleNutrients } from "@/shared/lib/nutrients";
import { calculateNutrients, findFood, REFERENCE_GRAMS, type Food, type LibraryLookup } from "./food";

/** Computes the values that a diary entry stores for `amount` of `food`. */
export function createEntryContent(food: Food, { grams, portion }: Amount): EntryContent {
  const nutrients = calculateNutrients(food, grams);
  return { itemType: food.type, itemId: food.id, nameSnapshot: food.name, grams, portion, ...nutrients };
}

/** Reports whether the server accepts an entry for `amount` of `food`. */
export function isLoggableAmount(food: Pick<Food, "per100G">, { grams, portion }: Amount): boolean {
  const nutrients = calculateNutrients(food, grams);
  return (
    grams > 0 &&
    grams <= LIMITS.maxGrams &&
    (portion?.quantity ?? 1) <= LIMITS.maxPortionQuantity &&
    nutrients.kcal <= LIMITS.maxEntryKcal &&
    MACROS.every(macro => nutrients[macro] <= LIMITS.maxEntryMacro)
  );
}

/**
 * Rebuilds a food from the values that an entry stores, so that a new amount scales those values and not the current
 * ones of its product. Returns undefined for a manual entry.
 */
export function convertEntryToFood(entry: EntryContent, lookup: LibraryLookup): Food | undefined {
  const { itemType, itemId, grams, portion } = entry;
  if (itemType === "manual" || itemId === undefined || grams === undefined) {
    return undefined;
  }
  const loggedPortions = portion ? [{ label: portion.label, grams: grams / portion.quantity }] : [];
  const currentPortions = findFood(lookup, itemType, itemId)?.portions ?? [];
  return {
    type: itemType,
    id: itemId,
    name: entry.nameSnapshot,
    per100G: scaleNutrients(entry, REFERENCE_GRAMS / grams),
    portions: [...loggedPortions, ...currentPortions.filter(({ label }) => label !== portion?.label)],
  };
}
