import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import type { CalendarDate } from "./calendarDate";

/** A wall-clock time as `hh:mm` on a 24-hour clock. */
export type TimeOfDay = string;

export interface LocalDateTime {
  date: CalendarDate;
  time: TimeOfDay;
}

/** The only source of time. Hermes's `Date` keeps its time zone until restart, so its local getters are never used. */
export interface Clock {
  /** Returns the current time in milliseconds since the Unix epoch. */
  now(): number;
  /** Returns the device's current IANA time zone. */
  getTimeZone(): string;
}

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getZoneFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/** Returns the date and wall-clock time of `timestampMs` in `timeZone`. */
export function getLocalDateTime(timestampMs: number, timeZone: string): LocalDateTime {
  const [month, day, year, hour, minute] = getZoneFormatter(timeZone).format(timestampMs).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function getCurrentDateTime(clock: Clock): LocalDateTime {
  return getLocalDateTime(clock.now(), clock.getTimeZone());
}

function parseAsUtc({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00.000Z`);
}

function getUtcOffsetMs(timestampMs: number, timeZone: string): number {
  const minuteStartMs = Math.floor(timestampMs / millisecondsInMinute) * millisecondsInMinute;
  return parseAsUtc(getLocalDateTime(timestampMs, timeZone)) - minuteStartMs;
}

/**
 * Returns the timestamp in milliseconds at which the clocks of `timeZone` show `dateTime`. A time that a clock change
 * repeats resolves to its first occurrence, and a skipped time moves forward by the length of the gap.
 */
export function getTimestampMs(dateTime: LocalDateTime, timeZone: string): number {
  const wallClockMs = parseAsUtc(dateTime);
  const offsetBeforeMs = getUtcOffsetMs(wallClockMs - millisecondsInDay, timeZone);
  const offsetAfterMs = getUtcOffsetMs(wallClockMs + millisecondsInDay, timeZone);
  if (offsetBeforeMs === offsetAfterMs) {
    return wallClockMs - offsetBeforeMs;
  }
  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    offsetMs => getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? offsetBeforeMs);
}

/** Formats `timestampMs` as the API's timestamp: RFC 3339 in UTC with milliseconds. */
export function formatTimestamp(timestampMs: number): string {
  return new Date(timestampMs).toISOString();
}
