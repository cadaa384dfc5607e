import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { getMealForTime } from "@/entities/diary";
import { listUsualEntries } from "@/features/meal-suggestions";
import type { DiaryEntry } from "@/shared/api";
import { useRecords, useTimeOfDay, useToday } from "@/shared/context";
import { shiftDate, type CalendarDate } from "@/shared/lib/calendarDate";
import { listDayRows, type DayRow } from "./dayRows";

/** Returns the rows of `date`. Only today has a current meal, so only today offers usual foods. */
export function useDayRows(date: CalendarDate, dayEntries: readonly DiaryEntry[]): DayRow[] {
  const isToday = date === useToday();
  const meal = getMealForTime(useTimeOfDay());
  const previousDayEntries = useRecords(store => store.listPartition("diaryEntry", shiftDate(date, -1)));
  const usualEntries = useRecords(useShallow(store => (isToday ? listUsualEntries(store, { date, meal }) : [])));
  return useMemo(
    () => listDayRows({ date, dayEntries, previousDayEntries, usualEntries }),
    [date, dayEntries, previousDayEntries, usualEntries],
  );
}
