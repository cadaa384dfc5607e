import { getSearchTerms, normalizeSearchText, WORD_START_TERM_PATTERN } from "@/shared/lib/searchText";

/** The characters that normalization may remove or replace. Text that has one cannot be compared literally. */
const FOLDED_CHARACTER_PATTERN = /['`\u0080-\uffff]/;
/** The letters that stemming may put in place of others, as in "berri" for "berry" and "loaf" for "loaves". */
const STEMMED_LETTER_PATTERN = /[if]/;

interface NameMatcher {
  /** Reports whether `name` has every word of the query, whatever their order, case, accents and plural. */
  matchesName(name: string): boolean;
  /** A test that is much cheaper than normalizing. It is false only if no name inside `text` matches. */
  mayContainMatch(text: string): boolean;
}

/** A `query` without words matches every name. */
export function createNameMatcher(query: string): NameMatcher {
  const terms = getSearchTerms(query);
  const substrings = terms.map(term => (WORD_START_TERM_PATTERN.test(term) ? ` ${term}` : term));
  const literalFragments = terms.flatMap(term => term.split(STEMMED_LETTER_PATTERN));
  const resultsByName = new Map<string, boolean>();
  return {
    matchesName(name) {
      let isMatch = resultsByName.get(name);
      if (isMatch === undefined) {
        const searchText = ` ${normalizeSearchText(name)}`;
        isMatch = substrings.every(substring => searchText.includes(substring));
        resultsByName.set(name, isMatch);
      }
      return isMatch;
    },
    mayContainMatch(text) {
      const lowerCaseText = text.toLowerCase();
      return (
        literalFragments.every(fragment => lowerCaseText.includes(fragment)) || FOLDED_CHARACTER_PATTERN.test(text)
      );
    },
  };
}
