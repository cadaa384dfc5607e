import type { CalendarDate } from "@/shared/lib/calendarDate";
import type { ImportFile, RowContent } from "./importFile";
import { visitItems, type Task } from "./task";

/** The totals of a file's food entries. */
export interface FileSummary {
  entryCount: number;
  totalKcal: number;
  /** The dates that have an entry, in ascending order. */
  dates: CalendarDate[];
}

export function* summarizeFile(file: ImportFile): Task<FileSummary> {
  const dates = new Set<CalendarDate>();
  let entryCount = 0;
  let totalKcal = 0;

  function countEntry({ date, kcal }: RowContent): void {
    dates.add(date);
    entryCount += 1;
    totalKcal += kcal;
  }

  if (file.format === "csv") {
    yield* visitItems(file.entries, entry => countEntry(entry.content));
  } else {
    yield* visitItems(file.changes, ({ type, record }) => {
      if (type === "diaryEntry" && !record.deleted) {
        countEntry(record);
      }
    });
  }
  return { entryCount, totalKcal, dates: Array.from(dates).sort() };
}
