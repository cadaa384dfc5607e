import { getSearchTerms, normalizeSearchText } from "@/shared/lib/searchText";
import type { LibraryItem } from "../libraryItem";
import { includesHeadNoun } from "../search/scoreMatch";
import { getTitle } from "../search/searchDocument";

/** Returns the items that match `query`, best first. */
export type FindItems = (query: string) => readonly LibraryItem[];

const CONJUNCTIONS = ["and", "with"];

function getTerms(text: string): string[] {
  return getSearchTerms(text.replaceAll("&", " and "));
}

function getTitleTerms(item: LibraryItem): string[] {
  return getTerms(getTitle(item.record.name));
}

function hasName(item: LibraryItem, text: string): boolean {
  return normalizeSearchText(item.record.name) === normalizeSearchText(text);
}

/** Returns the terms of each clause of the item's name. A percentage is left out, since it is never a count. */
function getClauses(item: LibraryItem): string[][] {
  return item.record.name
    .replace(/[\d.,]+ ?%/g, "")
    .split(/[,()]/)
    .map(getTerms);
}

function startsWithPhrase(terms: readonly string[], prefixes: readonly string[]): boolean {
  return prefixes.every((prefix, index) => terms[index]?.startsWith(prefix));
}

/** Tells whether `text` is a whole clause of some item's name, such as "3 bean chili", "7up" or "Big Mac". */
export function isItemName(text: string, findItems: FindItems): boolean {
  const phrase = getTerms(text).join();
  return findItems(text).some(item => getClauses(item).some(clause => clause.join() === phrase));
}

export function hasNamePrefix(item: LibraryItem, text: string): boolean {
  return startsWithPhrase(getClauses(item).flat(), getTerms(text));
}

/**
 * Returns the item that `query` names. Search lists the user's "Carrot cake" before "Carrot, raw", but "2 carrots"
 * does not mean cake: an item of the user's whose last word was not typed yields to a food whose last word was.
 */
export function findNamedItem(query: string, findItems: FindItems): LibraryItem | undefined {
  const items = findItems(query);
  const terms = getTerms(query);
  const firstReferenceIndex = items.findIndex(({ record }) => record.source === "reference");
  const candidates = firstReferenceIndex < 0 ? items : items.slice(0, firstReferenceIndex + 1);
  return (
    items.find(item => hasName(item, query)) ??
    candidates.find(item => includesHeadNoun(terms, getTitleTerms(item))) ??
    items[0]
  );
}

/** Tells whether `lastPart` describes the best match of `text`, as in "rice, cooked" and "rice, brown". */
function endsWithQualifier(text: string, lastPart: string, findItems: FindItems): boolean {
  const item = findNamedItem(text, findItems);
  if (!item) {
    return false;
  }
  const terms = getTerms(text);
  const lastTerms = getTerms(lastPart);
  const titleTerms = getTitleTerms(item);
  const isMixedDish = getTerms(item.record.name).some(term => CONJUNCTIONS.includes(term) && !terms.includes(term));
  const isOutsideTitle = !lastTerms.some(term => titleTerms.includes(term));
  const completesTitle = titleTerms.every(term => terms.includes(term));
  const isRepetition = terms.slice(0, -lastTerms.length).some(term => lastTerms.includes(term));
  if (isMixedDish || isRepetition || !(isOutsideTitle || completesTitle)) {
    return false;
  }
  // "Milk, oats" lists two foods although it also matches "Oat milk".
  const lastItem = findNamedItem(lastPart, findItems);
  return !lastItem || !includesHeadNoun(lastTerms, getTitleTerms(lastItem));
}

/** Tells whether `text`, which has a list separator before its `lastPart`, names one food and not two. */
export function isSingleName(text: string, lastPart: string, findItems: FindItems): boolean {
  const terms = getTerms(text);
  const hasConjunction = terms.some(term => CONJUNCTIONS.includes(term));
  const titleLength = getTerms(getTitle(text)).length;
  const isSpelledAsName = findItems(text).some(item =>
    hasName(item, text)
      ? getTitleTerms(item).length === titleLength
      : hasConjunction && startsWithPhrase(getTitleTerms(item), terms),
  );
  return isSpelledAsName || endsWithQualifier(text, lastPart, findItems);
}
