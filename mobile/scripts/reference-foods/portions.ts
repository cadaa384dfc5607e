import type { Portion } from "@/shared/api";
import { LIMITS } from "@/shared/api/limits";
import { applyReplacements, type Replacement } from "./names";

/** A household measure as USDA states it: `grams` is the weight of `quantity` of them. */
export interface Measure {
  quantity: number;
  description: string;
  grams: number;
}

const MAX_LABEL_LENGTH = 24;
/** Weights, which the amount sheet offers itself, and laboratory yields. */
const EXCLUDED_MEASURE_PATTERN = /^(oz|ounces?|lbs?|pounds?|g|grams?|quart|gallon|recipe)\b|yield(s| from) (\d+ )?lb/i;
/** Measures that are seldom eaten at once, or too small to be a helping. */
const UNLIKELY_DEFAULT_PATTERN =
  /^(package|roast|loaf|bird|chicken|turkey|head|bunch|pie|cake|pizza|box|block|cubic inch|fl oz|extra)\b/;

const LABEL_REPLACEMENTS: Replacement[] = [
  [/\(.*?(\)+|$)/g, " "],
  [/\b(nlea|racc)\b( serving)?/g, "serving"],
  [/\btablespoons?\b/g, "tbsp"],
  [/\bteaspoons?\b/g, "tsp"],
  [/\b(fl\.? ?oz|fluid ounces?)\b\.?/g, "fl oz"],
  [/^(serving|portion)\b.*/, "serving"],
  [/^\W*(ea|each|item|unit)\b.*/, "piece"],
  [/\b(approx|about|yield|with(out)? (refuse|skin|bone)|excluding|edible|bone (and skin )?removed|ns as).*/, ""],
  [/[\s,]+[\d.].*/, ""],
  [/\s+/g, " "],
  [/ ,/g, ","],
  [/^[ ,]+|[ ,.-]+$/g, ""],
  [/^(cup|tbsp|tsp)s?,? (of )?/, "$1, "],
];

const SINGULAR_REPLACEMENTS: Replacement[] = [
  [/^([^,]*(?:lea|hal))ves\b/, "$1f"],
  [/^([^,]*(?:rr|tt|nd))ies\b/, "$1y"],
  [/^([^,]*(?:ch|to))es\b/, "$1"],
  [/^([^,]*[^su ,])s\b/, "$1"],
];

function formatLabel({ quantity, description }: Measure): string {
  const label = applyReplacements(description.toLowerCase(), LABEL_REPLACEMENTS);
  const singularLabel = quantity === 1 ? label : applyReplacements(label, SINGULAR_REPLACEMENTS);
  const shortenedLabels = [singularLabel, singularLabel.replace(/,? or .*/, ""), singularLabel.replace(/,.*/, "")];
  return shortenedLabels.find(({ length }) => length <= MAX_LABEL_LENGTH) ?? "";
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

function getSortOrder({ label }: Portion): number {
  if (/\bmedium\b/.test(label)) {
    return 0;
  }
  return UNLIKELY_DEFAULT_PATTERN.test(label) ? 2 : 1;
}

/** Returns portions for a quantity of 1 with short, unique labels, the most likely default first. */
export function convertMeasuresToPortions(measures: readonly Measure[]): Portion[] {
  const portions = measures
    .filter(({ description }) => !EXCLUDED_MEASURE_PATTERN.test(description.trim()))
    .map(measure => ({ label: formatLabel(measure), grams: roundToHundredths(measure.grams / measure.quantity) }))
    .filter(({ label, grams }) => /^[a-z]{2}/.test(label) && grams > 0 && grams <= LIMITS.maxGrams);
  return removeDuplicatePortions(portions).sort((left, right) => getSortOrder(left) - getSortOrder(right));
}
