import type { UnitSystem, WaterEntry } from "@/shared/api";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { formatTimestamp, getCurrentDateTime, getTimestampMs } from "@/shared/lib/localTime";
import { compareStrings } from "@/shared/lib/text";
import type { ActionContext } from "@/shared/session";
import type { RecordStore } from "@/shared/sync";

/** The one-tap amounts in whole milliliters: 250 and 500 ml, or 8 and 16 fl oz. */
export const WATER_PRESETS_ML: Record<UnitSystem, readonly [glass: number, bottle: number]> = {
  metric: [250, 500],
  imperial: [237, 473],
};

/** The time of an entry that is logged for a day other than today. */
const OTHER_DAY_TIME = "12:00";

/** Returns the water entries of `date`, oldest first. */
export function listWaterEntries(store: RecordStore, date: CalendarDate): WaterEntry[] {
  return [...store.listPartition("waterEntry", date)].sort(
    (left, right) => compareStrings(left.loggedAt, right.loggedAt) || compareStrings(left.updatedAt, right.updatedAt),
  );
}

export function getWaterTotalMl(store: RecordStore, date: CalendarDate): number {
  return store.listPartition("waterEntry", date).reduce((total, entry) => total + entry.ml, 0);
}

export function logWater({ store, clock, createId }: ActionContext, date: CalendarDate, ml: number): void {
  const isToday = date === getCurrentDateTime(clock).date;
  const loggedAtMs = isToday ? clock.now() : getTimestampMs({ date, time: OTHER_DAY_TIME }, clock.getTimeZone());
  store.saveChanges([
    { type: "waterEntry", record: { id: createId(), deleted: false, date, ml, loggedAt: formatTimestamp(loggedAtMs) } },
  ]);
}

export function deleteWaterEntry({ store }: ActionContext, entry: WaterEntry): void {
  store.saveChanges([{ type: "waterEntry", record: { ...entry, deleted: true } }]);
}

export function restoreWaterEntry({ store }: ActionContext, entry: WaterEntry): void {
  store.saveChanges([{ type: "waterEntry", record: { ...entry, deleted: false } }]);
}
