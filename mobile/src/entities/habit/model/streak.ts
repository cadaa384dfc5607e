import { millisecondsInDay } from "date-fns/constants";
import type { Habit } from "@/shared/api";
import { shiftDate, type CalendarDate } from "@/shared/lib/calendarDate";
import { formatTimestamp } from "@/shared/lib/localTime";
import type { RecordStore } from "@/shared/sync";
import { CHECKABLE_DAY_COUNT, getDayStatus } from "./checks";

/** The part of a streak that lies before the checkable days. No tap can change it, so it is cached in memory. */
interface OlderStreak {
  habit: Habit;
  endDate: CalendarDate;
  doneCount: number;
}

const olderStreakCaches = new WeakMap<RecordStore, Map<Habit["id"], OlderStreak>>();

/** Counts the done days from `endDate` back to the first missed one, over at most `maxDayCount` days. */
function countDoneDays(
  store: RecordStore,
  habit: Habit,
  endDate: CalendarDate,
  maxDayCount = Infinity,
): { doneCount: number; hasMissedDay: boolean } {
  const endMs = Date.parse(endDate);
  const limitMs = Math.max(0, endMs - maxDayCount * millisecondsInDay);
  let doneCount = 0;
  for (let dayMs = endMs; dayMs > limitMs; dayMs -= millisecondsInDay) {
    const status = getDayStatus(store, habit, formatTimestamp(dayMs).slice(0, 10));
    if (status === "notDone") {
      return { doneCount, hasMissedDay: true };
    }
    doneCount += status === "done" ? 1 : 0;
  }
  return { doneCount, hasMissedDay: false };
}

function createOlderStreakCache(store: RecordStore): Map<Habit["id"], OlderStreak> {
  const cache = new Map<Habit["id"], OlderStreak>();
  olderStreakCaches.set(store, cache);
  store.subscribeToChanges(changes => {
    for (const { type, record } of changes) {
      if (type === "habitCheck" && record.date <= (cache.get(record.habitId)?.endDate ?? "")) {
        cache.delete(record.habitId);
      }
    }
  });
  return cache;
}

function getOlderStreak(store: RecordStore, habit: Habit, endDate: CalendarDate): number {
  const cache = olderStreakCaches.get(store) ?? createOlderStreakCache(store);
  const cachedStreak = cache.get(habit.id);
  if (cachedStreak?.habit === habit && cachedStreak.endDate === endDate) {
    return cachedStreak.doneCount;
  }
  const { doneCount } = countDoneDays(store, habit, endDate);
  cache.set(habit.id, { habit, endDate, doneCount });
  return doneCount;
}

/**
 * Counts the consecutive scheduled days that are done. `today` adds to the streak once it is done, and never ends it.
 * To observe the result, use `store.subscribeToChanges`: `store.state` notifies before the cache is invalidated.
 */
export function getStreak(store: RecordStore, habit: Habit, today: CalendarDate): number {
  const todayCount = getDayStatus(store, habit, today) === "done" ? 1 : 0;
  const { doneCount, hasMissedDay } = countDoneDays(store, habit, shiftDate(today, -1), CHECKABLE_DAY_COUNT - 1);
  const olderCount = hasMissedDay ? 0 : getOlderStreak(store, habit, shiftDate(today, -CHECKABLE_DAY_COUNT));
  return todayCount + doneCount + olderCount;
}
