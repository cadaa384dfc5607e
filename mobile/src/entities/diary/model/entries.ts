import type { DiaryEntry, Meal } from "@/shared/api";
import type { EntryContent } from "@/shared/lib/entryContent";
import { formatTimestamp, getCurrentDateTime, getTimestampMs, type Clock } from "@/shared/lib/localTime";
import { compareStrings } from "@/shared/lib/text";
import type { ActionContext } from "@/shared/session";
import type { Draft, RecordStore } from "@/shared/sync";
import { USUAL_MEAL_TIMES, type MealSlot } from "./meals";

/** Returns those of a day's entries that belong to `meal`, in the order they were eaten. */
export function selectMealEntries(dayEntries: readonly DiaryEntry[], meal: Meal): DiaryEntry[] {
  return dayEntries
    .filter(entry => entry.meal === meal)
    .sort((left, right) => compareStrings(left.loggedAt, right.loggedAt) || compareStrings(left.id, right.id));
}

export function listMealEntries(store: RecordStore, { date, meal }: MealSlot): DiaryEntry[] {
  return selectMealEntries(store.listPartition("diaryEntry", date), meal);
}

function getDefaultLoggedAtMs(clock: Clock, { date, meal }: MealSlot): number {
  const isToday = date === getCurrentDateTime(clock).date;
  return isToday ? clock.now() : getTimestampMs({ date, time: USUAL_MEAL_TIMES[meal] }, clock.getTimeZone());
}

/** Adds one entry per content to `slot` and returns their ids. An existing entry is a valid content, and is copied. */
export function logEntries(
  { store, clock, createId }: ActionContext,
  contents: readonly EntryContent[],
  slot: MealSlot,
): string[] {
  // Consecutive milliseconds keep entries that share a time in the order they were added.
  const firstLoggedAtMs = getDefaultLoggedAtMs(clock, slot) + listMealEntries(store, slot).length;
  const entries = contents.map(
    ({ itemType, itemId, nameSnapshot, grams, portion, kcal, protein, fat, carbs }, index): Draft<DiaryEntry> => ({
      id: createId(),
      deleted: false,
      date: slot.date,
      meal: slot.meal,
      itemType,
      itemId,
      nameSnapshot,
      grams,
      portion,
      kcal,
      protein,
      fat,
      carbs,
      loggedAt: formatTimestamp(firstLoggedAtMs + index),
    }),
  );
  store.saveChanges(entries.map(record => ({ type: "diaryEntry", record })));
  return entries.map(entry => entry.id);
}

/** Applies `changedValues` to the current version of each entry. */
export function updateEntries(
  { store }: ActionContext,
  entryIds: readonly string[],
  changedValues: Partial<Omit<DiaryEntry, "id" | "updatedAt">>,
): void {
  const entries = entryIds.flatMap(id => store.getRecord("diaryEntry", id) ?? []);
  store.saveChanges(entries.map(entry => ({ type: "diaryEntry", record: { ...entry, ...changedValues } })));
}

export function deleteEntries(context: ActionContext, entryIds: readonly string[]): void {
  updateEntries(context, entryIds, { deleted: true });
}

export function restoreEntries(context: ActionContext, entryIds: readonly string[]): void {
  updateEntries(context, entryIds, { deleted: false });
}
