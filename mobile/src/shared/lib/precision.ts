const SIGNIFICANT_DIGIT_COUNT = 14;

/** Drops the error in the last digits of a computed `value`, which could otherwise take it just past a limit. */
export function removeFloatingPointError(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}
