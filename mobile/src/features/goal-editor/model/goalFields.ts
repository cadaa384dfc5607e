import { z } from "zod";
import type { GoalValues } from "@/entities/account";
import { createVolumeSchema } from "@/entities/water";
import { LIMITS } from "@/shared/api";
import { i18n, joinWithUnit, type Formatter } from "@/shared/i18n";
import { createNumberSchema } from "@/shared/lib/fieldSchemas";

type GoalFormValues = Record<keyof GoalValues, string>;

/** The goals that each of the three sheets edits. */
export const GOAL_GROUPS = {
  kcal: ["kcal"],
  macros: ["proteinG", "fatG", "carbsG"],
  water: ["waterMl"],
} as const;

export type GoalGroup = keyof typeof GOAL_GROUPS;

export function createGoalFormValues(goals: GoalValues, { formatInputNumber, volumeUnit }: Formatter): GoalFormValues {
  const wholeVolume = Math.round(goals.waterMl / volumeUnit.size);
  const isWholeVolume = Math.round(wholeVolume * volumeUnit.size) === goals.waterMl;
  return {
    kcal: formatInputNumber(goals.kcal),
    proteinG: formatInputNumber(goals.proteinG),
    fatG: formatInputNumber(goals.fatG),
    carbsG: formatInputNumber(goals.carbsG),
    // 1,893 ml shows as 64 fl oz, not 64.01. Either text parses back to the same milliliters.
    waterMl: formatInputNumber(isWholeVolume ? wholeVolume : goals.waterMl / volumeUnit.size),
  };
}

export function createGoalsSchema(formatter: Formatter): z.ZodType<GoalValues, GoalFormValues> {
  const { decimalSeparator, formatNumber } = formatter;

  function createGoalSchema(min: number, max: number, unit: string): z.ZodType<number, string> {
    const message = i18n.t("common.rangeError", { min: formatNumber(min), max: joinWithUnit(formatNumber(max), unit) });
    return createNumberSchema({ decimalSeparator, min, max, message }).transform(value => Math.round(value));
  }

  const macroSchema = createGoalSchema(0, LIMITS.maxGoalMacroG, i18n.t("common.gram"));
  return z.object({
    kcal: createGoalSchema(LIMITS.minGoalKcal, LIMITS.maxGoalKcal, i18n.t("common.kcal")),
    proteinG: macroSchema,
    fatG: macroSchema,
    carbsG: macroSchema,
    waterMl: createVolumeSchema(LIMITS.minGoalWaterMl, LIMITS.maxGoalWaterMl, formatter),
  });
}
