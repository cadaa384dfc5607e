import type { TemplateItem } from "@/shared/api";
import { SERVING_LABEL, type Amount } from "@/shared/lib/amount";
import type { EntryContent } from "@/shared/lib/entryContent";
import { findFood, type Food, type LibraryLookup } from "./food";

/** An amount in servings keeps its weight too, which applies if the product later loses its serving size. */
export function createTemplateItem(id: string, food: Food, { grams, portion }: Amount): TemplateItem {
  const item = { id, itemType: food.type, itemId: food.id, grams };
  return portion?.label === SERVING_LABEL ? { ...item, servings: portion.quantity } : item;
}

/** An entry without a food in `lookup`, such as a quick add, becomes a manual item with the entry's own values. */
export function convertEntryToTemplateItem(id: string, entry: EntryContent, lookup: LibraryLookup): TemplateItem {
  const { itemType, itemId = "", nameSnapshot, grams, portion, kcal, protein, fat, carbs } = entry;
  const food = itemType === "manual" ? undefined : findFood(lookup, itemType, itemId);
  return food && grams !== undefined
    ? createTemplateItem(id, food, { grams, portion })
    : { id, itemType: "manual", name: nameSnapshot, grams, kcal, protein, fat, carbs };
}
