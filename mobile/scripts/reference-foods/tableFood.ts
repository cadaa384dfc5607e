import type { FoodRank, ReferenceRow } from "@/entities/food/model/reference/referenceTable";
import { formatSearchDocument } from "@/entities/food/model/search/searchDocument";
import { LIMITS } from "@/shared/api/limits";
import { addSynonyms, shortenName } from "./names";
import { roundToHundredths } from "./portions";
import type { SourceFood } from "./sourceFood";

export interface TableFood extends Pick<SourceFood, "refCode" | "per100G" | "portions"> {
  name: string;
  aliases: string[];
  /** Words that match the food without naming it. */
  keywords?: string;
  rank: FoodRank;
}

export function convertFoodToRow({
  refCode,
  name,
  aliases,
  keywords,
  rank,
  per100G,
  portions,
}: TableFood): ReferenceRow {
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
