const nameCollator = new Intl.Collator(undefined, { sensitivity: "base", numeric: true });

/** Orders names as a person would: without case or accents, and with numbers by value. */
export function compareNames(left: string, right: string): number {
  return nameCollator.compare(left, right);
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
