import type { Goals } from "@/shared/api";
import { listDates, shiftDate } from "@/shared/lib/calendarDate";
import { formatTimestamp, getLocalDateTime, getTimestampMs } from "@/shared/lib/localTime";
import type { Change } from "@/shared/sync";
import { buildDiaryEntries, buildWaterEntries, type DemoDay } from "./diary";
import { buildHabitChanges } from "./habits";
import { RECIPES, TEMPLATES } from "./library";
import { PRODUCTS } from "./products";
import { buildRecordFields, EPOCH_DATE } from "./recordFields";

const DIARY_DAY_COUNT = 14;
const GOALS: Goals = {
  ...buildRecordFields(EPOCH_DATE),
  kcal: 2000,
  proteinG: 120,
  fatG: 65,
  carbsG: 230,
  waterMl: 2000,
};

/**
 * Builds the demo account's records: a library, habits, and two weeks of meals and water that end after lunch on the
 * day of `nowMs`. An entry depends only on its date, so the result for a later day extends an earlier one.
 */
export function buildDemoChanges(nowMs: number, timeZone: string): Change[] {
  const today = getLocalDateTime(nowMs, timeZone).date;
  const days = listDates(shiftDate(today, 1 - DIARY_DAY_COUNT), DIARY_DAY_COUNT).map((date): DemoDay => ({
    date,
    endTime: date === today ? "13:00" : "23:59",
    getLoggedAt: time => formatTimestamp(Math.min(nowMs, getTimestampMs({ date, time }, timeZone))),
  }));

  return [
    { type: "goals", record: GOALS },
    ...Object.values(PRODUCTS).map((record): Change => ({ type: "product", record })),
    ...Object.values(RECIPES).map((record): Change => ({ type: "recipe", record })),
    ...TEMPLATES.map((record): Change => ({ type: "template", record })),
    ...days.flatMap(buildDiaryEntries).map((record): Change => ({ type: "diaryEntry", record })),
    ...days.flatMap(buildWaterEntries).map((record): Change => ({ type: "waterEntry", record })),
    ...buildHabitChanges(today, timeZone),
  ];
}
