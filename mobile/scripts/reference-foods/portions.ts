import { calculateNutrients } from "@/entities/food/model/food";
import type { Portion } from "@/shared/api";
import { LIMITS } from "@/shared/api/limits";
import { getSearchTerms, normalizeSearchText } from "@/shared/lib/searchText";
import { applyReplacements, type Replacement } from "./names";
import type { SourceFood } from "./sourceFood";

/** A household measure as USDA states it: `grams` is the weight of `quantity` of them. */
export interface Measure {
  quantity: number;
  description: string;
  grams: number;
}

const MAX_LABEL_LENGTH = 24;
const MAX_DEFAULT_GRAMS = 500;
const MAX_LIKELY_KCAL = 600;
const FLUID_OUNCES_PER_CUP = 8;
/** Units of weight, which the amount sheet offers itself, and measures that nobody logs. */
const EXCLUDED_MEASURE_PATTERN =
  /^(oz|ounces?|lbs?|pounds?|g|grams?|ml|(milli)?liter|quart|gallon|recipe|cubic|inch|pint as)\b|yields? from (\d+ )?lb|dry, yields/i;
/** "1 oz (14 halves)" is the only piece weight of some foods. */
const COUNTED_OUNCE_PATTERN = /^oz.*\((\d+)[a-z ]* (?:kernels|halves)\)/;
const SIZED_LABEL_PATTERN = /^(\w+), ((?:extra )?(?:mini|small|medium|large))$/;

const LABEL_REPLACEMENTS: Replacement[] = [
  [/\(.*?(\)+|$)/g, " "],
  [/\btablespoons?\b/g, "tbsp"],
  [/\bteaspoons?\b/g, "tsp"],
  [/\b(fl\.? ?oz|fluid ounces?)\b.*/, "fl oz"],
  [/^(serving(?! (small|medium|large))|portion|nlea|racc)\b.*/, "serving"],
  [/^\W*(ea|each|item|unit|pieces)\b.*/, "piece"],
  [/\b(approx|about|yield|with(out)? (refuse|skin|bone)|excluding|edible|bone (and skin )?removed|ns as|nfs).*/, ""],
  [/\b(gerber|heinz|beech.nut|earth's best|mcdonald's|little debbie|\S+ label)\b.*/, ""],
  [/[\s,]+(or )?[\d.].*/, ""],
  [/\s+/g, " "],
  [/ ,/g, ","],
  [/^(\w+),? \1\b/, "$1"],
  [/^[ ,]+|[ ,.-]+$/g, ""],
  [/^(slice|link|patty|pie|piece|waffle|doughnut),? (regular|cooked|round|oval|whole|average)$/, "$1"],
  [/^(can|container),? (drained|total|refrigerated|shelf).*/, "$1"],
  [/^(cup|tbsp|tsp)s?,? (of )?/, "$1, "],
  [/^(?!extra)(\w+) (mini|small|medium|large)$/, "$1, $2"],
  [/^(mini|small|medium|large) (\w+)$/, "$2, $1"],
];

const SINGULAR_REPLACEMENTS: Replacement[] = [
  [/^([^,]*(?:lea|hal))ves\b/, "$1f"],
  [/^([^,]*(?:rr|tt|nd|fr|ov))ies\b/, "$1y"],
  [/^([^,]*(?:ch|to))es\b/, "$1"],
  [/^([^,]*[^su ,])s\b/, "$1"],
];

/** Shortens "potato, medium" to "medium" if the food is a potato. */
function removeFoodName(label: string, foodDescription: string): string {
  const [, noun = "", size = label] = SIZED_LABEL_PATTERN.exec(label) ?? [];
  return getSearchTerms(`${foodDescription} whole fruit serving`).includes(normalizeSearchText(noun)) ? size : label;
}

function formatLabel({ quantity, description }: Measure, foodDescription: string): string {
  const label = removeFoodName(applyReplacements(description.toLowerCase(), LABEL_REPLACEMENTS), foodDescription);
  const singularLabel = quantity === 1 ? label : applyReplacements(label, SINGULAR_REPLACEMENTS);
  const shortenedLabels = [singularLabel, singularLabel.replace(/,? or .*/, ""), singularLabel.replace(/,.*/, "")];
  return shortenedLabels.find(({ length }) => length <= MAX_LABEL_LENGTH) ?? "";
}

/** Returns the measures that follow from `measure` by arithmetic. */
function deriveMeasures({ quantity, description, grams }: Measure): Measure[] {
  const pieceCount = COUNTED_OUNCE_PATTERN.exec(description)?.[1];
  if (pieceCount) {
    return [{ quantity: Number(pieceCount), description: "piece", grams }];
  }
  return description === "fl oz" ? [{ quantity: quantity / FLUID_OUNCES_PER_CUP, description: "cup", grams }] : [];
}

export function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Keeps the first portion of each label, up to a product's limit. */
export function removeDuplicatePortions(portions: readonly Portion[]): Portion[] {
  return portions
    .filter((portion, index) => portions.findIndex(({ label }) => label === portion.label) === index)
    .slice(0, LIMITS.maxPortionCount);
}

/** Returns portions for a quantity of 1 with short, unique labels. */
export function convertMeasuresToPortions(measures: readonly Measure[], foodDescription: string): Portion[] {
  const portions = [...measures, ...measures.flatMap(deriveMeasures)]
    .filter(({ description }) => !EXCLUDED_MEASURE_PATTERN.test(description.trim()))
    .map(measure => ({
      label: formatLabel(measure, foodDescription),
      grams: roundToHundredths(measure.grams / measure.quantity),
    }))
    .filter(({ label, grams }) => /^[a-z]{2}/.test(label) && grams > 0 && grams <= LIMITS.maxGrams);
  return removeDuplicatePortions(portions);
}

/** Moves the most likely helping to the front. A food that has only whole roasts or birds is logged by weight. */
export function putDefaultPortionFirst(food: SourceFood): Portion[] {
  const { portions } = food;
  const helpings = portions.filter(({ grams }) => grams <= MAX_DEFAULT_GRAMS);
  const likelyHelpings = helpings.filter(
    ({ label, grams }) =>
      !/^(package|fl oz|extra)\b/.test(label) && calculateNutrients(food, grams).kcal <= MAX_LIKELY_KCAL,
  );
  const defaultPortion =
    likelyHelpings.find(({ label }) => /^(slice, )?medium$/.test(label)) ?? likelyHelpings[0] ?? helpings[0];
  return defaultPortion ? removeDuplicatePortions([defaultPortion, ...portions]) : [];
}
