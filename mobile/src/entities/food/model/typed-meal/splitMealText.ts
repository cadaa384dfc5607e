import type { DecimalSeparator } from "@/shared/lib/parseNumber";
import { findNamedItem, hasNamePrefix, isItemName, isSingleName, type FindItems } from "./nameMatching";
import { parseFoodText, type FoodText } from "./parseFoodText";

/** A run of list separators. A comma between digits belongs to a number. */
const SEPARATOR_PATTERN = /((?:(?<!\d),|,(?!\d)|[;+]| (?:and(?! a half\b)|with|plus|&)(?= |$))+)/i;

export interface MealPart extends FoodText {
  text: string;
}

interface SplitOptions {
  decimalSeparator: DecimalSeparator;
  findItems: FindItems;
}

/** Tells whether the number or size in `text` is part of a name, even a half-typed one such as "3 bean ch". */
function isAmountInName(text: string, query: string, findItems: FindItems): boolean {
  const item = findNamedItem(query, findItems);
  return (item !== undefined && hasNamePrefix(item, text)) || isItemName(text, findItems);
}

/** Parses `text`, and returns to the name any number or unit that belongs to it. */
function parsePart(text: string, { decimalSeparator, findItems }: SplitOptions): MealPart {
  const { query, amount, unitAndQuery = query } = parseFoodText(text, decimalSeparator);
  const isMeasured = amount?.unit?.kind === "weight" || amount?.unit?.kind === "volume";
  if (!amount || !query || isMeasured) {
    return { text, query, amount };
  }
  if (isAmountInName(text, query, findItems)) {
    return { text, query: text };
  }
  return unitAndQuery !== query && isItemName(unitAndQuery, findItems)
    ? { text, query: unitAndQuery, amount: { quantity: amount.quantity } }
    : { text, query, amount };
}

/** Returns `left` and `right` as one part if they are one name, or a name and its amount ("rice, 150 g"). */
function joinParts(left: MealPart, separator: string, right: MealPart, options: SplitOptions): MealPart | undefined {
  const text = `${left.text}${separator} ${right.text}`;
  if (!right.query) {
    return !left.amount && right.amount?.unit && separator === "," ? parsePart(text, options) : undefined;
  }
  const hasAmountBetween = !left.query || !left.text.endsWith(left.query) || !right.text.startsWith(right.query);
  if (hasAmountBetween || (left.amount && right.amount)) {
    return undefined;
  }
  const part = parsePart(text, options);
  return isSingleName(part.query, right.query, options.findItems) ? part : undefined;
}

/** Splits `text` into its foods, each with its typed amount if it has one. */
export function splitMealText(text: string, options: SplitOptions): MealPart[] {
  // The pattern's capturing group puts each separator at an odd index.
  const tokens = text.replaceAll("\n", ";").replace(/\s+/g, " ").split(SEPARATOR_PATTERN);
  const parts: MealPart[] = [];
  for (let index = 0; index < tokens.length; index += 2) {
    const partText = tokens[index]?.trim();
    if (!partText) {
      continue;
    }
    const part = parsePart(partText, options);
    const previousPart = parts.at(-1);
    const joinedPart = previousPart && joinParts(previousPart, tokens[index - 1] ?? "", part, options);
    if (joinedPart) {
      parts.pop();
    }
    parts.push(joinedPart ?? part);
  }
  return parts;
}
