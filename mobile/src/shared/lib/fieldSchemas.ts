import { z } from "zod";
import { i18n } from "@/shared/i18n";
import { parseNumber, type DecimalSeparator } from "./parseNumber";
import { countCodePoints } from "./text";

export interface NumberFieldRules {
  decimalSeparator: DecimalSeparator;
  min: number;
  max: number;
  isInteger?: boolean;
  /** Shown for any invalid text. It says what to enter. */
  message: string;
}

/** Returns the number that `text` states, or undefined if it is no number or breaks `rules`. */
export function parseNumberField(text: string, rules: Omit<NumberFieldRules, "message">): number | undefined {
  const value = parseNumber(text, rules.decimalSeparator);
  if (value === undefined) {
    return undefined;
  }
  const isValid = value >= rules.min && value <= rules.max && (!rules.isInteger || Number.isInteger(value));
  return isValid ? value : undefined;
}

/** Parses the text of a required number field. */
export function createNumberSchema(rules: NumberFieldRules): z.ZodType<number, string> {
  return z
    .string()
    .transform(text => parseNumberField(text, rules))
    .pipe(z.number(rules.message));
}

/** Parses the text of an optional number field. Blank text gives undefined. */
export function createOptionalNumberSchema(rules: NumberFieldRules): z.ZodType<number | undefined, string> {
  return z
    .string()
    .transform(text => text.trim() || undefined)
    .pipe(createNumberSchema(rules).optional());
}

/** Trims a text field and limits its length in code points, as the server counts them. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => countCodePoints(text) <= maxLength, i18n.t("common.textTooLong", { maxLength }));
}

export function createNameSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, i18n.t("common.nameRequired"));
}
