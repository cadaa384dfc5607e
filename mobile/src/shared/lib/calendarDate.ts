import { addMonths } from "date-fns/addMonths";
import { millisecondsInDay } from "date-fns/constants";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

/**
 * A day of the user's calendar as `yyyy-mm-dd`. String order is chronological order. It has no time zone: `Date` parses
 * it as midnight UTC, where every day has the same length.
 */
export type CalendarDate = string;

export const DAYS_PER_WEEK = 7;

function formatCalendarDate(timestampMs: number): CalendarDate {
  return new Date(timestampMs).toISOString().slice(0, 10);
}

/** Returns the date `dayCount` days after `date`. `dayCount` may be negative. */
export function shiftDate(date: CalendarDate, dayCount: number): CalendarDate {
  return formatCalendarDate(Date.parse(date) + dayCount * millisecondsInDay);
}

/** Returns the same day `monthCount` months after `date`, or the last day of a shorter month. */
export function shiftMonth(date: CalendarDate, monthCount: number): CalendarDate {
  return formatISO(addMonths(parseISO(date), monthCount), { representation: "date" });
}

/** Returns the number of days from `startDate` to `endDate`, negative if `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Returns the weekday of `date`, where 0 is Sunday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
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
