import type { Habit } from "@/shared/api";
import { countDaysBetween, getWeekday, listDates, shiftDate, type CalendarDate } from "@/shared/lib/calendarDate";
import { formatTimestamp, getTimestampMs } from "@/shared/lib/localTime";
import type { Change } from "@/shared/sync";
import { buildDemoId, buildRecordFields } from "./recordFields";

const HISTORY_DAY_COUNT = 21;
const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

interface HabitPlan extends Pick<Habit, "name" | "weekdays" | "reminderTime"> {
  archived?: boolean;
  /** The days on which the habit was not done, counted back from today, which is 0. */
  missedDayOffsets: number[];
}

const HABIT_PLANS: HabitPlan[] = [
  { name: "Morning walk", weekdays: EVERY_WEEKDAY, reminderTime: "07:30", missedDayOffsets: [12, 17] },
  { name: "Vitamin D", weekdays: EVERY_WEEKDAY, missedDayOffsets: [4, 10, 11] },
  { name: "No screens after 10", weekdays: EVERY_WEEKDAY, reminderTime: "21:45", missedDayOffsets: [0, 3, 6, 7, 13] },
  { name: "Strength training", weekdays: [1, 3, 5], missedDayOffsets: [0] },
  { name: "Evening stretch", weekdays: EVERY_WEEKDAY, archived: true, missedDayOffsets: [0, 1, 2, 3, 4, 5, 6, 7] },
];

export function buildHabitChanges(today: CalendarDate, timeZone: string): Change[] {
  const startDate = shiftDate(today, 1 - HISTORY_DAY_COUNT);
  const startMs = getTimestampMs({ date: startDate, time: "07:00" }, timeZone);

  return HABIT_PLANS.flatMap(({ missedDayOffsets, ...fields }, index): Change[] => {
    const habitId = buildDemoId("habit", fields.name);
    const habit = {
      ...buildRecordFields(habitId),
      archived: false,
      ...fields,
      createdAt: formatTimestamp(startMs + index),
    };
    const checkChanges = listDates(startDate, HISTORY_DAY_COUNT)
      .filter(date => habit.weekdays.includes(getWeekday(date)))
      .map((date): Change => {
        const done = !missedDayOffsets.includes(countDaysBetween(date, today));
        return { type: "habitCheck", record: { ...buildRecordFields(`${habitId}:${date}`), habitId, date, done } };
      });
    return [{ type: "habit", record: habit }, ...checkChanges];
  });
}
