import { z } from "zod";
import { REFERENCE_GRAMS, type ProductFields } from "@/entities/food";
import { LIMITS } from "@/shared/api";
import { i18n, joinWithUnit, type Formatter } from "@/shared/i18n";
import { createNameSchema, createTextSchema } from "@/shared/lib/fieldSchemas";
import type { Nutrients } from "@/shared/lib/nutrients";
import { convertNutrient, getBasisGrams, readNumber, type ProductFormValues } from "./productForm";

type ReportIssue = (field: keyof ProductFormValues, message: string) => void;

function parseServing(values: ProductFormValues, formatter: Formatter, reportIssue: ReportIssue): number | undefined {
  const isOmitted = values.serving.trim() === "" && values.basis === "per100G";
  const servingG = readNumber(values, "serving", formatter);
  if (!isOmitted && (!servingG || servingG > LIMITS.maxGrams)) {
    reportIssue("serving", i18n.t("common.positiveRangeError", { max: formatter.formatWeightLimit(LIMITS.maxGrams) }));
  }
  return servingG;
}

/** Returns the value of `field` per 100 g. A blank macro is 0; calories are required. */
function parseNutrient(
  values: ProductFormValues,
  field: keyof Nutrients,
  formatter: Formatter,
  reportIssue: ReportIssue,
): number {
  const isKcal = field === "kcal";
  const basisGrams = getBasisGrams(values, formatter);
  if (basisGrams === undefined || (!isKcal && values[field].trim() === "")) {
    return 0;
  }
  const maxPer100G = isKcal ? LIMITS.maxKcalPer100G : LIMITS.maxMacroPer100G;
  const valuePer100G = convertNutrient(readNumber(values, field, formatter) ?? Infinity, basisGrams, REFERENCE_GRAMS);
  if (valuePer100G > maxPer100G) {
    const max = Math.floor(convertNutrient(maxPer100G, REFERENCE_GRAMS, basisGrams) * 10) / 10;
    const unit = i18n.t(isKcal ? "common.kcal" : "common.gram");
    reportIssue(
      field,
      i18n.t("common.rangeError", { min: 0, max: joinWithUnit(formatter.formatNumber(max, 1), unit) }),
    );
  }
  return valuePer100G;
}

function parseText(
  values: ProductFormValues,
  field: "name" | "brand",
  schema: z.ZodString,
  reportIssue: ReportIssue,
): string {
  const { data = "", error } = schema.safeParse(values[field]);
  error?.issues.forEach(issue => reportIssue(field, issue.message));
  return data;
}

/** Parses the product form. The limits of the nutrient fields depend on the basis and the serving size. */
export function createProductSchema(formatter: Formatter): z.ZodType<ProductFields, ProductFormValues> {
  const nameSchema = createNameSchema(LIMITS.maxFoodNameLength);
  const brandSchema = createTextSchema(LIMITS.maxBrandLength);
  return z.custom<ProductFormValues>().transform((values, context) => {
    const reportIssue: ReportIssue = (field, message) => context.addIssue({ code: "custom", path: [field], message });
    return {
      name: parseText(values, "name", nameSchema, reportIssue),
      brand: parseText(values, "brand", brandSchema, reportIssue) || undefined,
      kcal100: parseNutrient(values, "kcal", formatter, reportIssue),
      protein100: parseNutrient(values, "protein", formatter, reportIssue),
      fat100: parseNutrient(values, "fat", formatter, reportIssue),
      carbs100: parseNutrient(values, "carbs", formatter, reportIssue),
      servingG: parseServing(values, formatter, reportIssue),
    };
  });
}
