import type { CalendarDate } from "@/shared/lib/calendarDate";
import { formatTimestamp, getTimestampMs, type TimeOfDay } from "@/shared/lib/localTime";

export const TIME_ZONE = "America/New_York";

/** A Saturday, so the week strip also shows the days before it. */
export const TODAY: CalendarDate = "2026-05-16";

/** The device clock at the start of each test. No result then depends on the hour or weekday of the run. */
export const START_TIME_MS = getTimestampMs({ date: TODAY, time: "13:30" }, TIME_ZONE);

/** Returns the API timestamp of a wall-clock `time` in `TIME_ZONE`. */
export function buildTimestamp(date: CalendarDate, time: TimeOfDay): string {
  return formatTimestamp(getTimestampMs({ date, time }, TIME_ZONE));
}
