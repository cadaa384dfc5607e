import type { DiaryEntry, Meal } from "@/shared/api";
import { i18n } from "@/shared/i18n";
import { shiftDate, type CalendarDate } from "@/shared/lib/calendarDate";
import type { EntryContent } from "@/shared/lib/entryContent";
import { compareStrings } from "@/shared/lib/text";
import type { RecordStore } from "@/shared/sync";

const DEFAULT_MAX_ENTRY_COUNT = 120;
/** These days are read by date, because listing the stored dates costs more as the diary grows. */
const PROBED_DAY_COUNT = 21;
const MIN_USUAL_DAY_COUNT = 2;
const MAX_USUAL_FOOD_COUNT = 6;

/** The latest entries of the diary, newest first. */
export type EntryHistory = readonly DiaryEntry[];

/** Returns a key that is equal for entries of the same food: its library id, or else its name. */
export function getFoodKey({ itemId, nameSnapshot }: Pick<EntryContent, "itemId" | "nameSnapshot">): string {
  return itemId ?? `name:${nameSnapshot.toLowerCase()}`;
}

function* iterateDatesBackward(store: RecordStore, endDate: CalendarDate, maxCount: number): Generator<CalendarDate> {
  for (let dayOffset = 0; dayOffset < PROBED_DAY_COUNT; dayOffset++) {
    yield shiftDate(endDate, -dayOffset);
  }
  const lastUnprobedDate = shiftDate(endDate, -PROBED_DAY_COUNT);
  const olderDates = store.listPartitionKeys("diaryEntry").filter(date => date <= lastUnprobedDate);
  yield* olderDates.slice(-maxCount).reverse();
}

/** Reads the last `maxEntryCount` entries up to `endDate`, however old they are, except quick adds without a name. */
export function readHistory(
  store: RecordStore,
  endDate: CalendarDate,
  maxEntryCount = DEFAULT_MAX_ENTRY_COUNT,
): EntryHistory {
  const entries: DiaryEntry[] = [];
  for (const date of iterateDatesBackward(store, endDate, maxEntryCount)) {
    const dayEntries = [...store.listPartition("diaryEntry", date)];
    dayEntries.sort((left, right) => compareStrings(right.loggedAt, left.loggedAt));
    entries.push(...dayEntries.slice(0, maxEntryCount - entries.length));
    if (entries.length === maxEntryCount) {
      break;
    }
  }
  const defaultName = i18n.t("diary.quickAdd");
  return entries.filter(entry => entry.nameSnapshot !== defaultName);
}

/** Groups `history` by food key. The groups, and the entries of each, are newest first. */
export function groupHistoryByFood(history: EntryHistory): Map<string, [DiaryEntry, ...DiaryEntry[]]> {
  const entriesByKey = new Map<string, [DiaryEntry, ...DiaryEntry[]]>();
  for (const entry of history) {
    const key = getFoodKey(entry);
    const entries = entriesByKey.get(key);
    if (entries) {
      entries.push(entry);
    } else {
      entriesByKey.set(key, [entry]);
    }
  }
  return entriesByKey;
}

/** Returns the last entry of each food, newest first. */
export function listRecentEntries(history: EntryHistory): DiaryEntry[] {
  return Array.from(groupHistoryByFood(history).values(), ([lastEntry]) => lastEntry);
}

interface UsualFoods {
  /** For each food that the meal had on several days, its last entry at that meal. The most frequent is first. */
  entries: DiaryEntry[];
  /** Reports whether the meal had all of `foodKeys` together on several days. */
  isUsualCombination(foodKeys: readonly string[]): boolean;
}

export function findUsualFoods(history: EntryHistory, meal: Meal): UsualFoods {
  const foodsByKey = new Map<string, { lastEntry: DiaryEntry; dates: Set<CalendarDate> }>();
  groupHistoryByFood(history.filter(entry => entry.meal === meal)).forEach((entries, key) => {
    foodsByKey.set(key, { lastEntry: entries[0], dates: new Set(entries.map(entry => entry.date)) });
  });
  return {
    entries: Array.from(foodsByKey.values())
      .filter(food => food.dates.size >= MIN_USUAL_DAY_COUNT)
      .sort(
        (left, right) =>
          right.dates.size - left.dates.size ||
          compareStrings(right.lastEntry.date, left.lastEntry.date) ||
          compareStrings(left.lastEntry.loggedAt, right.lastEntry.loggedAt),
      )
      .slice(0, MAX_USUAL_FOOD_COUNT)
      .map(food => food.lastEntry),
    isUsualCombination(foodKeys) {
      const [firstDates = [], ...otherDates] = foodKeys.map(key => foodsByKey.get(key)?.dates);
      const commonDates = Array.from(firstDates).filter(date => otherDates.every(dates => dates?.has(date)));
      return commonDates.length >= MIN_USUAL_DAY_COUNT;
    },
  };
}
