import { createNameMatcher, MEALS, selectMealEntries } from "@/entities/diary";
import type { DiaryEntry, Meal } from "@/shared/api";
import type { RecordStore } from "@/shared/sync";
import type { DateRange } from "./dateRange";

export interface DiaryFilter {
  query: string;
  /** An empty list selects every meal. */
  meals: readonly Meal[];
  dateRange: DateRange | undefined;
}

/**
 * Yields the matching entries of each stored day in the filter's range, newest day first. A day without a match yields
 * an empty array, so every step is short and the caller can pause after any of them.
 */
export function* scanDiary(
  store: RecordStore,
  { query, meals, dateRange }: DiaryFilter,
): Generator<DiaryEntry[], void> {
  const { matchesName, mayContainMatch } = createNameMatcher(query);
  const searchedMeals = MEALS.filter(meal => meals.length === 0 || meals.includes(meal));
  const dates = store
    .listPartitionKeys("diaryEntry")
    .filter(date => !dateRange || (dateRange.startDate <= date && date <= dateRange.endDate));

  for (const date of dates.reverse()) {
    const entries = mayContainMatch(store.readPartitionText("diaryEntry", date))
      ? store.listPartition("diaryEntry", date).filter(entry => matchesName(entry.nameSnapshot))
      : [];
    yield entries.length > 0 ? searchedMeals.flatMap(meal => selectMealEntries(entries, meal)) : entries;
  }
}
