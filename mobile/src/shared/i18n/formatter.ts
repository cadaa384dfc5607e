import type { EntryPortion, UnitSystem } from "@/shared/api";
import type { Amount } from "@/shared/lib/amount";
import type { DecimalSeparator } from "@/shared/lib/parseNumber";
import { VOLUME_UNITS, WEIGHT_UNITS, type Unit } from "@/shared/lib/units";
import { createDateFormatter, type DateFormatOptions, type DateFormatter } from "./dateFormatter";
import { i18n } from "./i18n";

/** Portion labels that begin with one of these nouns take a plural: "2 cups, sliced". */
const COUNTABLE_PORTION_PATTERN =
  /^(serving|cup|slice|piece|tablespoon|teaspoon|bar|can|bottle|container|packet|fillet|stick|link|scoop|clove)(?=$|,| \()/;

export interface FormatOptions extends DateFormatOptions {
  unitSystem: UnitSystem;
}

/** Formats values for the phone's locale and the account's unit system. A number never breaks from its unit. */
export interface Formatter extends DateFormatter {
  unitSystem: UnitSystem;
  weightUnit: Unit;
  volumeUnit: Unit;
  decimalSeparator: DecimalSeparator;
  formatNumber(value: number, maxFractionDigits?: number): string;
  /** Formats `value` for a text field, with at most two decimals, so that `parseNumber` reads it back. */
  formatInputNumber(value: number): string;
  /** Formats grams of a macronutrient without the unit, with a decimal below 10. */
  formatMacroNumber(grams: number): string;
  formatKcal(kcal: number): string;
  formatWeight(grams: number): string;
  /** Formats an upper limit, rounded down so that the stated value is itself valid. */
  formatWeightLimit(grams: number): string;
  formatVolume(ml: number): string;
  /** Returns, for example, "1.5 servings". */
  formatPortion(portion: EntryPortion): string;
  /** Returns, for example, "1 medium · 118 g" or "180 g". */
  formatAmount(amount: Amount): string;
}

export function joinWithUnit(formattedNumber: string, unitSymbol: string): string {
  return `${formattedNumber}\u00a0${unitSymbol}`;
}

/** Joins the parts of a detail line with middle dots, leaving out the absent ones. */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join("\u00a0· ");
}

export function createFormatter(options: FormatOptions): Formatter {
  const weightUnit = WEIGHT_UNITS[options.unitSystem];
  const volumeUnit = VOLUME_UNITS[options.unitSystem];
  const numberFormats: Intl.NumberFormat[] = [];

  function formatNumber(value: number, maxFractionDigits = 0): string {
    const numberFormat = (numberFormats[maxFractionDigits] ??= new Intl.NumberFormat(options.locale, {
      maximumFractionDigits: maxFractionDigits,
    }));
    // Hermes on iOS rounds a half to the even neighbor, and other platforms round it up.
    const scale = 10 ** maxFractionDigits;
    return numberFormat.format(Math.round(value * scale) / scale);
  }

  function formatWeight(grams: number): string {
    const value = grams / weightUnit.size;
    const hasDecimal = value < 10 || options.unitSystem === "imperial";
    const isBelowPrecision = value > 0 && value < 0.05;
    const text = isBelowPrecision ? `<${formatNumber(0.1, 1)}` : formatNumber(value, hasDecimal ? 1 : 0);
    return joinWithUnit(text, weightUnit.symbol);
  }

  function formatPortion({ label, quantity }: EntryPortion): string {
    const isPlural = Number(quantity.toFixed(2)) > 1;
    return joinWithUnit(formatNumber(quantity, 2), isPlural ? label.replace(COUNTABLE_PORTION_PATTERN, "$1s") : label);
  }

  const decimalSeparator = formatNumber(1.5, 1).includes(",") ? "," : ".";

  return {
    ...createDateFormatter(options),
    unitSystem: options.unitSystem,
    weightUnit,
    volumeUnit,
    decimalSeparator,
    formatNumber,
    formatInputNumber: value => String(Number(value.toFixed(2))).replace(".", decimalSeparator),
    formatMacroNumber: grams => formatNumber(grams, grams < 10 ? 1 : 0),
    formatKcal: kcal => joinWithUnit(formatNumber(kcal), i18n.t("common.kcal")),
    formatWeight,
    formatWeightLimit: grams => joinWithUnit(formatNumber(Math.floor(grams / weightUnit.size)), weightUnit.symbol),
    formatVolume: ml => joinWithUnit(formatNumber(ml / volumeUnit.size), volumeUnit.symbol),
    formatPortion,
    formatAmount: ({ grams, portion }) => joinDetails(portion && formatPortion(portion), formatWeight(grams)),
  };
}
