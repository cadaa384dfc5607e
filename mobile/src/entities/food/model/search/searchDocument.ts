import { getSearchTerms, normalizeSearchText } from "@/shared/lib/searchText";

const FIELD_SEPARATOR = "|";
const CONNECTIVES = new Set(["a", "an", "and", "in", "n", "of", "on", "with"]);

/** What a food is matched by. */
interface SearchDocument {
  /** The terms of the food's title, followed by those of each alias. */
  titles: string[][];
  /** The terms of its qualifiers, brand and keywords. */
  otherTerms: string[];
}

/** Returns `name` without its qualifiers: "White rice" for "White rice, cooked". */
export function getTitle(name: string): string {
  return name.replace(/[,(].*/, "");
}

/** Removes words such as "and" and "with", unless `terms` has no others. */
export function removeConnectives(terms: string[]): string[] {
  const remainingTerms = terms.filter(term => !CONNECTIVES.has(term));
  return remainingTerms.length > 0 ? remainingTerms : terms;
}

/** Serializes a document as `title|title|other terms`, the string that uFuzzy filters. */
export function formatSearchDocument(names: readonly string[], keywords = ""): string {
  const titles = new Set(names.map(name => normalizeSearchText(getTitle(name))));
  const titleTerms = new Set([...titles].flatMap(title => title.split(" ")));
  const qualifiers = names.map(name => name.slice(getTitle(name).length));
  const otherTerms = getSearchTerms([...qualifiers, keywords].join(" ")).filter(term => !titleTerms.has(term));
  return [...titles, [...new Set(otherTerms)].join(" ")].join(FIELD_SEPARATOR);
}

export function parseSearchDocument(searchText: string): SearchDocument {
  const fields = searchText.split(FIELD_SEPARATOR).map(field => field.split(" "));
  return { titles: fields.slice(0, -1).map(removeConnectives), otherTerms: fields.at(-1) ?? [] };
}
