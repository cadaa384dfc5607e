import { SERVING_LABEL } from "@/shared/lib/amount";
import { VOLUME_UNITS, WEIGHT_UNITS } from "@/shared/lib/units";

export type TypedUnit =
  | { kind: "weight"; spellings: string[]; grams: number }
  | { kind: "volume"; spellings: string[]; milliliters: number }
  /** A size or measure has a weight only if the food has a portion with one of its spellings. */
  | { kind: "size" | "measure"; spellings: string[] };

const OUNCE_GRAMS = WEIGHT_UNITS.imperial.size;
const FLUID_OUNCE_ML = VOLUME_UNITS.imperial.size;

const SIZES = [
  ["mini"],
  ["extra small"],
  ["small"],
  ["medium", "med"],
  ["large", "big"],
  ["extra large", "xl"],
  ["jumbo"],
];

const MEASURES = [
  [SERVING_LABEL, "portion"],
  ["slice", "rasher"],
  ["piece", "pc"],
  ["can", "tin"],
  ["container", "pot", "tub", "carton"],
  ["bag", "packet", "pack", "package"],
  ["stick", "stalk"],
  ["bowl", "plate"],
  ..."bar bottle clove fillet glass handful mug pinch pint scoop shot spear splash spoon square strip wedge"
    .split(" ")
    .map(spelling => [spelling]),
];

/** Cups and spoons are US customary, as in the reference table. */
const UNITS: TypedUnit[] = [
  { kind: "weight", spellings: ["g", "gr", "gm", "gram", "gramme"], grams: 1 },
  { kind: "weight", spellings: ["kg", "kilo", "kilogram"], grams: 1000 },
  { kind: "weight", spellings: ["oz", "ounce"], grams: OUNCE_GRAMS },
  { kind: "weight", spellings: ["lb", "pound"], grams: 16 * OUNCE_GRAMS },
  { kind: "volume", spellings: ["ml", "milliliter", "millilitre"], milliliters: 1 },
  { kind: "volume", spellings: ["cl"], milliliters: 10 },
  { kind: "volume", spellings: ["dl"], milliliters: 100 },
  { kind: "volume", spellings: ["l", "liter", "litre"], milliliters: 1000 },
  { kind: "volume", spellings: ["fl oz", "fluid ounce"], milliliters: FLUID_OUNCE_ML },
  { kind: "volume", spellings: ["cup"], milliliters: 8 * FLUID_OUNCE_ML },
  { kind: "volume", spellings: ["tbsp", "tbs", "tablespoon"], milliliters: FLUID_OUNCE_ML / 2 },
  { kind: "volume", spellings: ["tsp", "teaspoon"], milliliters: FLUID_OUNCE_ML / 6 },
  ...SIZES.map(spellings => ({ kind: "size" as const, spellings })),
  ...MEASURES.map(spellings => ({ kind: "measure" as const, spellings })),
];

function getPatternSource(spellings: readonly string[]): string {
  return `(?:${spellings.join("|").replaceAll(" ", "[-. ]{0,2}")})(?:e?s)?\\b\\.?`;
}

/** Regular expression source that matches any unit, singular or plural. */
export const UNIT_SOURCE = getPatternSource(UNITS.flatMap(({ spellings }) => spellings));

const UNIT_MATCHERS = UNITS.map(unit => ({ unit, pattern: new RegExp(`^${getPatternSource(unit.spellings)}`, "i") }));

/** Returns the unit at the start of `text`, which is a typed unit or a portion label. */
export function findUnit(text: string): TypedUnit | undefined {
  return UNIT_MATCHERS.find(({ pattern }) => pattern.test(text))?.unit;
}
