import type { Template, TemplateItem } from "@/shared/api";
import { SERVING_LABEL, type Amount } from "@/shared/lib/amount";
import type { EntryContent } from "@/shared/lib/entryContent";
import { createEntryContent } from "./entryContent";
import { findFood, type Food, type LibraryLookup } from "./food";

/** Servings follow the food's current serving size. Grams apply when the item has no servings or the food no size. */
function getTemplateItemAmount({ grams, servings }: TemplateItem, food: Food): Amount | undefined {
  const serving = food.portions.find(({ label }) => label === SERVING_LABEL);
  if (servings !== undefined && serving) {
    return { grams: servings * serving.grams, portion: { label: SERVING_LABEL, quantity: servings } };
  }
  return grams === undefined ? undefined : { grams };
}

/** Returns what applying `item` logs, or undefined while its product or recipe has not synced to this device. */
export function getTemplateItemContent(item: TemplateItem, lookup: LibraryLookup): EntryContent | undefined {
  if (item.itemType === "manual") {
    const { name = "", grams, kcal = 0, protein = 0, fat = 0, carbs = 0 } = item;
    return { itemType: "manual", nameSnapshot: name, grams, kcal, protein, fat, carbs };
  }
  const food = item.itemId === undefined ? undefined : findFood(lookup, item.itemType, item.itemId);
  const amount = food && getTemplateItemAmount(item, food);
  return food && amount && createEntryContent(food, amount);
}

export function listTemplateContents(template: Pick<Template, "items">, lookup: LibraryLookup): EntryContent[] {
  return template.items.flatMap(item => getTemplateItemContent(item, lookup) ?? []);
}
