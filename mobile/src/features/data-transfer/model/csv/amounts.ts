import { LIMITS } from "@/shared/api";
import { parseNumber } from "@/shared/lib/parseNumber";
import type { RowContent } from "../importFile";
import type { NumberReader } from "./numbers";
import type { TableRow } from "./readTable";

const AMOUNT_TEXT_PATTERN = /^((?:\d+ )?\d+\/\d+|[\d.,]+)\s*(\D.*)$/;
const GRAM_UNIT_PATTERN = /^(?:g|grams?)\.?$/i;

function keepInRange(value: number | undefined, maxValue: number): number | undefined {
  return value !== undefined && value > 0 && value <= maxValue ? value : undefined;
}

function readMeasure(row: TableRow, readNumber: NumberReader): { quantity: number | undefined; unit: string } {
  const { amountText, unit = "" } = row.cells;
  if (amountText === undefined) {
    return { quantity: readNumber(row, "quantity"), unit };
  }
  // A spreadsheet leaves free text as the app wrote it, so the file's decimal separator does not apply.
  const [, quantityText = "", unitText = ""] = AMOUNT_TEXT_PATTERN.exec(amountText) ?? [];
  return { quantity: parseNumber(quantityText, "."), unit: unitText };
}

/** Returns the weight and the portion of `row`. Each is left out when it is missing or outside the server's limits. */
export function readAmount(
  row: TableRow,
  readNumber: NumberReader,
  decodeLabel: (text: string) => string,
): Pick<RowContent, "grams" | "portion"> {
  const { quantity, unit } = readMeasure(row, readNumber);
  const isGramUnit = row.cells.grams === undefined && GRAM_UNIT_PATTERN.test(unit);
  const unitGrams = readNumber(row, "unitGrams") ?? (isGramUnit ? 1 : undefined);
  const grams = readNumber(row, "grams") ?? (quantity && unitGrams && quantity * unitGrams);
  const portionQuantity = keepInRange(quantity, LIMITS.maxPortionQuantity);
  const label = decodeLabel(unit);
  return {
    grams: keepInRange(grams, LIMITS.maxGrams),
    portion: portionQuantity && label && !isGramUnit ? { label, quantity: portionQuantity } : undefined,
  };
}
