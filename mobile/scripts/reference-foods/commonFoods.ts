import path from "node:path";
import { z } from "zod";
import { FOOD_RANKS } from "@/entities/food/model/reference/referenceTable";
import type { Portion } from "@/shared/api";
import { removeDuplicatePortions, roundToHundredths } from "./portions";
import { readDelimitedFile, type SourceFood } from "./sourceFood";
import type { TableFood } from "./tableFood";

/** `label` moves a source portion to the front. `label=2 other` defines a portion as a multiple of a source portion. */
const PORTION_RULE_PATTERN = /^([^=]+)(?:=(?:([\d.]+) )?(.+))?$/;

const listSchema = z.string().transform(text => text.split(";").filter(Boolean));

const rowSchema = z.object({
  source: z.string(),
  name: z.string().min(1),
  rank: z.coerce.number().pipe(z.literal([FOOD_RANKS.staple, FOOD_RANKS.frequent, FOOD_RANKS.occasional])),
  aliases: listSchema,
  portions: listSchema,
  portionSource: z.string(),
});

function resolvePortionRule(rule: string, { key, portions }: SourceFood): Portion {
  const [, label = "", quantity = "1", sourceLabel = label] = PORTION_RULE_PATTERN.exec(rule) ?? [];
  const sourcePortion = portions.find(portion => portion.label === sourceLabel);
  if (!sourcePortion) {
    throw new Error(`commonFoods.csv: source "${key}" has no portion "${sourceLabel}"`);
  }
  return { label, grams: roundToHundredths(Number(quantity) * sourcePortion.grams) };
}

function resolvePortions(rules: readonly string[], source: SourceFood): Portion[] {
  const listedPortions = rules.map(rule => resolvePortionRule(rule, source));
  const renamedLabels = rules.map(rule => rule.split("=")[1]);
  const otherPortions = source.portions.filter(({ label }) => !renamedLabels.includes(label));
  return removeDuplicatePortions([...listedPortions, ...otherPortions]);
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
  return z
    .array(rowSchema)
    .parse(rows)
    .map(({ source, name, rank, aliases, portions, portionSource }) => {
      const { refCode, per100G } = getSourceFood(source);
      return {
        refCode,
        name,
        rank,
        aliases,
        per100G,
        portions: resolvePortions(portions, getSourceFood(portionSource || source)),
      };
    });
}
