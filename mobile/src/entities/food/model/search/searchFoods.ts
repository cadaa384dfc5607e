import { memoizeByIdentity } from "@/shared/lib/memoize";
import type { LibraryItem } from "../libraryItem";
import { convertRowToProduct, getReferenceId, loadReferenceRows, type ReferenceRow } from "../reference/referenceTable";
import { getLibrarySearchTexts } from "./librarySearchTexts";
import { correctTypos, findMatchingIndexes, parseQuery } from "./matchTerms";
import { getCompleteVariants, getPartialVariants, type QueryVariant } from "./queryVariants";
import { scoreMatch } from "./scoreMatch";

/** The table lists common foods first, so later matches of a short query are not scored unless the user logs them. */
const MAX_SCORED_ROW_COUNT = 250;

/** `isPartialMatch` marks a similar food that lacks a word of the query. It is listed only if nothing else matches. */
export type SearchResult = LibraryItem & { isPartialMatch?: boolean };

interface SearchOptions {
  /** The user's products, recipes and templates. Derived data is cached until the array's identity changes. */
  ownItems: readonly LibraryItem[];
  useCountsById: ReadonlyMap<string, number>;
  limit: number;
}

interface ScoredItem {
  item: LibraryItem;
  score: number;
}

const getReferenceColumns = memoizeByIdentity((rows: readonly ReferenceRow[]) => ({
  ids: rows.map(row => getReferenceId(row[0])),
  searchTexts: rows.map(row => row[2]),
}));

function scoreOwnItems(terms: readonly string[], { ownItems, useCountsById }: SearchOptions): ScoredItem[] {
  const searchTexts = getLibrarySearchTexts(ownItems);
  return findMatchingIndexes(searchTexts, terms).flatMap(index => {
    const item = ownItems[index];
    const searchText = searchTexts[index];
    if (!item || !searchText) {
      return [];
    }
    return { item, score: scoreMatch(terms, { searchText, useCount: useCountsById.get(item.record.id) ?? 0 }) };
  });
}

function scoreReferenceFoods(terms: readonly string[], { useCountsById, limit }: SearchOptions): ScoredItem[] {
  const rows = loadReferenceRows();
  const { ids, searchTexts } = getReferenceColumns(rows);
  const scoredRowCount = Math.max(limit, MAX_SCORED_ROW_COUNT);
  return findMatchingIndexes(searchTexts, terms)
    .filter((rowIndex, matchIndex) => matchIndex < scoredRowCount || useCountsById.has(ids[rowIndex] ?? ""))
    .flatMap(rowIndex => {
      const row = rows[rowIndex];
      if (!row) {
        return [];
      }
      const [, rank, searchText] = row;
      const record = convertRowToProduct(row);
      const score = scoreMatch(terms, { searchText, rank, useCount: useCountsById.get(record.id) ?? 0 });
      return { item: { type: "product", record }, score };
    });
}

function searchVariants(variants: readonly QueryVariant[], options: SearchOptions): LibraryItem[] {
  const rankedMatches = variants
    .flatMap(({ terms, penalty }) =>
      [...scoreOwnItems(terms, options), ...scoreReferenceFoods(terms, options)].map(({ item, score }) => ({
        item,
        score: score - penalty,
      })),
    )
    .sort((left, right) => right.score - left.score);
  const itemsById = new Map(rankedMatches.map(({ item }) => [item.record.id, item]));
  return [...itemsById.values()].slice(0, options.limit);
}

/**
 * Returns the user's items and the reference foods that match `query`, best first. A query without results is tried
 * again with typos corrected, and then with a word omitted. The first non-blank query loads the reference table.
 */
export function searchFoods(query: string, options: SearchOptions): SearchResult[] {
  const terms = parseQuery(query);
  if (terms.length === 0) {
    return [];
  }
  const exactMatches = searchVariants(getCompleteVariants(terms), options);
  if (exactMatches.length > 0) {
    return exactMatches;
  }
  const correctedTerms = correctTypos(terms, [
    getLibrarySearchTexts(options.ownItems),
    getReferenceColumns(loadReferenceRows()).searchTexts,
  ]);
  const correctedMatches = searchVariants(getCompleteVariants(correctedTerms), options);
  return correctedMatches.length > 0
    ? correctedMatches
    : searchVariants(getPartialVariants(correctedTerms), options).map(item => ({ ...item, isPartialMatch: true }));
}
