import { USUAL_MEAL_TIMES, type MealSlot } from "@/entities/diary";
import type { DiaryEntry } from "@/shared/api";
import { formatTimestamp, getLocalDateTime, getTimestampMs, type TimeOfDay } from "@/shared/lib/localTime";

/** When an entry was eaten, as the editor shows it. */
export interface EntrySchedule extends MealSlot {
  time: TimeOfDay;
}

export function getEntrySchedule(entry: DiaryEntry, timeZone: string): EntrySchedule {
  return { date: entry.date, meal: entry.meal, time: getLocalDateTime(Date.parse(entry.loggedAt), timeZone).time };
}

/** Moves to `slot`. A time that was only the old meal's usual hour follows the meal. */
export function changeScheduleSlot(schedule: EntrySchedule, slot: MealSlot): EntrySchedule {
  const hasUsualTime = schedule.time === USUAL_MEAL_TIMES[schedule.meal];
  return { ...slot, time: hasUsualTime ? USUAL_MEAL_TIMES[slot.meal] : schedule.time };
}

/** Returns the entry's fields for `schedule`. `loggedAt` is kept exactly unless the day or the time changed. */
export function getScheduleFields(
  entry: DiaryEntry,
  schedule: EntrySchedule,
  timeZone: string,
): Pick<DiaryEntry, "date" | "meal" | "loggedAt"> {
  const isSameMoment = schedule.date === entry.date && schedule.time === getEntrySchedule(entry, timeZone).time;
  const loggedAt = isSameMoment ? entry.loggedAt : formatTimestamp(getTimestampMs(schedule, timeZone));
  return { date: schedule.date, meal: schedule.meal, loggedAt };
}
