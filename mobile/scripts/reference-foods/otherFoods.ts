import { FOOD_RANKS, type FoodRank } from "@/entities/food/model/reference/referenceTable";
import { getTitle } from "@/entities/food/model/search/searchDocument";
import { getSearchTerms } from "@/shared/lib/searchText";
import { cleanDescription, shortenName } from "./names";
import { putDefaultPortionFirst } from "./portions";
import type { SourceFood } from "./sourceFood";
import type { TableFood } from "./tableFood";

/** Standard Reference writes a brand in capitals, and the survey capitalizes it in parentheses. */
const BRAND_PATTERN = /\b(?!USDA|BBQ|NFS)[A-Z][A-Z'&.]{2,}|Mc[A-Z]|\([A-Z]/;
/** Qualifiers that mark a near-duplicate of a plainer row, or a part that is not eaten by itself. */
const VARIANT_PATTERN =
  /\b(with salt|unenriched|imported|choice|select|prime|industrial|commodity|school|added solution|separable fat|seam fat|external fat|mechanically|for use (on|with)|as ingredient)\b/i;
const PLAIN_STATE_PATTERN = /\b(raw|dry heat|average)\b/;
/** How many characters of name length a plain state or a portion is worth when ordering foods of one rank. */
const PREFERENCE_LENGTH = 15;

function getRank({ description, isSpecialty }: SourceFood, name: string): FoodRank {
  if (isSpecialty || BRAND_PATTERN.test(description) || VARIANT_PATTERN.test(description)) {
    return FOOD_RANKS.specialty;
  }
  return getTitle(name) === name ? FOOD_RANKS.unqualified : FOOD_RANKS.qualified;
}

function convertToTableFood(food: SourceFood): TableFood {
  const { refCode, description, per100G } = food;
  const name = cleanDescription(description);
  return { refCode, name, aliases: [], rank: getRank(food, name), per100G, portions: putDefaultPortionFirst(food) };
}

function getNameKey(name: string): string {
  return getSearchTerms(shortenName(name)).sort().join(" ");
}

/** Returns the names under which another row would only repeat the common food. */
function getEquivalentNames({ name, aliases }: TableFood): string[] {
  return [name, `${name}, raw`, getTitle(name), ...aliases];
}

/** A plain food has the fewest qualifiers, and so the shortest name. */
function getSortOrder({ name, portions }: TableFood): number {
  return name.length - PREFERENCE_LENGTH * (Number(PLAIN_STATE_PATTERN.test(name)) + Number(portions.length > 0));
}

/**
 * Returns the `sourceFoods` that are not among `commonFoods`, plainest first. A food is omitted if its name has the
 * same words as an earlier food's.
 */
export function selectOtherFoods(sourceFoods: readonly SourceFood[], commonFoods: readonly TableFood[]): TableFood[] {
  const commonRefCodes = new Set(commonFoods.map(({ refCode }) => refCode));
  const nameKeys = new Set(commonFoods.flatMap(getEquivalentNames).map(getNameKey));
  const otherFoods: TableFood[] = [];
  for (const food of sourceFoods.map(convertToTableFood)) {
    const nameKey = getNameKey(food.name);
    if (!commonRefCodes.has(food.refCode) && !nameKeys.has(nameKey)) {
      nameKeys.add(nameKey);
      otherFoods.push(food);
    }
  }
  return otherFoods.sort((left, right) => getSortOrder(left) - getSortOrder(right));
}
