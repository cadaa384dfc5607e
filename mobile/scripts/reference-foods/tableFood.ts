import { FOOD_RANKS, type FoodRank, type ReferenceRow } from "@/entities/food/model/reference/referenceTable";
import { formatSearchDocument } from "@/entities/food/model/search/searchDocument";
import { LIMITS } from "@/shared/api/limits";
import { addSynonyms, shortenName } from "./names";
import { roundToHundredths } from "./portions";
import type { SourceFood } from "./sourceFood";

/** A common food that is cooked without added fat is found by any such method. */
const PLAIN_COOKING_PATTERN = /, (cooked|roasted|grilled|baked|boiled)$/;
const PLAIN_COOKING_KEYWORDS = "cooked roast roasted grilled baked boiled steamed poached";

export interface TableFood extends Pick<SourceFood, "refCode" | "per100G" | "portions"> {
  name: string;
  aliases: string[];
  rank: FoodRank;
}

export function convertFoodToRow({ refCode, name, aliases, rank, per100G, portions }: TableFood): ReferenceRow {
  const keywords = rank < FOOD_RANKS.generic && PLAIN_COOKING_PATTERN.test(name) ? PLAIN_COOKING_KEYWORDS : "";
  return [
    refCode,
    rank,
    formatSearchDocument(addSynonyms([name, ...aliases]), keywords),
    shortenName(name),
    [
      // USDA states 902 kcal for pure fats.
      Math.min(per100G.kcal, LIMITS.maxKcalPer100G),
      roundToHundredths(per100G.protein),
      roundToHundredths(per100G.fat),
      roundToHundredths(per100G.carbs),
    ],
    portions.map(({ label, grams }) => [label, grams]),
  ];
}
