import type { DiaryEntry } from "@/shared/api";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import type { TimeOfDay } from "@/shared/lib/localTime";
import type { Nutrients } from "@/shared/lib/nutrients";
import type { Change } from "@/shared/sync";

export type RowContent = Pick<DiaryEntry, "date" | "meal" | "nameSnapshot" | "grams" | "portion"> & Nutrients;

/** One food row of a CSV file. Nothing in it depends on the device or its time zone. */
export interface CsvEntry {
  content: RowContent;
  time: TimeOfDay;
  /** Only Dayplate's own export has ids. */
  exportedId: string | undefined;
}

export type SkipReason = "exercise" | "deleted" | "noEnergy" | "noDate" | "outOfRange";

/** Row numbers start at 1, as in a spreadsheet. */
export type SkippedRows = Map<SkipReason, number[]>;

export type DateOrder = "dayFirst" | "monthFirst";

/** Present when no date of the file shows whether the day or the month comes first. */
export interface DateAmbiguity {
  exampleText: string;
  exampleDates: Record<DateOrder, CalendarDate>;
  /** The user's choice, else the convention of the file. While it is undefined, the dates are provisional. */
  order: DateOrder | undefined;
}

export interface CsvFile {
  format: "csv";
  appName: string;
  entries: CsvEntry[];
  skippedRows: SkippedRows;
  dateAmbiguity: DateAmbiguity | undefined;
}

export interface BackupFile {
  format: "backup";
  changes: Change[];
}

/** The validated content of a file. */
export type ImportFile = CsvFile | BackupFile;
