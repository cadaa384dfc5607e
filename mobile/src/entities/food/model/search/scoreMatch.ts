import { FOOD_RANKS, type FoodRank } from "../reference/referenceTable";
import { parseSearchDocument } from "./searchDocument";

/** Points for how a query term occurs in a food's text, averaged over the query's terms. */
const TERM_POINTS = { wholeWord: 100, prefix: 60, substring: 20, absent: -100 };
/** Points for how much of a food's title or alias the query covers. */
const TITLE_POINTS = { identical: 100, allWords: 70, someWords: 15 };
const RANK_POINTS: Record<FoodRank, number> = {
  [FOOD_RANKS.staple]: 130,
  [FOOD_RANKS.frequent]: 118,
  [FOOD_RANKS.occasional]: 106,
  [FOOD_RANKS.unqualified]: 45,
  [FOOD_RANKS.qualified]: 0,
  [FOOD_RANKS.specialty]: -110,
};
/** Puts a whole-word match above every reference food, but not a prefix: "egg" lists Egg before "Eggplant bake". */
const PERSONAL_POINTS = 240;
const MIN_FREQUENT_USE_COUNT = 3;

interface MatchedFood {
  searchText: string;
  /** Undefined for the user's own item. */
  rank?: FoodRank;
  useCount: number;
}

function scoreTerm(queryTerm: string, terms: readonly string[]): number {
  if (terms.includes(queryTerm)) {
    return TERM_POINTS.wholeWord;
  }
  if (terms.some(term => term.startsWith(queryTerm))) {
    return TERM_POINTS.prefix;
  }
  return terms.some(term => term.includes(queryTerm)) ? TERM_POINTS.substring : TERM_POINTS.absent;
}

function scoreTitle(queryTerms: readonly string[], title: readonly string[], isAlias: boolean): number {
  if (title.every(term => queryTerms.includes(term))) {
    return title.join() === queryTerms.join() ? TITLE_POINTS.identical : TITLE_POINTS.allWords;
  }
  // The user does not see aliases, so "ba" lists Bagel before White rice (basmati).
  if (isAlias) {
    return 0;
  }
  const coveredCount = title.filter(term => queryTerms.some(queryTerm => term.startsWith(queryTerm))).length;
  return (TITLE_POINTS.someWords * coveredCount) / title.length;
}

/** Tells whether the query has the last word of `title`: "rice" does for "brown rice", and not for "rice cake". */
export function includesHeadNoun(queryTerms: readonly string[], title: readonly string[]): boolean {
  return queryTerms.includes(title.at(-1) ?? "");
}

function scoreFamiliarity({ rank, useCount }: MatchedFood, hasHeadNoun: boolean): number {
  const usePoints = Math.log2(1 + useCount);
  if (rank === undefined || (hasHeadNoun && useCount >= MIN_FREQUENT_USE_COUNT)) {
    return PERSONAL_POINTS + usePoints;
  }
  return RANK_POINTS[useCount > 0 ? FOOD_RANKS.staple : rank] + usePoints;
}

/** Scores a food that contains all `queryTerms`. The highest score is listed first. */
export function scoreMatch(queryTerms: readonly string[], food: MatchedFood): number {
  const { titles, otherTerms } = parseSearchDocument(food.searchText);
  // Each alias is scored alone, so words from two of them do not add up to a match.
  const textScores = titles.map((title, index) => {
    const terms = title.concat(otherTerms);
    const termPoints = queryTerms.reduce((total, queryTerm) => total + scoreTerm(queryTerm, terms), 0);
    return termPoints / queryTerms.length + scoreTitle(queryTerms, title, index > 0);
  });
  const hasHeadNoun = titles.some(title => includesHeadNoun(queryTerms, title));
  return Math.max(...textScores) + scoreFamiliarity(food, hasHeadNoun);
}
