import type { Amount } from "@/shared/lib/amount";
import type { EntryContent } from "@/shared/lib/entryContent";
import type { RecordStore } from "@/shared/sync";
import { createEntryContent, isLoggableAmount } from "./entryContent";
import { findLibraryItem } from "./findLibraryItem";
import { convertItemToFood, getDefaultAmount, type Food } from "./food";
import type { FoodItem } from "./libraryItem";
import { describeLoggingProblem } from "./loggingProblems";

/** Returns the product or recipe of `entry`, including a deleted one. A manual entry has none. */
export function findEntryItem({ itemType, itemId }: EntryContent, store: RecordStore): FoodItem | undefined {
  const item = itemType === "manual" || itemId === undefined ? undefined : findLibraryItem(store, itemType, itemId);
  return item?.type === "template" ? undefined : item;
}

/** Restates an earlier amount for `food` as it is now: the same count of its portion, or else the same weight. */
export function getCurrentAmount(food: Food, { grams, portion }: Partial<Amount>): Amount {
  const currentPortion = food.portions.find(({ label }) => label === portion?.label);
  const amountByPortion = portion && currentPortion && { grams: portion.quantity * currentPortion.grams, portion };
  if (amountByPortion && isLoggableAmount(food, amountByPortion)) {
    return amountByPortion;
  }
  return grams === undefined ? getDefaultAmount(food) : { grams };
}

/** Returns what logging `entry` again stores: the current values of its food, or its own if that is unusable. */
export function getCurrentContent(entry: EntryContent, store: RecordStore): EntryContent {
  const item = findEntryItem(entry, store);
  if (!item || item.record.deleted || describeLoggingProblem(item, store)) {
    return entry;
  }
  const food = convertItemToFood(item, store);
  const amount = getCurrentAmount(food, entry);
  return isLoggableAmount(food, amount) ? createEntryContent(food, amount) : entry;
}

export function hasDeletedItem(entry: EntryContent, store: RecordStore): boolean {
  return findEntryItem(entry, store)?.record.deleted ?? false;
}
