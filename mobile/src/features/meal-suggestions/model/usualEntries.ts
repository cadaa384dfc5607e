import { findUsualFoods, readHistory, type MealSlot } from "@/entities/diary";
import { hasDeletedItem } from "@/entities/food";
import type { DiaryEntry } from "@/shared/api";
import { shiftDate } from "@/shared/lib/calendarDate";
import type { RecordStore } from "@/shared/sync";

/** Returns the last entry of each usual food of a meal. Only earlier days count, so logging never reorders them. */
export function listUsualEntries(store: RecordStore, { date, meal }: MealSlot): DiaryEntry[] {
  const history = readHistory(store, shiftDate(date, -1));
  return findUsualFoods(history, meal).entries.filter(entry => !hasDeletedItem(entry, store));
}
