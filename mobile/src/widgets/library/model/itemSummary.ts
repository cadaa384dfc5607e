import {
  calculateServingNutrients,
  calculateTemplateTotals,
  convertProductToFood,
  describeEnergyDensity,
  type LibraryItem,
  type LibraryLookup,
} from "@/entities/food";
import { i18n, joinDetails, type Formatter } from "@/shared/i18n";
import { SERVING_LABEL } from "@/shared/lib/amount";

/** Returns the detail line of a Library row, such as "4 servings · 406 kcal each". */
export function summarizeItem({ type, record }: LibraryItem, lookup: LibraryLookup, formatter: Formatter): string {
  switch (type) {
    case "product":
      return joinDetails(record.brand, describeEnergyDensity(convertProductToFood(record), formatter));
    case "recipe":
      return joinDetails(
        formatter.formatPortion({ label: SERVING_LABEL, quantity: record.servings }),
        i18n.t("library.kcalEach", { kcal: formatter.formatKcal(calculateServingNutrients(record, lookup).kcal) }),
      );
    case "template":
      return joinDetails(
        i18n.t("food.itemCount", { count: record.items.length }),
        formatter.formatKcal(calculateTemplateTotals(record, lookup).kcal),
      );
  }
}
