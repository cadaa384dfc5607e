import { LIMITS, type RecipeIngredient } from "@/shared/api";
import { i18n, type Formatter } from "@/shared/i18n";
import { parseNumberField } from "@/shared/lib/fieldSchemas";
import { removeFloatingPointError } from "@/shared/lib/precision";

/** The smallest step that `formatInputNumber` shows. */
const INPUT_PRECISION = 0.01;
/** Smaller typed numbers count as zero. */
const MIN_TYPED_VALUE = 0.001;

/** A number on the cooking screen that rescales the recipe when it is edited. Its values are in its display unit. */
export interface ScaleField {
  id: string;
  originalValue: number;
  /** The step to which the displayed value is rounded. */
  precision: number;
  maxValue: number;
  maxValueText: string;
}

/** Every displayed number derives from the saved recipe and the unrounded `factor`, so rounding cannot accumulate. */
export interface CookingScale {
  factor: number;
  /** The field that shows typed text in place of its derived value. */
  edit?: { fieldId: string; text: string; previousFactor: number; error: string | undefined };
}

export const ORIGINAL_SCALE: CookingScale = { factor: 1 };

export function createServingsField(servings: number, formatter: Formatter): ScaleField {
  return {
    id: "servings",
    originalValue: servings,
    precision: INPUT_PRECISION,
    maxValue: LIMITS.maxServings,
    maxValueText: formatter.formatNumber(LIMITS.maxServings),
  };
}

export function createIngredientField({ id, grams }: RecipeIngredient, formatter: Formatter): ScaleField {
  return {
    id: `ingredient:${id}`,
    originalValue: grams / formatter.weightUnit.size,
    precision: formatter.unitSystem === "metric" ? 1 : INPUT_PRECISION,
    maxValue: LIMITS.maxGrams / formatter.weightUnit.size,
    maxValueText: formatter.formatWeightLimit(LIMITS.maxGrams),
  };
}

/** Multiplies without floating-point error in the last digits, so a line typed as 5000 g is not just over the limit. */
export function scaleValue(value: number, factor: number): number {
  return removeFloatingPointError(value * factor);
}

/** Formats `value` rounded to `precision`. A value that would round to 0 is shown as "<1" or "<0.01". */
export function formatScaledValue(value: number, formatter: Formatter, precision = INPUT_PRECISION): string {
  const roundedValue = Math.round(value / precision) * precision;
  return roundedValue > 0 ? formatter.formatInputNumber(roundedValue) : `<${formatter.formatInputNumber(precision)}`;
}

export function getFieldText({ factor, edit }: CookingScale, field: ScaleField, formatter: Formatter): string {
  return edit?.fieldId === field.id
    ? edit.text
    : formatScaledValue(scaleValue(field.originalValue, factor), formatter, field.precision);
}

/** Rescales from the typed `text`. While that is blank or invalid, the factor from before this edit applies. */
export function changeFieldText(
  scale: CookingScale,
  field: ScaleField,
  text: string,
  formatter: Formatter,
): CookingScale {
  const previousFactor = scale.edit?.fieldId === field.id ? scale.edit.previousFactor : scale.factor;
  const edit = { fieldId: field.id, text, previousFactor, error: undefined };
  const { decimalSeparator } = formatter;
  const value = parseNumberField(text, { decimalSeparator, min: MIN_TYPED_VALUE, max: field.maxValue });
  if (value === undefined) {
    const error = text.trim() === "" ? undefined : i18n.t("common.positiveRangeError", { max: field.maxValueText });
    return { factor: previousFactor, edit: { ...edit, error } };
  }
  // 14.2 g is shown as 14 g and 200 g as 7.05 oz, so typing the shown number means the original.
  const isOriginal = [INPUT_PRECISION, field.precision].some(
    precision => formatScaledValue(value, formatter) === formatScaledValue(field.originalValue, formatter, precision),
  );
  return { factor: isOriginal ? 1 : value / field.originalValue, edit };
}

/** Ends the edit of `field` when it loses focus. Invalid text stays, with its error. */
export function endFieldEdit(scale: CookingScale, field: ScaleField): CookingScale {
  return scale.edit?.fieldId === field.id && scale.edit.error === undefined ? { factor: scale.factor } : scale;
}
