import { i18n } from "@/shared/i18n";
import { truncateText } from "@/shared/lib/text";
import { normalizeKeyword } from "../entryIdentity";
import { checkRowCount, ImportRefusalError } from "../refusal";
import type { Task } from "../task";
import { CSV_LAYOUTS, REQUIRED_FIELDS, type CsvLayout, type Field } from "./layouts";
import { parseLeadingRows, parseRows } from "./parseRows";

const DELIMITERS = [",", ";", "\t"];
const MIN_MATCHED_COLUMN_COUNT = 3;
const MAX_QUOTED_VALUE_LENGTH = 40;
const DIGIT_PATTERN = /\d/;
const TOTAL_LABEL_PATTERN = /^(?:grand )?(?:totals?|sum):?$/i;

interface Header {
  layout: CsvLayout;
  delimiter: string;
  headerRowNumber: number;
  columnCount: number;
  columnIndexes: Map<Field, number>;
}

export interface TableRow {
  rowNumber: number;
  /** The trimmed text of each field that the file has a column for. */
  cells: Partial<Record<Field, string>>;
  /** False if the row ends before a column that is read, or has a value after the last column. */
  fitsHeader: boolean;
}

export interface Table extends Header {
  rows: TableRow[];
}

function matchColumns(layout: CsvLayout, headerKeywords: readonly string[]): Map<Field, number> {
  const columnIndexes = new Map<Field, number>();
  for (const [field, names] of Object.entries(layout.columns)) {
    const keywords = names.map(normalizeKeyword);
    const index = headerKeywords.findIndex(keyword => keywords.includes(keyword));
    if (index >= 0) {
      columnIndexes.set(field as Field, index);
    }
  }
  return columnIndexes;
}

/** The header is the first row that has known column names, and its layout is the one that knows the most of them. */
function* findHeader(text: string): Task<Header> {
  for (const delimiter of DELIMITERS) {
    for (const [index, cells] of parseLeadingRows(text, delimiter).entries()) {
      const keywords = cells.map(normalizeKeyword);
      const bestMatch = CSV_LAYOUTS.map(layout => ({ layout, columnIndexes: matchColumns(layout, keywords) })).reduce(
        (best, match) => (match.columnIndexes.size > best.columnIndexes.size ? match : best),
      );
      if (bestMatch.columnIndexes.size >= MIN_MATCHED_COLUMN_COUNT) {
        return { ...bestMatch, delimiter, headerRowNumber: index + 1, columnCount: cells.length };
      }
      yield 0;
    }
  }
  throw new ImportRefusalError(i18n.t("dataTransfer.refusals.unknownFormat"));
}

function checkRequiredColumns({ layout, columnIndexes }: Header): void {
  const missingNames = REQUIRED_FIELDS.filter(field => !columnIndexes.has(field)).flatMap(
    field => layout.columns[field]?.[0] ?? [],
  );
  if (missingNames.length > 0) {
    const values = { count: missingNames.length, columnNames: missingNames.join(", ") };
    throw new ImportRefusalError(i18n.t("dataTransfer.refusals.missingColumns", values));
  }
}

/** Excludes what a spreadsheet user adds around the data: empty rows, notes, units, repeated headers and totals. */
function isDataRow({ cells: { date = "", kcal = "" } }: TableRow): boolean {
  return DIGIT_PATTERN.test(date) || (DIGIT_PATTERN.test(kcal) && !TOTAL_LABEL_PATTERN.test(date));
}

function selectCells({ columnIndexes, columnCount }: Header, allCells: string[], rowNumber: number): TableRow {
  const row: TableRow = { rowNumber, cells: {}, fitsHeader: allCells.slice(columnCount).every(cell => !cell.trim()) };
  columnIndexes.forEach((index, field) => {
    row.cells[field] = allCells[index]?.trim();
    row.fitsHeader &&= index < allCells.length;
  });
  return row;
}

/** Finds the layout of `text` and returns its data rows as text. Throws `ImportRefusalError`. */
export function* readTable(text: string): Task<Table> {
  const header = yield* findHeader(text);
  checkRequiredColumns(header);
  const rows: TableRow[] = [];
  yield* parseRows(text, header.delimiter, (cells, rowNumber) => {
    const row = selectCells(header, cells, rowNumber);
    if (rowNumber > header.headerRowNumber && isDataRow(row)) {
      rows.push(row);
      checkRowCount(rows.length);
    }
  });
  if (rows.length === 0) {
    throw new ImportRefusalError(i18n.t("dataTransfer.refusals.noRows"));
  }
  return { ...header, rows };
}

type CellFault =
  | "invalidNumber"
  | "ambiguousNumber"
  | "invalidDate"
  | "mixedDateOrder"
  | "invalidTime"
  | "invalidFlag"
  | "invalidCharacter";

/** Refuses the file with a message that names the row, the column and the value. */
export function refuseCell(fault: CellFault, layout: CsvLayout, { rowNumber, cells }: TableRow, field: Field): never {
  const value = truncateText(cells[field] ?? "", MAX_QUOTED_VALUE_LENGTH);
  const columnName = layout.columns[field]?.[0] ?? field;
  const location = i18n.t("dataTransfer.refusals.cellLocation", { rowNumber, columnName });
  throw new ImportRefusalError(i18n.t(`dataTransfer.refusals.${fault}`, { location, value }));
}
