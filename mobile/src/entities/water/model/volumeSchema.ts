import type { z } from "zod";
import { i18n, joinWithUnit, type Formatter } from "@/shared/i18n";
import { createNumberSchema } from "@/shared/lib/fieldSchemas";

/** Parses a volume typed in the user's unit into whole milliliters from `minMl` to `maxMl`. */
export function createVolumeSchema(minMl: number, maxMl: number, formatter: Formatter): z.ZodType<number, string> {
  const { decimalSeparator, formatNumber, volumeUnit } = formatter;
  const min = Math.ceil(minMl / volumeUnit.size);
  const max = Math.floor(maxMl / volumeUnit.size);
  const message = i18n.t("common.rangeError", {
    min: formatNumber(min),
    max: joinWithUnit(formatNumber(max), volumeUnit.symbol),
  });
  return createNumberSchema({ decimalSeparator, min: 0, max: Infinity, message })
    .transform(volume => Math.round(volume * volumeUnit.size))
    .refine(ml => ml >= minMl && ml <= maxMl, message);
}
