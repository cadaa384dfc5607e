import { getGoals, getPreferences } from "@/entities/account";
import { findActiveHabit, getDayStatus, isCheckableDate, listActiveHabits } from "@/entities/habit";
import { calculateWaterProgress, getWaterTotalMl, WATER_PRESETS_ML } from "@/entities/water";
import { i18n, joinWithUnit } from "@/shared/i18n";
import { listDates, shiftDate, type CalendarDate } from "@/shared/lib/calendarDate";
import { getCurrentDateTime, getTimestampMs } from "@/shared/lib/localTime";
import { VOLUME_UNITS } from "@/shared/lib/units";
import type { Reminder } from "@/shared/services";
import type { AccountSession } from "@/shared/session";
import type { RecordStore } from "@/shared/sync";
import { listWaterTimes } from "./waterSchedule";

export type PlannedReminder = Omit<Reminder, "idempotencyKey">;

/** Habits come before water within a period only, so that next week's habits do not displace today's water. */
const PLANNING_PERIODS = [
  { dayOffset: 0, dayCount: 1 },
  { dayOffset: 1, dayCount: 1 },
  { dayOffset: 2, dayCount: 5 },
  { dayOffset: 7, dayCount: 21 },
];

function isWaterGoalReached(store: RecordStore, date: CalendarDate): boolean {
  const { unitSystem } = getPreferences(store);
  return calculateWaterProgress(getWaterTotalMl(store, date), getGoals(store, date).waterMl, unitSystem).isGoalReached;
}

function* generateHabitReminders(
  { store, clock, user }: AccountSession,
  date: CalendarDate,
): Iterable<PlannedReminder> {
  for (const habit of listActiveHabits(store)) {
    if (habit.reminderTime && getDayStatus(store, habit, date) === "notDone") {
      yield {
        id: `habit:${habit.id}:${date}`,
        userId: user.id,
        date,
        timestampMs: getTimestampMs({ date, time: habit.reminderTime }, clock.getTimeZone()),
        title: habit.name,
        body: i18n.t("reminders.notification.habitBody"),
        action: { type: "checkHabit", habitId: habit.id },
        actionLabel: i18n.t("reminders.notification.habitAction"),
      };
    }
  }
}

function* generateWaterReminders(
  { store, clock, user }: AccountSession,
  date: CalendarDate,
): Iterable<PlannedReminder> {
  const { waterReminder, unitSystem } = getPreferences(store);
  if (!waterReminder || isWaterGoalReached(store, date)) {
    return;
  }
  const [ml] = WATER_PRESETS_ML[unitSystem];
  const { size, symbol } = VOLUME_UNITS[unitSystem];
  const volume = joinWithUnit(String(Math.round(ml / size)), symbol);
  for (const time of listWaterTimes(waterReminder)) {
    const timestampMs = getTimestampMs({ date, time }, clock.getTimeZone());
    yield {
      // A time that a clock change skips can resolve to the timestamp of a later one. They then share this id.
      id: `water:${timestampMs}`,
      userId: user.id,
      date,
      timestampMs,
      title: i18n.t("reminders.notification.waterTitle"),
      body: i18n.t("reminders.notification.waterBody"),
      action: { type: "logWater", ml },
      actionLabel: i18n.t("reminders.notification.waterAction", { volume }),
    };
  }
}

function* generateRemindersByPriority(session: AccountSession): Iterable<PlannedReminder> {
  const today = getCurrentDateTime(session.clock).date;
  for (const { dayOffset, dayCount } of PLANNING_PERIODS) {
    const dates = listDates(shiftDate(today, dayOffset), dayCount);
    for (const date of dates) {
      yield* generateHabitReminders(session, date);
    }
    for (const date of dates) {
      yield* generateWaterReminders(session, date);
    }
  }
}

/** Returns up to `maxCount` reminders that are due later than `afterMs`, highest priority first. */
export function planReminders(session: AccountSession, afterMs: number, maxCount: number): PlannedReminder[] {
  const remindersById = new Map<string, PlannedReminder>();
  for (const reminder of generateRemindersByPriority(session)) {
    if (remindersById.size >= maxCount) {
      break;
    }
    if (reminder.timestampMs > afterMs) {
      remindersById.set(reminder.id, reminder);
    }
  }
  return Array.from(remindersById.values());
}

/** Reports whether a `reminder` whose time has come still asks for something that the user has not done. */
export function isReminderOpen({ store, clock, user }: AccountSession, { userId, date, action }: Reminder): boolean {
  if (userId !== user.id) {
    return false;
  }
  const today = getCurrentDateTime(clock).date;
  if (action.type === "logWater") {
    return date >= today && getPreferences(store).waterReminder !== undefined && !isWaterGoalReached(store, date);
  }
  const habit = findActiveHabit(store, action.habitId);
  const isExpired = date < today && !isCheckableDate(date, today);
  return !isExpired && habit?.reminderTime !== undefined && getDayStatus(store, habit, date) === "notDone";
}
