import path from "node:path";
import { z } from "zod";
import { FOOD_RANKS } from "@/entities/food/model/reference/referenceTable";
import { convertTypedAmount } from "@/entities/food/model/typed-meal/convertTypedAmount";
import { findUnit } from "@/entities/food/model/typed-meal/typedUnits";
import type { Portion } from "@/shared/api";
import { putDefaultPortionFirst, removeDuplicatePortions, roundToHundredths } from "./portions";
import { readDelimitedFile, type SourceFood } from "./sourceFood";
import type { TableFood } from "./tableFood";

/** `label`, `label=measure` or `label=quantity measure`. docs/food-data.md describes the columns. */
const PORTION_RULE_PATTERN = /^([^=]+)(?:=(?:([\d.]+) )?(.+))?$/;

/** A food that is cooked without added fat is found by any such method. */
const PLAIN_COOKING_PATTERN = /, (cooked|roasted|grilled|baked|boiled)$/;
const PLAIN_COOKING_KEYWORDS = "cooked roast roasted grilled baked boiled steamed poached";

const listSchema = z.string().transform(text => text.split(";").filter(Boolean));

const rowSchema = z.object({
  source: z.string(),
  name: z.string().min(1),
  rank: z.coerce.number().pipe(z.literal([FOOD_RANKS.staple, FOOD_RANKS.frequent, FOOD_RANKS.occasional])),
  aliases: listSchema,
  portions: listSchema,
  portionSource: z.string(),
});

/** Returns the weight of `measure`, which is a label of `portions` or a unit of weight or volume. */
function findMeasureGrams(measure: string, portions: readonly Portion[]): number | undefined {
  const unit = findUnit(measure);
  const isConvertible = (unit?.kind === "weight" || unit?.kind === "volume") && unit.spellings.includes(measure);
  const convertedAmount = isConvertible ? convertTypedAmount({ quantity: 1, unit }, portions, "") : undefined;
  return (portions.find(({ label }) => label === measure) ?? convertedAmount)?.grams;
}

function resolvePortionRule(rule: string, { key, portions }: SourceFood): Portion {
  const [, label = "", quantity = "1", measure = label] = PORTION_RULE_PATTERN.exec(rule) ?? [];
  const grams = findMeasureGrams(measure, portions);
  if (grams === undefined) {
    throw new Error(`commonFoods.csv: source "${key}" has no measure "${measure}"`);
  }
  return { label, grams: roundToHundredths(Number(quantity) * grams) };
}

/** Returns the portions that `rules` define, followed by those of `source` that no rule renames. */
function extendPortions(rules: readonly string[], source: SourceFood): Portion[] {
  const renamedLabels = rules.map(rule => rule.split("=")[1]);
  const otherPortions = source.portions.filter(({ label }) => !renamedLabels.includes(label));
  return rules.length === 0
    ? putDefaultPortionFirst(source)
    : removeDuplicatePortions([...rules.map(rule => resolvePortionRule(rule, source)), ...otherPortions]);
}

/** Returns the words that a short name leaves out: USDA's two leading clauses, and how the food is prepared. */
function getKeywords(name: string, { description }: SourceFood): string {
  const leadingClauses = description.replace(/\b(with|without|NFS|NS)\b.*/, "").split(",", 2);
  const state = PLAIN_COOKING_PATTERN.test(name) ? PLAIN_COOKING_KEYWORDS : /\b(raw|cooked)\b/.exec(description)?.[0];
  return [...leadingClauses, state].join(" ");
}

/** Applies the names, aliases, ranks and portions of `commonFoods.csv` to the `sourceFoods` that it lists. */
export function readCommonFoods(sourceFoods: readonly SourceFood[]): TableFood[] {
  const foodsByKey = new Map(sourceFoods.map(food => [food.key, food]));
  const getSourceFood = (key: string): SourceFood => {
    const food = foodsByKey.get(key);
    if (!food) {
      throw new Error(`commonFoods.csv: unknown source "${key}"`);
    }
    return food;
  };

  const rows = readDelimitedFile(path.join(__dirname, "commonFoods.csv"), "utf8", { delimiter: "|", header: true });
  return rows.map(row => {
    const { source, name, rank, aliases, portions: rules, portionSource } = rowSchema.parse(row);
    const food = getSourceFood(source);
    const portions = portionSource
      ? rules.map(rule => resolvePortionRule(rule, getSourceFood(portionSource)))
      : extendPortions(rules, food);
    return {
      refCode: food.refCode,
      name,
      rank,
      aliases,
      keywords: getKeywords(name, food),
      per100G: food.per100G,
      portions,
    };
  });
}
