import type { LibraryItem } from "../libraryItem";
import { getLibrarySearchTexts } from "./librarySearchTexts";
import { correctTypos, findMatchingIndexes, parseQuery } from "./matchTerms";

/** Returns the `items` whose name or brand matches `query`, in their given order. A blank query matches all. */
export function filterLibraryItems<Item extends LibraryItem>(items: readonly Item[], query: string): readonly Item[] {
  const terms = parseQuery(query);
  if (terms.length === 0) {
    return items;
  }
  const searchTexts = getLibrarySearchTexts(items);
  const exactIndexes = findMatchingIndexes(searchTexts, terms);
  const indexes =
    exactIndexes.length > 0 ? exactIndexes : findMatchingIndexes(searchTexts, correctTypos(terms, [searchTexts]));
  return indexes.flatMap(index => items[index] ?? []);
}
