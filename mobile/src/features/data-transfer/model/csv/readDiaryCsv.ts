import type { CsvEntry, CsvFile, DateOrder, SkippedRows } from "../importFile";
import { scaleProgress, visitItems, type Task } from "../task";
import { createDateReader } from "./dates";
import { createNumberReader } from "./numbers";
import { readTable, type TableRow } from "./readTable";
import { createRowReader } from "./rowReader";

export function* readDiaryCsv(text: string, chosenDateOrder: DateOrder | undefined): Task<CsvFile> {
  const table = yield* scaleProgress(readTable(text), 0, 0.4);
  const readNumber = yield* scaleProgress(createNumberReader(table), 0.4, 0.5);
  const { readDate, dateAmbiguity } = yield* scaleProgress(createDateReader(table, chosenDateOrder), 0.5, 0.55);
  const readRow = createRowReader(table.layout, readNumber, readDate);
  const entries: CsvEntry[] = [];
  const skippedRows: SkippedRows = new Map();

  function collectRow(row: TableRow): void {
    const result = readRow(row);
    if (typeof result === "string") {
      const rowNumbers = skippedRows.get(result) ?? [];
      rowNumbers.push(row.rowNumber);
      skippedRows.set(result, rowNumbers);
    } else {
      entries.push(result);
    }
  }

  yield* scaleProgress(visitItems(table.rows, collectRow), 0.55, 1);
  return { format: "csv", appName: table.layout.appName, entries, skippedRows, dateAmbiguity };
}
