import { DAYS_PER_WEEK, getWeekStart, shiftDate, shiftMonth, type CalendarDate } from "@/shared/lib/calendarDate";

const CUSTOM_DAY_COUNT = 30;

export const PERIODS = ["anyTime", "thisWeek", "thisMonth", "custom"] as const;
export type Period = (typeof PERIODS)[number];

/** Both dates are included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Returns the dates of `period`, or undefined for no limit. A custom period starts as the last 30 days. */
export function getPeriodRange(period: Period, today: CalendarDate, firstWeekday: number): DateRange | undefined {
  switch (period) {
    case "anyTime":
      return undefined;
    case "thisWeek": {
      const startDate = getWeekStart(today, firstWeekday);
      return { startDate, endDate: shiftDate(startDate, DAYS_PER_WEEK - 1) };
    }
    case "thisMonth": {
      const startDate = `${today.slice(0, -2)}01`;
      return { startDate, endDate: shiftDate(shiftMonth(startDate, 1), -1) };
    }
    case "custom":
      return { startDate: shiftDate(today, 1 - CUSTOM_DAY_COUNT), endDate: today };
  }
}

/** Sets one bound of `range` to `date`. If that passes the other bound, the other bound moves with it. */
export function changeRangeBound(range: DateRange, bound: keyof DateRange, date: CalendarDate): DateRange {
  const changedRange = { ...range, [bound]: date };
  return changedRange.startDate <= changedRange.endDate ? changedRange : { startDate: date, endDate: date };
}
