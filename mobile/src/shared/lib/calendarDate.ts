import { UTCDateMini } from "@date-fns/utc";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

/** A day of the user's calendar as `yyyy-mm-dd`. It has no time zone, and string order is chronological order. */
export type CalendarDate = string;

export const DAYS_PER_WEEK = 7;

/** Returns the date `dayCount` days after `date`. `dayCount` may be negative. */
export function shiftDate(date: CalendarDate, dayCount: number): CalendarDate {
  return addDays(new UTCDateMini(date), dayCount).toISOString().slice(0, 10);
}

/** Returns the same day `monthCount` months after `date`, or the last day of a shorter month. */
export function shiftMonth(date: CalendarDate, monthCount: number): CalendarDate {
  return addMonths(new UTCDateMini(date), monthCount).toISOString().slice(0, 10);
}

/** Returns the number of days from `startDate` to `endDate`, negative if `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(new UTCDateMini(endDate), new UTCDateMini(startDate));
}

/** Returns the weekday of `date`, where 0 is Sunday. */
export function getWeekday(date: CalendarDate): number {
  return new UTCDateMini(date).getDay();
}

/** Returns the first date of the week that contains `date`. `firstWeekday` 0 is Sunday. */
export function getWeekStart(date: CalendarDate, firstWeekday: number): CalendarDate {
  const daysSinceWeekStart = (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return shiftDate(date, -daysSinceWeekStart);
}

/** Returns `dayCount` consecutive dates, beginning with `startDate`. */
export function listDates(startDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(startDate, index));
}
