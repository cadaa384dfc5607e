import type { Template, TemplateItem } from "@/shared/api";
import { i18n } from "@/shared/i18n";
import { SERVING_LABEL, type Amount } from "@/shared/lib/amount";
import type { EntryContent } from "@/shared/lib/entryContent";
import { sumNutrients, type Nutrients } from "@/shared/lib/nutrients";
import { createEntryContent, isLoggableAmount } from "./entryContent";
import { findFood, type Food, type LibraryLookup } from "./food";
import { getDisplayedFood, isFoodSynced } from "./foodReferences";
import { appendNameSuffix } from "./itemNames";

const MAX_ENTRIES_PER_ITEM = 10;

/** Servings follow the food's current serving size. Grams apply when the item has no servings or the food no size. */
export function getTemplateItemAmount({ grams, servings }: TemplateItem, food: Food): Amount | undefined {
  const serving = food.portions.find(({ label }) => label === SERVING_LABEL);
  if (servings !== undefined && serving) {
    return { grams: servings * serving.grams, portion: { label: SERVING_LABEL, quantity: servings } };
  }
  return grams === undefined ? undefined : { grams };
}

/** Returns the displayed name of `item`, and its amount if it has one. */
export function summarizeTemplateItem(item: TemplateItem, lookup: LibraryLookup): { name: string; amount?: Amount } {
  const { itemType, itemId = "", name = "", grams } = item;
  if (itemType === "manual") {
    return { name, amount: grams === undefined ? undefined : { grams } };
  }
  const food = getDisplayedFood(lookup, itemType, itemId);
  return { name: food.name, amount: getTemplateItemAmount(item, food) };
}

/** Divides `amount` into the fewest equal entries that the server accepts. */
function splitIntoEntries(food: Food, { grams, portion }: Amount): EntryContent[] | undefined {
  for (let entryCount = 1; entryCount <= MAX_ENTRIES_PER_ITEM; entryCount++) {
    const entryAmount = {
      grams: grams / entryCount,
      portion: portion && { ...portion, quantity: portion.quantity / entryCount },
    };
    if (isLoggableAmount(food, entryAmount)) {
      return Array.from({ length: entryCount }, () => createEntryContent(food, entryAmount));
    }
  }
  return undefined;
}

/**
 * Returns what applying `item` logs: one entry, or several if its food has since grown past the limits of one. Returns
 * undefined if its food has not synced, or its amount is unknown or too large to split.
 */
export function listTemplateItemContents(item: TemplateItem, lookup: LibraryLookup): EntryContent[] | undefined {
  const { itemType, itemId = "" } = item;
  if (itemType === "manual") {
    const { name = "", grams, kcal = 0, protein = 0, fat = 0, carbs = 0 } = item;
    return [{ itemType, nameSnapshot: name, grams, kcal, protein, fat, carbs }];
  }
  const food = isFoodSynced(lookup, itemType, itemId) ? findFood(lookup, itemType, itemId) : undefined;
  const amount = food && getTemplateItemAmount(item, food);
  return food && amount && splitIntoEntries(food, amount);
}

function createUncountedContent(item: TemplateItem, lookup: LibraryLookup): EntryContent {
  const nameSnapshot = appendNameSuffix(summarizeTemplateItem(item, lookup).name, i18n.t("library.uncountedSuffix"));
  return { itemType: "manual", nameSnapshot, ...sumNutrients([]) };
}

/**
 * Returns at least one valid entry for each item. An item whose values cannot be computed becomes a manual entry of
 * 0 kcal whose name says so. `describeLoggingProblem` detects that case before anything is logged.
 */
export function listTemplateContents(template: Pick<Template, "items">, lookup: LibraryLookup): EntryContent[] {
  return template.items.flatMap(item => listTemplateItemContents(item, lookup) ?? createUncountedContent(item, lookup));
}

export function calculateTemplateTotals(template: Pick<Template, "items">, lookup: LibraryLookup): Nutrients {
  return sumNutrients(listTemplateContents(template, lookup));
}
