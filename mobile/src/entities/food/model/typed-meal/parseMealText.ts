import type { Portion } from "@/shared/api";
import { LIMITS } from "@/shared/api/limits";
import type { Amount } from "@/shared/lib/amount";
import { memoize } from "@/shared/lib/memoize";
import { parseNumber, type DecimalSeparator } from "@/shared/lib/parseNumber";
import { convertItemToFood, getDefaultAmount, type LibraryLookup } from "../food";
import type { LibraryItem } from "../libraryItem";
import type { SearchResult } from "../search/searchFoods";
import { convertTypedAmount, multiplyPortion } from "./convertTypedAmount";
import type { MealLine, ParsedMealText } from "./mealLine";
import { findNamedItem } from "./nameMatching";
import type { TypedAmount } from "./parseFoodText";
import { splitMealText, type MealPart } from "./splitMealText";

const MAX_TEXT_LENGTH = 1000;
const MAX_IMPLIED_SERVING_COUNT = 2;
const SERVING_LABEL_PATTERN = /\b(serving|bowl)\b/;
/** Excludes fractions, which start an amount such as `1/2 avocado`. */
const CALORIES_PATTERN = /^([\d.,'’\s]+)(?:k?cals?|calories?)?$/i;

interface MealTextOptions {
  decimalSeparator: DecimalSeparator;
  /** Should return ten or more matches, since a line's food is not always the first. */
  findItems(query: string): readonly SearchResult[];
  lookup: LibraryLookup;
  getLastAmount(itemId: string): Amount | undefined;
}

type ResolvedAmount = Pick<MealLine, "amount" | "amountSource" | "problem">;

function validateAmount(amount: Amount, amountSource: MealLine["amountSource"]): ResolvedAmount {
  return amount.grams > 0 && amount.grams <= LIMITS.maxGrams
    ? { amount, amountSource }
    : { problem: "amountOutOfRange" };
}

/** Reads a count of a food that has no pieces as servings: "2 lentil soup" is two bowls, but "10 fries" is unknown. */
function convertToServings(
  { quantity, unit }: TypedAmount,
  portions: readonly Portion[],
  item: LibraryItem,
): Amount | undefined {
  const portion = portions.find(({ label }) => SERVING_LABEL_PATTERN.test(label));
  const isPlausible = item.record.source !== "reference" || quantity <= MAX_IMPLIED_SERVING_COUNT;
  return portion && !unit && isPlausible ? multiplyPortion(portion, quantity) : undefined;
}

function resolveAmount(part: MealPart, item: LibraryItem, options: MealTextOptions): ResolvedAmount {
  if (item.type === "template") {
    const isWholeTemplate = !part.amount || (part.amount.quantity === 1 && !part.amount.unit);
    return isWholeTemplate ? {} : { problem: "inconvertibleUnit" };
  }
  const food = convertItemToFood(item, options.lookup);
  if (part.amount) {
    const amount =
      convertTypedAmount(part.amount, food.portions, part.query) ?? convertToServings(part.amount, food.portions, item);
    if (amount && amount.grams > LIMITS.maxGrams && Number.isFinite(amount.grams) && !part.amount.unit) {
      return { problem: "missingUnit" };
    }
    return amount ? validateAmount(amount, "typed") : { problem: "inconvertibleUnit" };
  }
  const lastAmount = options.getLastAmount(food.id);
  return lastAmount ? validateAmount(lastAmount, "lastUsed") : validateAmount(getDefaultAmount(food), "default");
}

function resolveLine(part: MealPart, options: MealTextOptions): MealLine {
  const { text, query } = part;
  if (!query) {
    return { text, query, problem: "missingFood" };
  }
  const item = findNamedItem(query, options.findItems);
  return item ? { text, query, item, ...resolveAmount(part, item, options) } : { text, query, problem: "unknownFood" };
}

function parseCalories(text: string, decimalSeparator: DecimalSeparator): number | undefined {
  const kcal = parseNumber(CALORIES_PATTERN.exec(text.trim())?.[1] ?? "", decimalSeparator);
  return kcal && kcal <= LIMITS.maxEntryKcal ? kcal : undefined;
}

/** Interprets the search field's `text` as a plain name, a number of calories, or foods with amounts. */
export function parseMealText(text: string, options: MealTextOptions): ParsedMealText {
  if (text.length > MAX_TEXT_LENGTH) {
    return { kind: "search" };
  }
  const kcal = parseCalories(text, options.decimalSeparator);
  if (kcal !== undefined) {
    return { kind: "calories", kcal };
  }
  // A partial match would be a silent guess: "almond flour" is neither almonds nor flour.
  const findItems = memoize((query: string) => options.findItems(query).filter(item => !item.isPartialMatch));
  const cachedOptions = { ...options, findItems };
  const parts = splitMealText(text, cachedOptions);
  const hasAmount = parts.some(part => part.amount);
  if (!hasAmount && parts.length < 2) {
    return { kind: "search" };
  }
  const lines = parts.map(part => resolveLine(part, cachedOptions));
  return hasAmount || lines.some(line => line.item) ? { kind: "lines", lines } : { kind: "search" };
}
