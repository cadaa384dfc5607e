import type { CalendarDate } from "@/shared/lib/calendarDate";
import { memoize } from "@/shared/lib/memoize";
import type { DateAmbiguity, DateOrder } from "../importFile";
import { visitItems, type Task } from "../task";
import type { CsvLayout } from "./layouts";
import { parseDate } from "./parseDateTime";
import { refuseCell, type Table, type TableRow } from "./readTable";

export interface DateReader {
  /** Throws `ImportRefusalError` for a date that is invalid under the file's order. */
  readDate(row: TableRow): CalendarDate;
  dateAmbiguity: DateAmbiguity | undefined;
}

function getConventionalOrder(layout: CsvLayout, dateText: string): DateOrder | undefined {
  if (dateText.includes(".")) {
    return "dayFirst";
  }
  return layout.hasMonthFirstDates && dateText.includes("/") ? "monthFirst" : undefined;
}

/** Decides the order of day and month once for the table: by its dates, else by `chosenOrder`, else by convention. */
export function* createDateReader({ rows, layout }: Table, chosenOrder: DateOrder | undefined): Task<DateReader> {
  const getReadings = memoize(parseDate);
  let provenOrder: DateOrder | undefined;
  let ambiguity: DateAmbiguity | undefined;
  yield* visitItems(rows, ({ cells: { date: dateText = "" } }) => {
    const { dayFirst, monthFirst } = getReadings(dateText);
    if (dayFirst === monthFirst) {
      return;
    }
    if (dayFirst && monthFirst) {
      ambiguity ??= {
        exampleText: dateText,
        exampleDates: { dayFirst, monthFirst },
        order: chosenOrder ?? getConventionalOrder(layout, dateText),
      };
    } else {
      provenOrder ??= dayFirst ? "dayFirst" : "monthFirst";
    }
  });

  return {
    dateAmbiguity: provenOrder ? undefined : ambiguity,
    readDate(row) {
      const readings = getReadings(row.cells.date ?? "");
      const fault = readings.dayFirst === readings.monthFirst ? "invalidDate" : "mixedDateOrder";
      return readings[provenOrder ?? ambiguity?.order ?? "dayFirst"] ?? refuseCell(fault, layout, row, "date");
    },
  };
}
