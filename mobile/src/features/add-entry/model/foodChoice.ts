import { describeEntryAmount, getFoodKey } from "@/entities/diary";
import {
  convertItemToFood,
  createEntryContent,
  describeLibraryItem,
  findEntryItem,
  getCurrentAmount,
  getDefaultAmount,
  isLoggableAmount,
  listTemplateContents,
  type LibraryItem,
} from "@/entities/food";
import { joinDetails, type Formatter } from "@/shared/i18n";
import type { Amount } from "@/shared/lib/amount";
import type { EntryContent } from "@/shared/lib/entryContent";
import type { RecordStore } from "@/shared/sync";

/** What a row offers: a library item, with its default amount unless `amount` is set, or a past entry without one. */
export type FoodChoice = { key: string; name: string } & (
  { item: LibraryItem; amount: Amount | undefined } | { item?: undefined; content: EntryContent }
);

export function createItemChoice(item: LibraryItem, amount?: Amount): FoodChoice {
  return { key: item.record.id, name: item.record.name, item, amount };
}

/** Returns the choice that logs `entry` again. */
export function createEntryChoice(entry: EntryContent, store: RecordStore): FoodChoice {
  const item = findEntryItem(entry, store);
  return item
    ? createItemChoice(item, getCurrentAmount(convertItemToFood(item, store), entry))
    : { key: getFoodKey(entry), name: entry.nameSnapshot, content: entry };
}

/** Returns what `choice` logs. That is nothing if its amount is past the limits of an entry. */
export function listChoiceContents(choice: FoodChoice, store: RecordStore): EntryContent[] {
  if (!choice.item) {
    return [choice.content];
  }
  if (choice.item.type === "template") {
    return listTemplateContents(choice.item.record, store);
  }
  const food = convertItemToFood(choice.item, store);
  const amount = choice.amount ?? getDefaultAmount(food);
  return isLoggableAmount(food, amount) ? [createEntryContent(food, amount)] : [];
}

export function describeChoice(choice: FoodChoice, store: RecordStore, formatter: Formatter): string {
  return choice.item
    ? describeLibraryItem(choice.item, store, formatter, choice.amount)
    : joinDetails(describeEntryAmount(choice.content, formatter), formatter.formatKcal(choice.content.kcal));
}
