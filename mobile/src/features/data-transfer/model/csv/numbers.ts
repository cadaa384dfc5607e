import { parseNumber, type DecimalSeparator } from "@/shared/lib/parseNumber";
import { visitItems, type Task } from "../task";
import { refuseCell, type Table, type TableRow } from "./readTable";

const NUMBER_FIELDS = ["kcal", "protein", "fat", "carbs", "grams", "quantity", "unitGrams"] as const;

/** The usual case, which reads the same under either convention. */
const PLAIN_PATTERN = /^\d+(?:\.(?:\d\d?|\d{4,}))?$/;
const MISSING_PATTERN = /^(?:n\/?a|[-–—])$/i;
const EXPONENT_PATTERN = /^\d+(?:[.,]\d+)?e[+-]?\d+$/i;
/** One separator before exactly three digits: `1,480` is 1480 or 1.48. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const LAST_SEPARATOR_PATTERN = /([.,])\d+(?:e[+-]?\d+)?$/i;
const MINUS_PATTERN = /^[-−]/;
const UNIT_PATTERN = /(\d)\s*(?:g|k?cal)$/i;

/** Returns undefined for a missing value. Throws `ImportRefusalError` for an unreadable or ambiguous one. */
export type NumberReader = (row: TableRow, field: (typeof NUMBER_FIELDS)[number]) => number | undefined;

function removeSignAndUnit(text: string): string {
  return text.replace(MINUS_PATTERN, "").replace(UNIT_PATTERN, "$1");
}

/** Returns the separator that the file's unambiguous numbers use, else the one that its delimiter implies. */
function* detectDecimalSeparator({ rows, delimiter, layout }: Table): Task<DecimalSeparator | undefined> {
  const separators = new Set<string>();
  yield* visitItems(rows, ({ cells }) => {
    for (const field of NUMBER_FIELDS) {
      const text = cells[field];
      if (text && (text.includes(",") ? !separators.has(",") : !separators.has("."))) {
        const digits = removeSignAndUnit(text);
        const separator = LAST_SEPARATOR_PATTERN.exec(digits)?.[1];
        if (separator && !AMBIGUOUS_PATTERN.test(digits)) {
          separators.add(separator);
        }
      }
    }
  });
  if (separators.size > 1) {
    return undefined;
  }
  if (separators.size === 1) {
    return separators.has(",") ? "," : ".";
  }
  if (delimiter === ",") {
    return ".";
  }
  return delimiter === ";" && layout.isOwnExport ? "," : undefined;
}

/** Decides the decimal separator once for `table`, and returns the reader of its numbers. */
export function* createNumberReader(table: Table): Task<NumberReader> {
  const { layout } = table;
  const decimalSeparator = yield* detectDecimalSeparator(table);

  const readMagnitude: NumberReader = (row, field) => {
    const digits = removeSignAndUnit(row.cells[field] ?? "");
    if (EXPONENT_PATTERN.test(digits)) {
      return Number(digits.replace(",", "."));
    }
    if (!AMBIGUOUS_PATTERN.test(digits)) {
      return parseNumber(digits, ".");
    }
    if (field === "kcal" && layout.hasGroupedKcal) {
      return Number(digits.replace(/[.,]/, ""));
    }
    return parseNumber(digits, decimalSeparator ?? refuseCell("ambiguousNumber", layout, row, field));
  };

  return (row, field) => {
    const text = row.cells[field];
    if (!text) {
      return undefined;
    }
    if (PLAIN_PATTERN.test(text)) {
      return Number(text);
    }
    if (MISSING_PATTERN.test(text)) {
      return undefined;
    }
    const magnitude = readMagnitude(row, field) ?? refuseCell("invalidNumber", layout, row, field);
    return MINUS_PATTERN.test(text) && magnitude > 0 ? -magnitude : magnitude;
  };
}
