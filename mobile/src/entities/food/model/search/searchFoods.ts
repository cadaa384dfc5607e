import { getSearchTerms } from "@/shared/lib/searchText";
import type { LibraryItem } from "../libraryItem";
import { convertRowToProduct, getReferenceId, loadReferenceRows, type ReferenceRow } from "../reference/referenceTable";
import { getLibrarySearchTexts } from "./librarySearchTexts";
import { correctTypos, findMatchingIndexes, parseQuery } from "./matchTerms";
import { memoizeByIdentity } from "./memoize";
import { scoreMatch } from "./scoreMatch";

/** The table lists common foods first, so later matches of a short query are not scored unless the user logs them. */
const MAX_SCORED_ROW_COUNT = 250;
/** Words that barely change a food's values, so foods without them match too. */
const OPTIONAL_TERMS = new Set(
  getSearchTerms(
    "organic homemade fresh frozen plain regular natural pure ripe leftover overnight cold hot warm spicy smoked " +
      "crispy pan mini small medium large big double thin thick sliced chopped diced grated shredded " +
      "crushed flaked melted toasted slice piece chunk stalk stick wedge floret leaf fillet cup glass my some the",
  ),
);
/** Exceeds the difference between two common foods' ranks, so "hot chocolate" lists the drink before the bar. */
const OPTIONAL_TERM_PENALTY = 60;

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

function scoreItems(terms: readonly string[], options: SearchOptions): ScoredItem[] {
  return [...scoreOwnItems(terms, options), ...scoreReferenceFoods(terms, options)];
}

function searchTerms(terms: readonly string[], options: SearchOptions): LibraryItem[] {
  const requiredTerms = terms.filter(term => !OPTIONAL_TERMS.has(term));
  const partialMatches = requiredTerms.length < terms.length ? scoreItems(requiredTerms, options) : [];
  const rankedMatches = scoreItems(terms, options)
    .concat(partialMatches.map(({ item, score }) => ({ item, score: score - OPTIONAL_TERM_PENALTY })))
    .sort((left, right) => right.score - left.score);
  const itemsById = new Map(rankedMatches.map(({ item }) => [item.record.id, item]));
  return [...itemsById.values()].slice(0, options.limit);
}

/**
 * Returns the user's items and the reference foods that match `query`, best first. A query without results is tried
 * again with typos corrected. The first non-blank query loads the reference table.
 */
export function searchFoods(query: string, options: SearchOptions): LibraryItem[] {
  const terms = parseQuery(query);
  if (terms.length === 0) {
    return [];
  }
  const items = searchTerms(terms, options);
  if (items.length > 0) {
    return items;
  }
  const correctedTerms = correctTypos(terms, [
    getLibrarySearchTexts(options.ownItems),
    getReferenceColumns(loadReferenceRows()).searchTexts,
  ]);
  return correctedTerms.join() === terms.join() ? [] : searchTerms(correctedTerms, options);
}
