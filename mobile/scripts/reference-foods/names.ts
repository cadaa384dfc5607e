import { LIMITS } from "@/shared/api/limits";
import { truncateText } from "@/shared/lib/text";

export type Replacement = [pattern: RegExp, replacement: string];

/** Removes USDA's catalog headings and boilerplate, spells out its abbreviations and corrects its typos. */
const DESCRIPTION_REPLACEMENTS: Replacement[] = [
  [/\s+/g, " "],
  [/^(Alcoholic beverages?|Beverages|Crustaceans|Mollusks|Spices|Snacks|Game meat|Leavening agents), (?!NFS)/i, ""],
  [/^(Fast foods?|Restaurant|School lunch), (.*)/i, "$2, $1"],
  [/, Fast foods?$/i, ", fast food"],
  [/, Restaurant$/, ", restaurant"],
  [/^Cereals ready-to-eat/, "Cereal"],
  [/^Babyfood/, "Baby food"],
  [/Bluberries/, "Blueberries"],
  [/Chesnut/, "chestnut"],
  [/mulligatawany/, "mulligatawny"],
  [/Pannetone/, "Panettone"],
  [/Turrnip/, "Turnip"],
  [/ ?\((includes|include|may contain) [^)]*\)/gi, ""],
  [/, (broilers? or fryers|variety meats and by-products|all grades|all classes|mixed species|mature seeds)/g, ""],
  [/^(Pork|Lamb), (fresh|domestic),/, "$1,"],
  [/separable /g, ""],
  [/trimmed to (\S+?) ?" fat/g, '$1" fat'],
  [/(?<=, )cooked, (boiled|braised|broiled|grilled|roasted|fried|pan-fried|simmered|stewed|baked)/g, "$1"],
  [/boiled, drained/g, "boiled"],
  [/, NFS\b/g, ", average"],
  [/NS as to ([^,]*)/g, "any $1"],
  [/^Fish, (?!white,|fish|tofu|any )(?=[\w ]+,)/, ""],
  [/^(Nuts|Seeds), (?!average)/, ""],
];

/** Matches the catalog order of "Soup, lentil", which reads better as "lentil soup". */
const CATEGORY_FIRST_PATTERN =
  /^(Bread|Cake|Cheese|Cookies?|Crackers|Oil|Pie|Sauce|Soup), (?!average|with|any |from )([\w'-]+(?: [\w'-]+)?)(?=,|$)/;

/** American words, each with the words that replace it in other varieties of English or in everyday use. */
const SYNONYMS: Replacement[] = [
  [/\byogurt/i, "yoghurt"],
  [/\bzucchini/i, "courgette"],
  [/\beggplant/i, "aubergine"],
  [/\bshrimp/i, "prawn"],
  [/\bbeets?\b/i, "beetroot"],
  [/\bwhole[- ]wheat/i, "wholemeal"],
  [/\bwhole[- ]wheat/i, "wholewheat"],
  [/\bwhole[- ](wheat|grain)/i, "wholegrain"],
  [/\bground (beef|pork|lamb|turkey|chicken)/i, "$1 mince"],
  [/\bground (beef|pork|lamb|turkey|chicken)/i, "minced $1"],
  [/\bcanned/i, "tinned"],
  [/\bsoy\b/i, "soya"],
  [/\bchili\b/i, "chilli"],
  [/\bomelet\b/i, "omelette"],
  [/\blasagna/i, "lasagne"],
  [/\bdoughnut/i, "donut"],
  [/\bpita\b/i, "pitta"],
  [/\bportabella/i, "portobello"],
  [/\bcrimini/i, "cremini"],
  [/\blicorice/i, "liquorice"],
  [/\bphyllo dough/i, "filo pastry"],
  [/\bmolasses/i, "treacle"],
  [/\bflavor/i, "flavour"],
  [/\bgingersnaps/i, "ginger nut biscuits"],
  [/\bpapad\b/i, "poppadom"],
  [/\bseaweed, laver/i, "nori"],
  [/\bbread, toasted/i, "toast"],
  [/\bbroiled/i, "grilled"],
  [/\bbarbecue\b/i, "bbq"],
  [/\bcola\b/i, "coke"],
  [/\bmayonnaise/i, "mayo"],
  [/\bvegetables?\b/i, "veggie"],
  [/\blowfat/i, "low fat"],
  [/\bnonfat/i, "fat free"],
];

export function applyReplacements(text: string, replacements: readonly Replacement[]): string {
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

export function cleanDescription(description: string): string {
  const name = applyReplacements(description, DESCRIPTION_REPLACEMENTS)
    .replace(CATEGORY_FIRST_PATTERN, (_, category: string, kind: string) => `${kind} ${category.toLowerCase()}`)
    .trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Fits `name` to a product's limit. Its last qualifier, which is usually the preparation, is kept. */
export function shortenName(name: string): string {
  const lastQualifier = /, [^,]{1,30}$/.exec(name)?.[0] ?? "";
  const leadingText = name.slice(0, name.length - lastQualifier.length);
  return truncateText(leadingText, LIMITS.maxFoodNameLength - lastQualifier.length) + lastQualifier;
}

/** Returns `names`, followed by their variants that use a synonym. */
export function addSynonyms(names: readonly string[]): string[] {
  const variants = SYNONYMS.flatMap(([pattern, synonym]) => names.map(name => name.replace(pattern, synonym)));
  return [...new Set([...names, ...variants])];
}
