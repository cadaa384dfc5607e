import { REFERENCE_GRAMS } from "@/entities/food";
import type { Product } from "@/shared/api";
import type { Formatter } from "@/shared/i18n";
import { MACROS, type Nutrients } from "@/shared/lib/nutrients";
import { parseNumber } from "@/shared/lib/parseNumber";
import { removeFloatingPointError } from "@/shared/lib/precision";

export const NUTRIENT_FIELDS = ["kcal", ...MACROS] as const;

type NumberField = keyof Nutrients | "serving";
export type NutrientBasis = "per100G" | "perServing";

export interface ProductFormValues extends Record<"name" | "brand" | NumberField, string> {
  basis: NutrientBasis;
  /** The numbers that the fields' texts were rounded from. Each applies for as long as its text is unchanged. */
  exactNumbers: Partial<Record<NumberField, { text: string; value: number }>>;
}

/** Nutrients are always typed in kcal and grams. Only the serving size follows the unit system. */
function getUnitSize(field: NumberField, formatter: Formatter): number {
  return field === "serving" ? formatter.weightUnit.size : 1;
}

/** Returns the value of `field` in kcal or grams, or undefined if its text is no number. */
export function readNumber(values: ProductFormValues, field: NumberField, formatter: Formatter): number | undefined {
  const exactNumber = values.exactNumbers[field];
  if (exactNumber?.text === values[field]) {
    return exactNumber.value;
  }
  const typedNumber = parseNumber(values[field], formatter.decimalSeparator);
  return typedNumber === undefined ? undefined : typedNumber * getUnitSize(field, formatter);
}

function writeNumbers(
  values: ProductFormValues,
  numbers: Partial<Record<NumberField, number>>,
  formatter: Formatter,
): ProductFormValues {
  const newValues = { ...values, exactNumbers: { ...values.exactNumbers } };
  for (const field of [...NUTRIENT_FIELDS, "serving"] as const) {
    const value = numbers[field];
    if (value !== undefined) {
      const text = formatter.formatInputNumber(value / getUnitSize(field, formatter));
      newValues[field] = text;
      newValues.exactNumbers[field] = { text, value };
    }
  }
  return newValues;
}

export function createProductFormValues(product: Partial<Product>, formatter: Formatter): ProductFormValues {
  const { name = "", brand = "", kcal100, protein100, fat100, carbs100, servingG } = product;
  return writeNumbers(
    { name, brand, basis: "per100G", kcal: "", protein: "", fat: "", carbs: "", serving: "", exactNumbers: {} },
    { kcal: kcal100, protein: protein100, fat: fat100, carbs: carbs100, serving: servingG },
    formatter,
  );
}

/** Returns the weight to which the nutrient fields refer, or undefined if that is a serving without a size. */
export function getBasisGrams(values: ProductFormValues, formatter: Formatter): number | undefined {
  return values.basis === "per100G" ? REFERENCE_GRAMS : readNumber(values, "serving", formatter) || undefined;
}

/** Changes the basis and converts the nutrient fields to it. Without a serving size they stay as typed. */
export function changeBasis(values: ProductFormValues, basis: NutrientBasis, formatter: Formatter): ProductFormValues {
  const newValues = { ...values, basis };
  const oldGrams = getBasisGrams(values, formatter);
  const newGrams = getBasisGrams(newValues, formatter);
  if (oldGrams === undefined || newGrams === undefined) {
    return newValues;
  }
  const convertedNumbers: Partial<Record<NumberField, number>> = {};
  for (const field of NUTRIENT_FIELDS) {
    const value = readNumber(values, field, formatter);
    convertedNumbers[field] = value === undefined ? undefined : convertNutrient(value, oldGrams, newGrams);
  }
  return writeNumbers(newValues, convertedNumbers, formatter);
}

/** Converts `value` per `fromGrams` to `toGrams`. */
export function convertNutrient(value: number, fromGrams: number, toGrams: number): number {
  return fromGrams === toGrams ? value : removeFloatingPointError((value * toGrams) / fromGrams);
}

/** Returns protein, fat and carbs per 100 g added up, to one decimal. A field that is no number counts as 0. */
export function sumMacrosPer100G(values: ProductFormValues, formatter: Formatter): number {
  const basisGrams = getBasisGrams(values, formatter);
  const sum = MACROS.reduce((total, macro) => total + (readNumber(values, macro, formatter) ?? 0), 0);
  return basisGrams === undefined ? 0 : Number(convertNutrient(sum, basisGrams, REFERENCE_GRAMS).toFixed(1));
}
