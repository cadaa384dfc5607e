import { MEALS, selectMealEntries, type MealSlot } from "@/entities/diary";
import type { DiaryEntry } from "@/shared/api";
import type { CalendarDate } from "@/shared/lib/calendarDate";

type Entries = readonly DiaryEntry[];

export type DayRow =
  | { kind: "mealHeader"; key: string; slot: MealSlot; entries: Entries }
  | { kind: "usualFoods"; key: string; slot: MealSlot; entries: Entries; usualEntries: Entries }
  | { kind: "previousMeal"; key: string; slot: MealSlot; previousEntries: Entries }
  | { kind: "entry"; key: string; entry: DiaryEntry; isFirstOfMeal: boolean };

interface DayContent {
  date: CalendarDate;
  dayEntries: Entries;
  previousDayEntries: Entries;
  /** Past entries of one meal, which that meal offers as chips. */
  usualEntries: Entries;
}

/**
 * Flattens a day into list rows: each meal's header, its suggestions and its entries. Usual foods come directly after
 * the header, so that nothing that a tap adds or removes is above them.
 */
export function listDayRows({ date, dayEntries, previousDayEntries, usualEntries }: DayContent): DayRow[] {
  return MEALS.flatMap(meal => {
    const slot = { date, meal };
    const entries = selectMealEntries(dayEntries, meal);
    const previousEntries = entries.length === 0 ? selectMealEntries(previousDayEntries, meal) : [];
    const rows: DayRow[] = [{ kind: "mealHeader", key: meal, slot, entries }];
    if (usualEntries[0]?.meal === meal) {
      rows.push({ kind: "usualFoods", key: `usual:${date}:${meal}`, slot, entries, usualEntries });
    }
    if (previousEntries.length > 0) {
      rows.push({ kind: "previousMeal", key: `previous:${meal}`, slot, previousEntries });
    }
    return rows.concat(
      entries.map((entry, index) => ({ kind: "entry", key: entry.id, entry, isFirstOfMeal: index === 0 })),
    );
  });
}
