import type { Habit } from "@/shared/api";
import { listDates, shiftDate, type CalendarDate } from "@/shared/lib/calendarDate";
import { getCurrentDateTime } from "@/shared/lib/localTime";
import type { ActionContext } from "@/shared/session";
import type { RecordStore } from "@/shared/sync";
import { isScheduledOn } from "./schedule";

/** Today and the six days before. */
export const CHECKABLE_DAY_COUNT = 7;

export type DayStatus = "done" | "notDone" | "unscheduled";

function getCheckId(habit: Habit, date: CalendarDate): string {
  return `${habit.id}:${date}`;
}

function getFirstCheckableDate(today: CalendarDate): CalendarDate {
  return shiftDate(today, 1 - CHECKABLE_DAY_COUNT);
}

/** Returns the dates that can be checked, ending with `today`. */
export function listCheckableDates(today: CalendarDate): CalendarDate[] {
  return listDates(getFirstCheckableDate(today), CHECKABLE_DAY_COUNT);
}

export function isCheckableDate(date: CalendarDate, today: CalendarDate): boolean {
  return date <= today && date >= getFirstCheckableDate(today);
}

export function getDayStatus(store: RecordStore, habit: Habit, date: CalendarDate): DayStatus {
  if (!isScheduledOn(habit, date)) {
    return "unscheduled";
  }
  const check = store.getRecord("habitCheck", getCheckId(habit, date));
  return check?.done && !check.deleted ? "done" : "notDone";
}

/** Checks or unchecks `habit`. Writes nothing if `date` is unscheduled, not checkable or already in that state. */
export function setHabitDone({ store, clock }: ActionContext, habit: Habit, date: CalendarDate, done: boolean): void {
  const isChange = getDayStatus(store, habit, date) === (done ? "notDone" : "done");
  if (isChange && isCheckableDate(date, getCurrentDateTime(clock).date)) {
    store.saveChanges([
      { type: "habitCheck", record: { id: getCheckId(habit, date), deleted: false, habitId: habit.id, date, done } },
    ]);
  }
}
