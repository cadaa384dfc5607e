import UFuzzy from "@leeoniya/ufuzzy";
import { memoizeByIdentity } from "@/shared/lib/memoize";
import { getSearchTerms, WORD_START_TERM_PATTERN } from "@/shared/lib/searchText";
import { removeConnectives } from "./searchDocument";

const MAX_QUERY_LENGTH = 160;
const MAX_CACHED_TERM_COUNT = 100;
const MIN_CORRECTED_LENGTH = 3;
const MAX_CORRECTED_LENGTH = 24;

/** Terms are already normalized, so uFuzzy must not split them or reject other scripts. */
const NORMALIZED_TEXT_OPTIONS: UFuzzy.Options = { interSplit: " ", intraSplit: null, intraChars: "." };

const substringMatcher = new UFuzzy(NORMALIZED_TEXT_OPTIONS);
const wordStartMatcher = new UFuzzy({ ...NORMALIZED_TEXT_OPTIONS, interLft: 2 });
const typoMatcher = new UFuzzy({
  ...NORMALIZED_TEXT_OPTIONS,
  intraMode: 1,
  intraRules: ({ length }) => ({
    intraSlice: [length > 5 ? 0 : 1, Infinity],
    intraIns: 1,
    intraTrn: 1,
    intraSub: 1,
    intraDel: length > 3 ? 1 : 0,
  }),
});

/** Returns the distinct terms of `searchTexts` in order of appearance, which puts those of common foods first. */
const getVocabulary = memoizeByIdentity((searchTexts: string[]) => [
  ...new Set(searchTexts.join(" ").replaceAll("|", " ").split(" ")),
]);

export function parseQuery(query: string): string[] {
  return removeConnectives(getSearchTerms(query.slice(0, MAX_QUERY_LENGTH)));
}

function filterByTerm(searchTexts: string[], term: string, indexes?: number[]): number[] {
  const matcher = WORD_START_TERM_PATTERN.test(term) ? wordStartMatcher : substringMatcher;
  return matcher.filter(searchTexts, term, indexes) ?? [];
}

/** A query's first term takes a full scan, and most keystrokes leave it unchanged. */
const getScanCache = memoizeByIdentity<string[], Map<string, number[]>>(() => new Map());

function scanForTerm(searchTexts: string[], term: string): number[] {
  const cache = getScanCache(searchTexts);
  if (cache.size >= MAX_CACHED_TERM_COUNT) {
    cache.clear();
  }
  const indexes = cache.get(term) ?? filterByTerm(searchTexts, term);
  cache.set(term, indexes);
  return indexes;
}

/** Returns the ascending indexes of the `searchTexts` that contain all `terms`, in any order. */
export function findMatchingIndexes(searchTexts: string[], terms: readonly string[]): readonly number[] {
  const [firstTerm, ...otherTerms] = terms;
  return firstTerm === undefined
    ? []
    : otherTerms.reduce(
        (indexes, term) => filterByTerm(searchTexts, term, indexes),
        scanForTerm(searchTexts, firstTerm),
      );
}

function findSimilarWord(term: string, vocabulary: string[]): string | undefined {
  const candidates = (typoMatcher.filter(vocabulary, term) ?? []).flatMap(index => vocabulary[index] ?? []);
  const wholeWords = candidates.filter(word => word.length <= term.length + 1);
  const hasSameInitial = (word: string): boolean => word[0] === term[0];
  return wholeWords.find(hasSameInitial) ?? candidates.find(hasSameInitial) ?? wholeWords[0];
}

function correctTypo(term: string, vocabulary: string[]): string {
  const isCorrectable = term.length >= MIN_CORRECTED_LENGTH && term.length <= MAX_CORRECTED_LENGTH && !/\d/.test(term);
  if (!isCorrectable || vocabulary.some(word => word.startsWith(term))) {
    return term;
  }
  // Doubling the wrong letter, as in "brocolli", is two edits until the doubled letter is removed.
  const undoubledTerm = term.replace(/(.)\1+/g, "$1");
  return (
    findSimilarWord(term, vocabulary) ??
    (undoubledTerm === term ? term : (findSimilarWord(undoubledTerm, vocabulary) ?? term))
  );
}

/** Replaces each term that starts no word of `searchTextLists` with the most common word that is one typo away. */
export function correctTypos(terms: readonly string[], searchTextLists: readonly string[][]): string[] {
  const vocabulary = searchTextLists.flatMap(searchTexts => getVocabulary(searchTexts));
  return terms.map(term => correctTypo(term, vocabulary));
}
