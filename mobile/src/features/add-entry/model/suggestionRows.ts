import { findUsualFoods, getFoodKey, listRecentEntries, type EntryHistory } from "@/entities/diary";
import { hasDeletedItem, listOwnItemsByName } from "@/entities/food";
import type { DiaryEntry, Meal, Template } from "@/shared/api";
import type { RecordStore } from "@/shared/sync";
import { createEntryChoice, createItemChoice, type FoodChoice } from "./foodChoice";

const MAX_RECENT_FOOD_COUNT = 40;

export type SuggestionSection = "usual" | "recent" | "templates";

export type SuggestionRow =
  | { kind: "header"; key: SuggestionSection }
  | { kind: "choice"; key: string; choice: FoodChoice; isFirstOfSection: boolean };

function listSectionRows(section: SuggestionSection, choices: readonly FoodChoice[]): SuggestionRow[] {
  const rows = choices.map((choice, index): SuggestionRow => ({
    kind: "choice",
    key: choice.key,
    choice,
    isFirstOfSection: index === 0,
  }));
  return rows.length > 0 ? [{ kind: "header", key: section }, ...rows] : [];
}

function listEntryChoices(entries: readonly DiaryEntry[], store: RecordStore): FoodChoice[] {
  return entries.filter(entry => !hasDeletedItem(entry, store)).map(entry => createEntryChoice(entry, store));
}

function listTemplateFoodKeys({ items }: Pick<Template, "items">): string[] {
  return items.map(({ itemId, name = "" }) => getFoodKey({ itemId, nameSnapshot: name }));
}

/** Returns what Add Entry lists before typing. It reads only the products and recipes that `history` refers to. */
export function listSuggestionRows(store: RecordStore, history: EntryHistory, meal: Meal): SuggestionRow[] {
  const usualFoods = findUsualFoods(history, meal);
  const usualKeys = new Set(usualFoods.entries.map(getFoodKey));
  const recentEntries = listRecentEntries(history)
    .filter(entry => !usualKeys.has(getFoodKey(entry)))
    .slice(0, MAX_RECENT_FOOD_COUNT);

  const templates = listOwnItemsByName(store, "template");
  // An entry does not record its template, so a template counts as eaten whenever all of its foods were.
  const usualTemplates = templates.filter(
    item => item.type === "template" && usualFoods.isUsualCombination(listTemplateFoodKeys(item.record)),
  );
  const otherTemplates = templates.filter(template => !usualTemplates.includes(template));

  return [
    ...listSectionRows("usual", [
      ...listEntryChoices(usualFoods.entries, store),
      ...usualTemplates.map(item => createItemChoice(item)),
    ]),
    ...listSectionRows("recent", listEntryChoices(recentEntries, store)),
    ...listSectionRows(
      "templates",
      otherTemplates.map(item => createItemChoice(item)),
    ),
  ];
}
