import { getSearchTerms } from "@/shared/lib/searchText";

/** A subset of a query's terms, and the points that its matches lose for the omitted terms. */
export interface QueryVariant {
  terms: readonly string[];
  penalty: number;
}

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
/** The last word says what a food is, so "mango sorbet" lists sorbet before mango. */
const HEAD_NOUN_PENALTY = 25;
const MAX_PARTIAL_QUERY_TERM_COUNT = 5;

/** Returns the variants whose matches are the food that `terms` name. */
export function getCompleteVariants(terms: readonly string[]): QueryVariant[] {
  const requiredTerms = terms.filter(term => !OPTIONAL_TERMS.has(term));
  const variants = [{ terms, penalty: 0 }];
  return requiredTerms.length < terms.length
    ? [...variants, { terms: requiredTerms, penalty: OPTIONAL_TERM_PENALTY }]
    : variants;
}

/** Returns the variants that omit one term, and the last term alone. Their matches are only similar foods. */
export function getPartialVariants(terms: readonly string[]): QueryVariant[] {
  if (terms.length > MAX_PARTIAL_QUERY_TERM_COUNT) {
    return [];
  }
  const variants = terms.map((_, omittedIndex) => ({
    terms: terms.filter((_, index) => index !== omittedIndex),
    penalty: omittedIndex === terms.length - 1 ? HEAD_NOUN_PENALTY : 0,
  }));
  return terms.length > 2 ? [...variants, { terms: terms.slice(-1), penalty: HEAD_NOUN_PENALTY }] : variants;
}
