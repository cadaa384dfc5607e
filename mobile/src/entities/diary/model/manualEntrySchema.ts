import { z } from "zod";
import { LIMITS } from "@/shared/api";
import { i18n, joinWithUnit, type Formatter } from "@/shared/i18n";
import type { EntryContent } from "@/shared/lib/entryContent";
import { createNumberSchema, createOptionalNumberSchema, createTextSchema } from "@/shared/lib/fieldSchemas";
import type { Nutrients } from "@/shared/lib/nutrients";

export type ManualEntryFormValues = Record<"name" | keyof Nutrients, string>;

/** Parses the form of an entry that has calories but no food. The name and the macros are optional. */
export function createManualEntrySchema(formatter: Formatter): z.ZodType<EntryContent, ManualEntryFormValues> {
  const { decimalSeparator, formatKcal, formatNumber } = formatter;
  const maxMacroText = joinWithUnit(formatNumber(LIMITS.maxEntryMacro), i18n.t("common.gram"));
  const macroSchema = createOptionalNumberSchema({
    decimalSeparator,
    min: 0,
    max: LIMITS.maxEntryMacro,
    message: i18n.t("common.rangeError", { min: 0, max: maxMacroText }),
  });
  return z
    .object({
      name: createTextSchema(LIMITS.maxFoodNameLength),
      kcal: createNumberSchema({
        decimalSeparator,
        min: 0,
        max: LIMITS.maxEntryKcal,
        message: i18n.t("common.rangeError", { min: 0, max: formatKcal(LIMITS.maxEntryKcal) }),
      }),
      protein: macroSchema,
      fat: macroSchema,
      carbs: macroSchema,
    })
    .transform(({ name, kcal, protein = 0, fat = 0, carbs = 0 }) => ({
      itemType: "manual" as const,
      nameSnapshot: name || i18n.t("diary.quickAdd"),
      kcal,
      protein,
      fat,
      carbs,
    }));
}
