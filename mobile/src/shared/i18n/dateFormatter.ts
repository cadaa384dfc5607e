import { countDaysBetween, type CalendarDate } from "@/shared/lib/calendarDate";
import type { TimeOfDay } from "@/shared/lib/localTime";
import { i18n } from "./i18n";

const DATE_STYLES = {
  full: { weekday: "long", month: "long", day: "numeric", year: "numeric" },
  day: { weekday: "short", month: "short", day: "numeric" },
  dayWithYear: { weekday: "short", month: "short", day: "numeric", year: "numeric" },
  date: { month: "short", day: "numeric", year: "numeric" },
  month: { month: "long", year: "numeric" },
  weekday: { weekday: "short" },
  weekdayInitial: { weekday: "narrow" },
  weekdayName: { weekday: "long" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const RELATIVE_DAY_KEYS = new Map([
  [-1, "common.yesterday"],
  [0, "common.today"],
  [1, "common.tomorrow"],
] as [number, "common.yesterday" | "common.today" | "common.tomorrow"][]);

export interface DateFormatOptions {
  /** A BCP 47 language tag. */
  locale: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  /** Undefined leaves the choice to the locale. */
  uses24HourClock: boolean | undefined;
}

export interface DateFormatter extends Pick<DateFormatOptions, "firstWeekday" | "uses24HourClock"> {
  formatDate(date: CalendarDate, style: DateStyle): string;
  /** Returns "Today", "Yesterday" or "Tomorrow", else the date, with its year if that is not the year of `today`. */
  formatRelativeDate(date: CalendarDate, today: CalendarDate): string;
  formatTime(time: TimeOfDay): string;
}

/** Calendar dates and times of day have no zone, so both are parsed and formatted as UTC. */
export function createDateFormatter({ locale, firstWeekday, uses24HourClock }: DateFormatOptions): DateFormatter {
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  let timeFormat: Intl.DateTimeFormat | undefined;

  function formatDate(date: CalendarDate, style: DateStyle): string {
    const dateFormat = (dateFormats[style] ??= new Intl.DateTimeFormat(locale, {
      ...DATE_STYLES[style],
      calendar: "gregory",
      timeZone: "UTC",
    }));
    return dateFormat.format(Date.parse(date));
  }

  function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
    const relativeDayKey = RELATIVE_DAY_KEYS.get(countDaysBetween(today, date));
    if (relativeDayKey) {
      return i18n.t(relativeDayKey);
    }
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? "day" : "dayWithYear");
  }

  function formatTime(time: TimeOfDay): string {
    timeFormat ??= new Intl.DateTimeFormat(locale, {
      hour: "numeric",
      minute: "2-digit",
      timeZone: "UTC",
      ...(uses24HourClock !== undefined && { hourCycle: uses24HourClock ? "h23" : "h12" }),
    });
    return timeFormat.format(Date.parse(`2000-01-01T${time}:00Z`)).replace(/\s/g, "\u00a0");
  }

  return { firstWeekday, uses24HourClock, formatDate, formatRelativeDate, formatTime };
}
