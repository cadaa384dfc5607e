import { i18n, type Formatter } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { countNewRecords } from "./planImport";
import type { ImportPreview } from "./previewImport";

const MAX_LISTED_ROW_COUNT = 10;

/** Returns "3 entries", or "12 items" for a backup, which holds more than entries. */
export function describeNewRecords({ file, plan }: ImportPreview, { formatNumber }: Formatter): string {
  const count = countNewRecords(plan);
  const key = file.format === "csv" ? "dataTransfer.entryCount" : "dataTransfer.itemCount";
  return i18n.t(key, { count, formattedCount: formatNumber(count) });
}

/** Returns the first and last of the ascending `dates`, or the only one. */
export function describeDateRange(dates: readonly CalendarDate[], { formatDate }: Formatter): string {
  return dates
    .filter((_, index) => index === 0 || index === dates.length - 1)
    .map(date => formatDate(date, "date"))
    .join(" – ");
}

/** Returns "Row 4", "Rows 4, 9" or the first rows followed by "and 120 more". */
export function describeRowNumbers(rowNumbers: readonly number[], { formatNumber }: Formatter): string {
  const listedRows = rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(", ");
  const unlistedCount = rowNumbers.length - MAX_LISTED_ROW_COUNT;
  return unlistedCount > 0
    ? i18n.t("dataTransfer.rowNumbersAndMore", { listedRows, formattedCount: formatNumber(unlistedCount) })
    : i18n.t("dataTransfer.rowNumbers", { listedRows, count: rowNumbers.length });
}
