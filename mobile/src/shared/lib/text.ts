const PADDED_NUMBER_LENGTH = 8;

/**
 * Returns a key that orders names without case or accents, and with numbers by value. On Hermes each comparison of an
 * `Intl.Collator` is a call into the platform, which is too slow for a long list.
 */
export function getNameSortKey(name: string): string {
  return name
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/\d+/g, digits => digits.padStart(PADDED_NUMBER_LENGTH, "0"));
}

export function compareNames(left: string, right: string): number {
  return compareStrings(getNameSortKey(left), getNameSortKey(right));
}

/** Orders by code unit, which is chronological for calendar dates, times of day and timestamps. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Returns the length of `text` as the server measures it. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Shortens `text` to at most `maxLength` code points, ending a shortened text with an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) {
    return text;
  }
  const prefix = codePoints.slice(0, maxLength - 1).join("");
  return `${prefix.trimEnd()}…`;
}
