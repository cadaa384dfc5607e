import { i18n, joinDetails, type Formatter } from "@/shared/i18n";
import type { Amount } from "@/shared/lib/amount";
import { sumNutrients } from "@/shared/lib/nutrients";
import {
  calculateNutrients,
  convertItemToFood,
  getDefaultAmount,
  REFERENCE_GRAMS,
  type Food,
  type LibraryLookup,
} from "./food";
import type { LibraryItem } from "./libraryItem";
import { listTemplateContents } from "./templateContents";

/** Returns "52 kcal per 100 g", or the value per ounce in imperial units. */
export function describeEnergyDensity(food: Food, formatter: Formatter): string {
  const grams = formatter.unitSystem === "metric" ? REFERENCE_GRAMS : formatter.weightUnit.size;
  return i18n.t("food.kcalPerWeight", {
    kcal: formatter.formatKcal(calculateNutrients(food, grams).kcal),
    weight: formatter.formatWeight(grams),
  });
}

/** Returns the detail line of a search result, such as "Recipe · 1 serving · 284 kcal", for `amount` or the default. */
export function describeLibraryItem(
  item: LibraryItem,
  lookup: LibraryLookup,
  formatter: Formatter,
  amount?: Amount,
): string {
  if (item.type === "template") {
    return joinDetails(
      i18n.t("food.template"),
      i18n.t("food.itemCount", { count: item.record.items.length }),
      formatter.formatKcal(sumNutrients(listTemplateContents(item.record, lookup)).kcal),
    );
  }
  const food = convertItemToFood(item, lookup);
  const { grams, portion } = amount ?? getDefaultAmount(food);
  return joinDetails(
    item.type === "recipe" ? i18n.t("food.recipe") : food.brand,
    portion ? formatter.formatPortion(portion) : formatter.formatWeight(grams),
    formatter.formatKcal(calculateNutrients(food, grams).kcal),
  );
}
