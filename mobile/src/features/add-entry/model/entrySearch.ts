import { createNameMatcher, groupHistoryByFood, readHistory } from "@/entities/diary";
import {
  convertItemToFood,
  createLibrarySearch,
  findEntryItem,
  getCurrentAmount,
  getDefaultAmount,
  isLoggableAmount,
  parseMealText,
  type LibraryItem,
  type MealLine,
} from "@/entities/food";
import type { Amount } from "@/shared/lib/amount";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import type { DecimalSeparator } from "@/shared/lib/parseNumber";
import type { RecordStore } from "@/shared/sync";
import { reconcileDraftLines, type DraftLine } from "./draftLines";
import { createEntryChoice, type FoodChoice } from "./foodChoice";

/** Ranking and last amounts look further back than the suggestions do. */
const MAX_HISTORY_ENTRY_COUNT = 1000;
const MAX_MANUAL_RESULT_COUNT = 3;

/** What the text of the search field means. */
export type QueryResult =
  | { kind: "blank" }
  | { kind: "matches"; items: LibraryItem[]; manualChoices: FoodChoice[] }
  | { kind: "calories"; kcal: number }
  | { kind: "lines"; lines: DraftLine[] };

export interface EntrySearch {
  /** Interprets non-blank `text`. The changes made to the lines of `previousResult` carry over. */
  interpretQuery(text: string, previousResult?: QueryResult): QueryResult;
  findItems(query: string): LibraryItem[];
  getLastAmount(itemId: string): Amount | undefined;
  /** Returns `line` with `item` as its food, and its amount converted for that food. */
  replaceLineItem(line: DraftLine, item: LibraryItem): DraftLine;
}

/** Reads a long history, so create it when the user starts typing and not when the screen opens. */
export function createEntrySearch(
  store: RecordStore,
  today: CalendarDate,
  decimalSeparator: DecimalSeparator,
): EntrySearch {
  const entriesByFoodKey = groupHistoryByFood(readHistory(store, today, MAX_HISTORY_ENTRY_COUNT));
  const useCountsById = new Map(Array.from(entriesByFoodKey, ([key, entries]) => [key, entries.length]));
  const manualEntries = Array.from(entriesByFoodKey.values(), ([lastEntry]) => lastEntry).filter(
    entry => entry.itemType === "manual",
  );
  const findItems = createLibrarySearch(store, ["product", "recipe", "template"], useCountsById);
  const parseOptions = { decimalSeparator, findItems, lookup: store, getLastAmount };

  function getLastAmount(itemId: string): Amount | undefined {
    const lastEntry = entriesByFoodKey.get(itemId)?.[0];
    const item = lastEntry && findEntryItem(lastEntry, store);
    return item && getCurrentAmount(convertItemToFood(item, store), lastEntry);
  }

  function findManualChoices(query: string): FoodChoice[] {
    const { matchesName } = createNameMatcher(query);
    return manualEntries
      .filter(entry => matchesName(entry.nameSnapshot))
      .slice(0, MAX_MANUAL_RESULT_COUNT)
      .map(entry => createEntryChoice(entry, store));
  }

  /** Parses the text of `line` as if it named `item`. Returns undefined if the text states no amount. */
  function parseTypedAmount(line: MealLine, item: LibraryItem): MealLine | undefined {
    const text = line.query ? line.text : `${line.text} ${item.record.name}`;
    const parsedText = parseMealText(text, { ...parseOptions, findItems: () => [{ ...item, isPartialMatch: false }] });
    return parsedText.kind === "lines"
      ? parsedText.lines.find(({ amountSource, problem }) => amountSource === "typed" || problem)
      : undefined;
  }

  return {
    findItems,
    getLastAmount,
    interpretQuery(text, previousResult) {
      const parsedText = parseMealText(text, parseOptions);
      if (parsedText.kind === "search") {
        return { kind: "matches", items: findItems(text), manualChoices: findManualChoices(text) };
      }
      const previousLines = previousResult?.kind === "lines" ? previousResult.lines : [];
      return parsedText.kind === "lines"
        ? { kind: "lines", lines: reconcileDraftLines(parsedText.lines, previousLines) }
        : parsedText;
    },
    replaceLineItem(line, item) {
      const { key, text, query, isAmountEdited } = line;
      const replacedLine = { key, text, query, isAmountEdited, item };
      const typedLine = isAmountEdited ? undefined : parseTypedAmount(line, item);
      if (typedLine || item.type === "template") {
        return { ...typedLine, ...replacedLine };
      }
      const food = convertItemToFood(item, store);
      if (isAmountEdited && line.amount) {
        return { ...replacedLine, amount: getCurrentAmount(food, line.amount) };
      }
      const lastAmount = getLastAmount(food.id);
      const amount = lastAmount ?? getDefaultAmount(food);
      return isLoggableAmount(food, amount)
        ? { ...replacedLine, amount, amountSource: lastAmount ? "lastUsed" : "default" }
        : { ...replacedLine, problem: "amountOutOfRange" };
    },
  };
}
