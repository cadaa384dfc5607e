import { millisecondsInMinute } from "date-fns/constants";
import { i18n, type Formatter } from "@/shared/i18n";
import { getCurrentDateTime, getLocalDateTime, type Clock } from "@/shared/lib/localTime";
import type { Change } from "@/shared/sync";

/** Returns "Just now", a time for earlier today, or the day for an older sync. */
export function describeLastSync(lastSyncedAtMs: number | undefined, clock: Clock, formatter: Formatter): string {
  if (lastSyncedAtMs === undefined) {
    return i18n.t("syncStatus.notYet");
  }
  if (clock.now() - lastSyncedAtMs < millisecondsInMinute) {
    return i18n.t("syncStatus.justNow");
  }
  const today = getCurrentDateTime(clock).date;
  const { date, time } = getLocalDateTime(lastSyncedAtMs, clock.getTimeZone());
  return date === today ? formatter.formatTime(time) : formatter.formatRelativeDate(date, today);
}

/** Returns the name by which the user knows the changed record. */
export function getChangeName({ type, record }: Change): string {
  if ("nameSnapshot" in record) {
    return record.nameSnapshot;
  }
  return "name" in record ? record.name : i18n.t(`syncStatus.recordTypes.${type}`);
}
