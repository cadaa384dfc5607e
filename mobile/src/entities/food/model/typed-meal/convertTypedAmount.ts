import type { Portion } from "@/shared/api";
import type { Amount } from "@/shared/lib/amount";
import { getSearchTerms, normalizeSearchText } from "@/shared/lib/searchText";
import type { TypedAmount } from "./parseFoodText";
import { findUnit, type TypedUnit } from "./typedUnits";

const PIECE_UNIT = findUnit("piece");
/** Portions of several pieces: "10 almonds" is not ten handfuls. */
const BULK_LABEL_PATTERN = /\b(serving|bowl|plate|handful|bag|package)\b/;

/** Returns the portion that is one of the food named by `queryTerms`. */
function findPiecePortion(portions: readonly Portion[], queryTerms: readonly string[]): Portion | undefined {
  return (
    portions.find(({ label }) => normalizeSearchText(label) === queryTerms.at(-1)) ??
    portions.find(({ label }) => findUnit(label)?.kind !== "volume" && !BULK_LABEL_PATTERN.test(label))
  );
}

/** Prefers a portion whose qualifier was typed: "cup, sliced" for "1 cup sliced banana". */
function findUnitPortion(
  portions: readonly Portion[],
  unit: TypedUnit,
  queryTerms: readonly string[],
): Portion | undefined {
  const unitPortions = portions.filter(({ label }) => findUnit(label) === unit);
  return unitPortions.find(({ label }) => queryTerms.includes(getSearchTerms(label).at(-1) ?? "")) ?? unitPortions[0];
}

function findPortion(portions: readonly Portion[], unit: TypedUnit | undefined, query: string): Portion | undefined {
  const queryTerms = getSearchTerms(query);
  if (!unit) {
    return findPiecePortion(portions, queryTerms);
  }
  // A piece of pizza is not the portion labelled "pizza", so the query does not choose here.
  return (
    findUnitPortion(portions, unit, queryTerms) ?? (unit === PIECE_UNIT ? findPiecePortion(portions, []) : undefined)
  );
}

function findGramsPerMilliliter(portions: readonly Portion[]): number | undefined {
  return portions.flatMap(({ label, grams }) => {
    const unit = findUnit(label);
    return unit?.kind === "volume" ? [grams / unit.milliliters] : [];
  })[0];
}

export function multiplyPortion({ label, grams }: Portion, quantity: number): Amount {
  return { grams: quantity * grams, portion: { label, quantity } };
}

/** Returns the weight of a typed amount of the food named `query`, or undefined if its `portions` do not give one. */
export function convertTypedAmount(
  { quantity, unit }: TypedAmount,
  portions: readonly Portion[],
  query: string,
): Amount | undefined {
  if (unit?.kind === "weight") {
    return { grams: quantity * unit.grams };
  }
  const portion = findPortion(portions, unit, query);
  if (portion) {
    return multiplyPortion(portion, quantity);
  }
  const density = findGramsPerMilliliter(portions);
  return unit?.kind === "volume" && density ? { grams: quantity * unit.milliliters * density } : undefined;
}
