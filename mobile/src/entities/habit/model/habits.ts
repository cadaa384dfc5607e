import type { Habit } from "@/shared/api";
import { shiftDate, type CalendarDate } from "@/shared/lib/calendarDate";
import { formatTimestamp, getCurrentDateTime, getTimestampMs, type Clock } from "@/shared/lib/localTime";
import { compareStrings } from "@/shared/lib/text";
import type { ActionContext } from "@/shared/session";
import type { RecordStore } from "@/shared/sync";
import { getDayStatus, isCheckableDate, listCheckableDates } from "./checks";
import { closeSchedule } from "./schedule";

export type HabitValues = Pick<Habit, "name" | "weekdays" | "reminderTime">;

/** Returns the habits oldest first, in the same order on every device. */
function listHabits(store: RecordStore): Habit[] {
  return [...store.listRecords("habit")].sort(
    (left, right) => compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id),
  );
}

function getStartOfDay(date: CalendarDate, clock: Clock): Habit["createdAt"] {
  return formatTimestamp(getTimestampMs({ date, time: "00:00" }, clock.getTimeZone()));
}

export function listActiveHabits(store: RecordStore): Habit[] {
  return listHabits(store).filter(habit => !habit.archived);
}

export function listArchivedHabits(store: RecordStore): Habit[] {
  return listHabits(store).filter(habit => habit.archived);
}

export function findActiveHabit(store: RecordStore, id: string): Habit | undefined {
  const habit = store.getRecord("habit", id);
  return habit && !habit.deleted && !habit.archived ? habit : undefined;
}

/**
 * Returns the habits that were done on `date`, archived ones included, and the active ones scheduled for it. A habit
 * created after `date` is listed only while that day can still be checked.
 */
export function listHabitsOfDay({ store, clock }: ActionContext, date: CalendarDate, today: CalendarDate): Habit[] {
  const createdBefore = isCheckableDate(date, today) ? undefined : getStartOfDay(shiftDate(date, 1), clock);
  return listHabits(store).filter(habit => {
    const status = getDayStatus(store, habit, date);
    const isInUse = !habit.archived && (createdBefore === undefined || habit.createdAt < createdBefore);
    return status === "done" || (status === "notDone" && isInUse);
  });
}

/** New weekdays apply from today, or from tomorrow if today is already done, so that no check stops counting. */
function getPreviousSchedules(
  { store, clock }: ActionContext,
  habit: Habit,
  nextWeekdays: readonly number[],
): Habit["previousSchedules"] {
  const today = getCurrentDateTime(clock).date;
  const isDone = (date: CalendarDate): boolean => getDayStatus(store, habit, date) === "done";
  const hasHistory = habit.createdAt < getStartOfDay(today, clock) || listCheckableDates(today).some(isDone);
  return hasHistory ? closeSchedule(habit, isDone(today) ? today : shiftDate(today, -1), nextWeekdays) : undefined;
}

/** Creates the habit with `id`, or updates it without changing which past days were scheduled. */
export function saveHabit(context: ActionContext, id: string, { name, weekdays, reminderTime }: HabitValues): void {
  const { store, clock } = context;
  const storedHabit = store.getRecord("habit", id);
  const record = {
    id,
    deleted: false,
    name,
    weekdays,
    previousSchedules: storedHabit && getPreviousSchedules(context, storedHabit, weekdays),
    reminderTime,
    archived: storedHabit?.archived ?? false,
    createdAt: storedHabit?.createdAt ?? formatTimestamp(clock.now()),
  };
  store.saveChanges([{ type: "habit", record }]);
}

function updateHabit(store: RecordStore, id: string, changedFields: Partial<Habit>): void {
  const habit = store.getRecord("habit", id);
  if (habit) {
    store.saveChanges([{ type: "habit", record: { ...habit, ...changedFields } }]);
  }
}

/** Archiving keeps the checks and the schedule, so a scheduled day that passes meanwhile ends the streak. */
export function setHabitArchived({ store }: ActionContext, id: string, archived: boolean): void {
  updateHabit(store, id, { archived });
}

/** The habit's checks stay in place. Nothing shows them, and a tombstone for each would hold the same fields. */
export function deleteHabit({ store }: ActionContext, id: string): void {
  updateHabit(store, id, { deleted: true });
}
