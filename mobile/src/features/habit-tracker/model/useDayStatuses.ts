import { useShallow } from "zustand/react/shallow";
import { getDayStatus, type DayStatus } from "@/entities/habit";
import type { Habit } from "@/shared/api";
import { useRecords } from "@/shared/context";
import type { CalendarDate } from "@/shared/lib/calendarDate";

/** Returns the status of each of `habits` on `date`, in the same order, and how many are done. */
export function useDayStatuses(
  habits: readonly Habit[],
  date: CalendarDate,
): { statuses: DayStatus[]; doneCount: number } {
  const statuses = useRecords(useShallow(store => habits.map(habit => getDayStatus(store, habit, date))));
  return { statuses, doneCount: statuses.filter(status => status === "done").length };
}
