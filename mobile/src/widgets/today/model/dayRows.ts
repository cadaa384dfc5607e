import { MEALS, selectMealEntries, type MealSlot } from "@/entities/diary";
import type { DiaryEntry } from "@/shared/api";
import type { CalendarDate } from "@/shared/lib/calendarDate";

export type DayRow =
  | { kind: "mealHeader"; key: string; slot: MealSlot; entries: readonly DiaryEntry[] }
  | { kind: "entry"; key: string; entry: DiaryEntry; isFirstOfMeal: boolean };

/** Flattens a day into list rows: each meal's header, followed by its entries. */
export function listDayRows(date: CalendarDate, dayEntries: readonly DiaryEntry[]): DayRow[] {
  return MEALS.flatMap((meal): DayRow[] => {
    const slot = { date, meal };
    const entries = selectMealEntries(dayEntries, meal);
    return [
      { kind: "mealHeader", key: meal, slot, entries },
      ...entries.map((entry, index): DayRow => ({ kind: "entry", key: entry.id, entry, isFirstOfMeal: index === 0 })),
    ];
  });
}
