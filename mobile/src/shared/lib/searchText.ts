/** Apostrophes, and the optional marks of the Latin, Greek, Cyrillic, Hebrew and Arabic scripts. */
const IGNORED_CHARACTER_PATTERN = /['’`\u0300-\u036f\u05b0-\u05bd\u0640\u064b-\u0655]/g;
/** A run of digits, or of characters that are not digits, spaces or punctuation. */
const WORD_PATTERN = /\d+|[^\0-`{-¿×÷،؛؟\u2000-\u206f\u3000-\u3003\u3008-\u3011・]+/g;
/** Letters that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");

/** A short Latin term must start a word: "rice" does not find "licorice", while "melon" finds "watermelon". */
export const WORD_START_TERM_PATTERN = /^[a-z\d]{1,4}$/;

/**
 * Reduces an English singular and its plural to one stem, such as `berri` for "berry" and "berries". A half-typed
 * word's stem is a prefix of the whole word's.
 */
function stemWord(word: string): string {
  return word
    .replace(/^(.{2,}[^s])s$/, "$1")
    .replace(/(lea|loa|hal)ves?$/, "$1f")
    .replace(/(..(?:ch|sh|ss|.[io]|x))e$/, "$1")
    .replace(/(..[^aeiou])y/g, "$1i");
}

/** Splits `text` into terms that are independent of case, accents, punctuation and English plurals. */
export function getSearchTerms(text: string): string[] {
  const foldedText = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, "")
    .replace(REPLACED_LETTER_PATTERN, letter => LETTER_REPLACEMENTS[letter] ?? letter);
  return (foldedText.match(WORD_PATTERN) ?? []).map(stemWord);
}

/** Returns the search terms of `text`, joined by spaces. Apply it to both the query and the text to be searched. */
export function normalizeSearchText(text: string): string {
  return getSearchTerms(text).join(" ");
}
