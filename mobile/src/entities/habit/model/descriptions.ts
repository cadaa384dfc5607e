import { i18n, type Formatter } from "@/shared/i18n";
import { DAYS_PER_WEEK, shiftDate } from "@/shared/lib/calendarDate";
import { EVERY_WEEKDAY, haveSameWeekdays } from "./schedule";

const REFERENCE_SUNDAY = "2023-01-01";

const NAMED_SCHEDULES = [
  { labelKey: "habits.everyDay", weekdays: EVERY_WEEKDAY },
  { labelKey: "habits.mondayToFriday", weekdays: [1, 2, 3, 4, 5] },
] as const;

export function listWeekdaysInLocaleOrder({ firstWeekday }: Formatter): number[] {
  return EVERY_WEEKDAY.map(offset => (firstWeekday + offset) % DAYS_PER_WEEK);
}

export function formatWeekday(
  weekday: number,
  style: "weekday" | "weekdayInitial" | "weekdayName",
  { formatDate }: Formatter,
): string {
  return formatDate(shiftDate(REFERENCE_SUNDAY, weekday), style);
}

/** Returns, for example, "Every day" or "Mon, Wed, Fri". */
export function describeWeekdays(weekdays: readonly number[], formatter: Formatter): string {
  const namedSchedule = NAMED_SCHEDULES.find(schedule => haveSameWeekdays(schedule.weekdays, weekdays));
  if (namedSchedule) {
    return i18n.t(namedSchedule.labelKey);
  }
  return listWeekdaysInLocaleOrder(formatter)
    .filter(weekday => weekdays.includes(weekday))
    .map(weekday => formatWeekday(weekday, "weekday", formatter))
    .join(", ");
}
