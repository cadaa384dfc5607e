import Papa from "papaparse";
import type { DecimalSeparator } from "@/shared/lib/parseNumber";
import type { Task } from "../task";

export type CsvCell = string | number | undefined;

/** The rows of one export, produced one stored partition at a time. */
export interface CsvSource {
  columnNames: string[];
  partitionKeys: readonly string[];
  /** Text that the user typed must be passed through `escapeCellText`. */
  listRows(partitionKey: string): CsvCell[][];
}

const LINE_BREAK = "\r\n";

/**
 * Returns CSV in the form that a spreadsheet with `decimalSeparator` opens directly: with decimal commas it expects
 * semicolons. Excel needs the byte-order mark to read UTF-8.
 */
export function* writeCsv(source: CsvSource, decimalSeparator: DecimalSeparator): Task<string> {
  const config = { delimiter: decimalSeparator === "," ? ";" : ",", newline: LINE_BREAK };
  const parts = [Papa.BYTE_ORDER_MARK + Papa.unparse([source.columnNames], config) + LINE_BREAK];
  const formatCell = (cell: CsvCell): CsvCell =>
    typeof cell === "number" ? String(cell).replace(".", decimalSeparator) : cell;

  for (const [index, partitionKey] of source.partitionKeys.entries()) {
    const rows = source.listRows(partitionKey).map(row => row.map(formatCell));
    if (rows.length > 0) {
      parts.push(Papa.unparse(rows, config) + LINE_BREAK);
    }
    yield index / source.partitionKeys.length;
  }
  return parts.join("");
}
