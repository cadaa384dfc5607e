import { minutesInDay, minutesInHour } from "date-fns/constants";
import type { Preferences } from "@/shared/api";
import type { TimeOfDay } from "@/shared/lib/localTime";

export type WaterSchedule = NonNullable<Preferences["waterReminder"]>;

export const DEFAULT_WATER_SCHEDULE: WaterSchedule = { startTime: "09:00", endTime: "21:00", intervalMinutes: 120 };

function parseMinuteOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

function formatMinuteOfDay(minuteOfDay: number): TimeOfDay {
  const parts = [Math.floor(minuteOfDay / minutesInHour), minuteOfDay % minutesInHour];
  return parts.map(part => String(part).padStart(2, "0")).join(":");
}

/** Returns a day's reminder times in ascending order. An `endTime` before `startTime` runs past midnight. */
export function listWaterTimes({ startTime, endTime, intervalMinutes }: WaterSchedule): TimeOfDay[] {
  const startMinute = parseMinuteOfDay(startTime);
  const durationMinutes = (parseMinuteOfDay(endTime) - startMinute + minutesInDay) % minutesInDay;
  return Array.from({ length: Math.floor(durationMinutes / intervalMinutes) + 1 }, (_, index) =>
    formatMinuteOfDay((startMinute + index * intervalMinutes) % minutesInDay),
  ).sort();
}
