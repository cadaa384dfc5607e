import { LIMITS, type Habit } from "@/shared/api";
import { getWeekday, type CalendarDate } from "@/shared/lib/calendarDate";

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

export function haveSameWeekdays(left: readonly number[], right: readonly number[]): boolean {
  return left.length === right.length && left.every(weekday => right.includes(weekday));
}

/** `previousSchedules` is in ascending order of `endDate`. */
function getWeekdaysOn(habit: Habit, date: CalendarDate): number[] {
  return habit.previousSchedules?.find(schedule => date <= schedule.endDate)?.weekdays ?? habit.weekdays;
}

export function isScheduledOn(habit: Habit, date: CalendarDate): boolean {
  return getWeekdaysOn(habit, date).includes(getWeekday(date));
}

/** Returns the `previousSchedules` that keep each day through `endDate` as it is, with `nextWeekdays` after it. */
export function closeSchedule(
  habit: Habit,
  endDate: CalendarDate,
  nextWeekdays: readonly number[],
): Habit["previousSchedules"] {
  const schedules = (habit.previousSchedules ?? []).filter(schedule => schedule.endDate < endDate);
  const weekdays = getWeekdaysOn(habit, endDate);
  if (!haveSameWeekdays(weekdays, nextWeekdays)) {
    schedules.push({ endDate, weekdays });
  }
  return schedules.length > 0 ? schedules.slice(-LIMITS.maxPreviousScheduleCount) : undefined;
}
