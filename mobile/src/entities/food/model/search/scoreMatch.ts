import { FOOD_RANKS, type FoodRank } from "../reference/referenceTable";
import { parseSearchDocument } from "./searchDocument";

/** Points for how a query term occurs in a food's text, averaged over the query's terms. */
const TERM_POINTS = { wholeWord: 100, prefix: 60, substring: 20 };
/** Points for how much of a food's title or alias the query covers. */
const TITLE_POINTS = { identical: 100, allWords: 70, allPrefixes: 25, someWords: 15 };
const RANK_POINTS: Record<FoodRank, number> = {
  [FOOD_RANKS.staple]: 130,
  [FOOD_RANKS.frequent]: 118,
  [FOOD_RANKS.occasional]: 106,
  [FOOD_RANKS.generic]: 0,
  [FOOD_RANKS.specialty]: -110,
};
/** Puts a whole-word match above every reference food, but not a prefix: "egg" lists Egg before "Eggplant bake". */
const PERSONAL_POINTS = 240;
const POINTS_PER_USE_DOUBLING = 1;
const MIN_FREQUENT_USE_COUNT = 3;

export interface MatchedFood {
  searchText: string;
  /** Undefined for the user's own item. */
  rank?: FoodRank;
  useCount: number;
}

function scoreTerm(queryTerm: string, terms: readonly string[]): number {
  if (terms.includes(queryTerm)) {
    return TERM_POINTS.wholeWord;
  }
  return terms.some(term => term.startsWith(queryTerm)) ? TERM_POINTS.prefix : TERM_POINTS.substring;
}

function scoreTitle(queryTerms: readonly string[], title: readonly string[]): number {
  if (title.every(term => queryTerms.includes(term))) {
    return title.join() === queryTerms.join() ? TITLE_POINTS.identical : TITLE_POINTS.allWords;
  }
  const coveredCount = title.filter(term => queryTerms.some(queryTerm => term.startsWith(queryTerm))).length;
  return coveredCount === title.length
    ? TITLE_POINTS.allPrefixes
    : (TITLE_POINTS.someWords * coveredCount) / title.length;
}

/** Tells whether the query has the last word of `title`: "rice" does for "brown rice", and not for "rice cake". */
export function includesHeadNoun(queryTerms: readonly string[], title: readonly string[]): boolean {
  return queryTerms.includes(title.at(-1) ?? "");
}

function scoreFamiliarity({ rank, useCount }: MatchedFood, hasHeadNoun: boolean): number {
  const usePoints = POINTS_PER_USE_DOUBLING * Math.log2(1 + useCount);
  if (rank === undefined || (hasHeadNoun && useCount >= MIN_FREQUENT_USE_COUNT)) {
    return PERSONAL_POINTS + usePoints;
  }
  return RANK_POINTS[useCount > 0 ? FOOD_RANKS.staple : rank] + usePoints;
}

/** Scores a food that contains all `queryTerms`. The highest score is listed first. */
export function scoreMatch(queryTerms: readonly string[], food: MatchedFood): number {
  const { titles, terms } = parseSearchDocument(food.searchText);
  const termPoints = queryTerms.reduce((total, queryTerm) => total + scoreTerm(queryTerm, terms), 0);
  const titlePoints = Math.max(...titles.map(title => scoreTitle(queryTerms, title)));
  const hasHeadNoun = titles.some(title => includesHeadNoun(queryTerms, title));
  return termPoints / queryTerms.length + titlePoints + scoreFamiliarity(food, hasHeadNoun);
}
