import type { MealLine } from "@/entities/food";
import { LIMITS } from "@/shared/api";
import { i18n, joinDetails, type Formatter } from "@/shared/i18n";
import { MACROS, type Nutrients } from "@/shared/lib/nutrients";

const PLAIN_WATER_PATTERN = /^water(,|$)/i;

/** Returns the detail text of a typed line: its problem, or its amount above its macros. */
export function describeLine(line: MealLine, nutrients: Nutrients, formatter: Formatter): string {
  const { text, amount, amountSource = "typed", problem } = line;
  if (problem) {
    return i18n.t(`addEntry.problems.${problem}`, {
      text,
      unit: formatter.weightUnit.symbol,
      max: formatter.formatWeightLimit(LIMITS.maxGrams),
    });
  }
  const amountText = joinDetails(
    amount ? formatter.formatAmount(amount) : i18n.t("food.template"),
    amountSource !== "typed" && i18n.t(`addEntry.amountSources.${amountSource}`),
  );
  if (PLAIN_WATER_PATTERN.test(line.item?.record.name ?? "")) {
    return `${amountText}\n${i18n.t("addEntry.plainWaterNote")}`;
  }
  const macroTexts = MACROS.map(macro =>
    i18n.t(`addEntry.shortMacros.${macro}`, { grams: formatter.formatMacroNumber(nutrients[macro]) }),
  );
  return `${amountText}\n${joinDetails(...macroTexts)}`;
}
