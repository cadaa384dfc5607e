import { shiftDate, type CalendarDate } from "@/shared/lib/calendarDate";
import type { TimeOfDay } from "@/shared/lib/localTime";
import type { DateOrder } from "../importFile";

const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
/** The date of serial number 0 in Excel, Google Sheets and LibreOffice. */
const SERIAL_EPOCH = "1899-12-30";
const MONTH_NAMES = "january february march april may june july august september october november december".split(" ");

const WEEKDAY_PREFIX_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/;
const TIME_SUFFIX_PATTERN = /(?:t|,?\s+)\d\d?:\d\d(?::\d\d(?:\.\d+)?)?(?:\s*[ap]m)?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
/** Hyphens need a four-digit year, since `26-03-02` can also begin with its year. */
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.] ?(\d\d?)(?:[/.] ?|-(?=\d{4}))(\d{4}|\d\d)\.?$/;
const DAY_BEFORE_NAME_PATTERN = /^(\d\d?)[-/.\s]+([a-z]{3,})[-/.,\s]+(\d{4}|\d\d)$/;
const NAME_BEFORE_DAY_PATTERN = /^([a-z]{3,})[-/.\s]+(\d\d?)[-/,\s]+(\d{4}|\d\d)$/;
const SERIAL_PATTERN = /^(\d{5})(?:[.,]0+)?$/;
const TIME_PATTERN = /^(\d\d?):([0-5]\d)(?::[0-5]\d(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?$/i;

/** The date that a text means under each order. An order is absent when the text is no valid date under it. */
export type DateReadings = Partial<Record<DateOrder, CalendarDate>>;

function buildDate(yearText = "", monthText = "", dayText = ""): CalendarDate | undefined {
  const year = Number(yearText.padStart(4, "20"));
  const month = Number(monthText) || MONTH_NAMES.findIndex(name => name.startsWith(monthText)) + 1;
  const date = new Date(Date.UTC(year, month - 1, Number(dayText)));
  const isValid = year >= MIN_YEAR && year <= MAX_YEAR && date.getUTCMonth() === month - 1;
  return isValid ? date.toISOString().slice(0, 10) : undefined;
}

function parseUnambiguousDate(text: string): CalendarDate | undefined {
  const serialText = SERIAL_PATTERN.exec(text)?.[1];
  if (serialText) {
    return parseUnambiguousDate(shiftDate(SERIAL_EPOCH, Number(serialText)));
  }
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirstMatch) {
    const [, year, month, day] = yearFirstMatch;
    return buildDate(year, month, day);
  }
  const namedMatch = DAY_BEFORE_NAME_PATTERN.exec(text.replace(NAME_BEFORE_DAY_PATTERN, "$2 $1 $3"));
  if (namedMatch) {
    const [, day, monthName, year] = namedMatch;
    return buildDate(year, monthName, day);
  }
  return undefined;
}

/** Parses a date as apps and spreadsheets spell it. */
export function parseDate(cellText: string): DateReadings {
  const text = cellText.toLowerCase().replace(WEEKDAY_PREFIX_PATTERN, "").replace(TIME_SUFFIX_PATTERN, "");
  const yearLastMatch = YEAR_LAST_PATTERN.exec(text);
  if (yearLastMatch) {
    const [, first, second, year] = yearLastMatch;
    return { dayFirst: buildDate(year, second, first), monthFirst: buildDate(year, first, second) };
  }
  const date = parseUnambiguousDate(text);
  return { dayFirst: date, monthFirst: date };
}

/** Parses a time on a 12-hour or 24-hour clock and drops its seconds. Returns undefined for any other text. */
export function parseTime(text: string): TimeOfDay | undefined {
  const [, hourText, minuteText, period] = TIME_PATTERN.exec(text) ?? [];
  let hour = Number(hourText);
  if (hourText === undefined || hour > (period ? 12 : 23)) {
    return undefined;
  }
  if (period) {
    hour = (hour % 12) + (period.toLowerCase() === "p" ? 12 : 0);
  }
  return `${String(hour).padStart(2, "0")}:${minuteText}`;
}
