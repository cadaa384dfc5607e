export type DecimalSeparator = "." | ",";

const VULGAR_FRACTION_PATTERN = /[¼-¾⅐-⅞]/;
const FRACTION_PATTERN = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*(\d+)$/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function parseFraction(text: string): number | undefined {
  const expandedText = text.replace(VULGAR_FRACTION_PATTERN, character => ` ${character.normalize("NFKD")}`).trim();
  const match = FRACTION_PATTERN.exec(expandedText);
  if (!match) {
    return undefined;
  }
  const [, whole = "0", numerator, denominator] = match;
  return Number(whole) + Number(numerator) / Number(denominator);
}

function parseGroupedNumber(text: string): number | undefined {
  const match = GROUPED_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const [, groupedDigits = "", , fractionDigits = ""] = match;
  return Number(`${groupedDigits.replace(/\D/g, "")}.${fractionDigits}`);
}

function parseDecimal(text: string): number | undefined {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(",", ".")) : undefined;
}

/**
 * Parses a non-negative number as people type it: `1.5`, `1,5`, `2,000`, `1 1/2` or `½`. Returns undefined for any
 * other text. Either separator is accepted as decimal, since some keypads offer only one. `decimalSeparator` is the
 * locale's, and decides only the ambiguous case of one separator before exactly three digits.
 */
export function parseNumber(text: string, decimalSeparator: DecimalSeparator): number | undefined {
  const trimmedText = text.trim();
  const decimalValue = parseDecimal(trimmedText);
  const isLocaleDecimal = decimalValue !== undefined && trimmedText.includes(decimalSeparator);
  const value = isLocaleDecimal
    ? decimalValue
    : (parseGroupedNumber(trimmedText) ?? decimalValue ?? parseFraction(trimmedText));
  return Number.isFinite(value) ? value : undefined;
}
