import { LIMITS } from "@/shared/api";
import { compareStrings, countCodePoints, truncateText } from "@/shared/lib/text";
import type { LibraryItem } from "./libraryItem";
import { memoizeByIdentity } from "./search/memoize";

const PADDED_NUMBER_LENGTH = 8;

const getSortKey = memoizeByIdentity(({ name }: { name: string }) =>
  name
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/\d+/g, digits => digits.padStart(PADDED_NUMBER_LENGTH, "0")),
);

/**
 * Orders `items` by name, without case or accents and with numbers by value. It compares cached keys, because on Hermes
 * each `Intl.Collator` comparison is a call into the platform.
 */
export function sortItemsByName(items: readonly LibraryItem[]): LibraryItem[] {
  return items
    .map(item => ({ item, key: getSortKey(item.record) }))
    .sort((left, right) => compareStrings(left.key, right.key))
    .map(({ item }) => item);
}

/** Appends `suffix` after a space, and shortens `name` as far as the server's length limit requires. */
export function appendNameSuffix(name: string, suffix: string): string {
  return `${truncateText(name, LIMITS.maxFoodNameLength - countCodePoints(suffix) - 1)} ${suffix}`;
}
