import { parseNumber, type DecimalSeparator } from "@/shared/lib/parseNumber";
import { findUnit, UNIT_SOURCE, type TypedUnit } from "./typedUnits";

export interface TypedAmount {
  /** NaN for digits that are not a number, such as `1.2.3`. */
  quantity: number;
  /** Undefined for a plain count. */
  unit?: TypedUnit;
}

export interface FoodText {
  query: string;
  amount?: TypedAmount;
  /** The text after a leading number, for names that start with a unit: "Big Macs" in "2 Big Macs". */
  unitAndQuery?: string;
}

/** A longer phrase precedes its prefixes, since the first alternative that matches is taken. */
const QUANTITIES_BY_PHRASE = new Map([
  ["one and a half", 1.5],
  ["two and a half", 2.5],
  ["half a dozen", 6],
  ["a dozen", 12],
  ["a couple", 2],
  ["a quarter", 0.25],
  ["quarter", 0.25],
  ["a half", 0.5],
  ["half", 0.5],
  ..."one two three four five six seven eight nine ten eleven twelve"
    .split(" ")
    .map((word, index): [string, number] => [word, index + 1]),
  ["an", 1],
  ["a", 1],
]);

const DIGITS = String.raw`(?:(?:\d+ )?\d+ ?[/⁄] ?\d*|(?:\d+ ?)?[¼-¾⅐-⅞]|[.,]?\d[\d.,]*)(?![\d.,/⁄-]| ?%)`;
const WORDS = `(?:${[...QUANTITIES_BY_PHRASE.keys()].join("|")})(?= )`;
const TIMES = "(?:[×*]|x(?![a-z]))";
const UNIT = `(${UNIT_SOURCE})(?![^ )])`;

const LEADING_NUMBER_PATTERN = new RegExp(
  `^(?:(\\d+) ?${TIMES} ?(?=\\d))?(${DIGITS}|${WORDS}) ?(?:${TIMES} ?)?(?:of )?(?:an? )?(.*)$`,
  "i",
);
const LEADING_UNIT_PATTERN = new RegExp(`^${UNIT} ?(of(?: |$))?(.*)$`, "i");
const TRAILING_AMOUNT_PATTERN = new RegExp(
  `^(.+?)(?: - |[ ,:(]+)(?:${TIMES} ?)?(${DIGITS}) ?(?:${TIMES}|${UNIT})?\\)?$`,
  "i",
);

function parseQuantity(text: string, decimalSeparator: DecimalSeparator): number {
  return QUANTITIES_BY_PHRASE.get(text.toLowerCase()) ?? parseNumber(text, decimalSeparator) ?? NaN;
}

function parseLeadingAmount(text: string, decimalSeparator: DecimalSeparator): FoodText | undefined {
  const [, multiplier = "1", numberText, unitAndQuery = ""] = LEADING_NUMBER_PATTERN.exec(text) ?? [];
  if (numberText === undefined) {
    return undefined;
  }
  const [, unitText = "", , query = unitAndQuery] = LEADING_UNIT_PATTERN.exec(unitAndQuery) ?? [];
  const quantity = Number(multiplier) * parseQuantity(numberText, decimalSeparator);
  return { query, unitAndQuery, amount: { quantity, unit: findUnit(unitText) } };
}

function parseTrailingAmount(text: string, decimalSeparator: DecimalSeparator): FoodText | undefined {
  const [, query, numberText = "", unitText = ""] = TRAILING_AMOUNT_PATTERN.exec(text) ?? [];
  return query === undefined
    ? undefined
    : { query, amount: { quantity: parseQuantity(numberText, decimalSeparator), unit: findUnit(unitText) } };
}

/** Parses "large egg" and "glass of milk" as a quantity of 1. "Pound cake" has no amount. */
function parseImpliedAmount(text: string): FoodText | undefined {
  const [, unitText = "", preposition, query] = LEADING_UNIT_PATTERN.exec(text) ?? [];
  const unit = findUnit(unitText);
  return query && (preposition || unit?.kind === "size") ? { query, amount: { quantity: 1, unit } } : undefined;
}

/** Separates the amount at either end of `text` from the food's name. `text` must be trimmed and single-spaced. */
export function parseFoodText(text: string, decimalSeparator: DecimalSeparator): FoodText {
  const leading = parseLeadingAmount(text, decimalSeparator);
  const trailing = parseTrailingAmount(text, decimalSeparator);
  // With a number at both ends, the one that has a unit is the amount: "3 bean chili 200 g".
  if (trailing?.amount?.unit && !leading?.amount?.unit) {
    return trailing;
  }
  return leading ?? trailing ?? parseImpliedAmount(text) ?? { query: text };
}
