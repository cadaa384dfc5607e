// Released apps have stored ids from these rules. A change that alters an id makes a repeated import add duplicates.
import { parse as parseUuid, v5 as createUuidV5 } from "uuid";
import { memoize } from "@/shared/lib/memoize";
import type { RowContent } from "./importFile";

const ID_NAMESPACE = parseUuid("7d1c5b0e-52a4-4f3b-9c86-3e0f6a9d41b7");
const SPACE_AND_PUNCTUATION_PATTERN = /[\s!-/:-@[-`{-~\u2010-\u201f]/g;

/** Reduces `text` to what a re-save keeps: it drops letter case, spacing, punctuation and the Unicode form. */
export function normalizeKeyword(text: string): string {
  return text.normalize("NFKC").toUpperCase().toLowerCase().replace(SPACE_AND_PUNCTUATION_PATTERN, "");
}

/** Returns a function that gives equal keys to entries with the same date, meal, name and energy. */
export function createContentKeyBuilder(): (content: RowContent) => string {
  const normalizeName = memoize(normalizeKeyword);
  return ({ date, meal, nameSnapshot, kcal }) => {
    // The first rounding makes 12.349999999 equal to the 12.35 that a spreadsheet saves for it.
    const kcalTenths = Math.round(Math.round(kcal * 100_000) / 10_000);
    return `${date}|${meal}|${normalizeName(nameSnapshot)}|${kcalTenths}`;
  };
}

/** `occurrenceIndex` is the number of earlier rows of the file that have the same `contentKey`. */
export function deriveEntryId(contentKey: string, occurrenceIndex: number): string {
  return createUuidV5(new TextEncoder().encode(`${contentKey}|${occurrenceIndex}`), ID_NAMESPACE);
}
