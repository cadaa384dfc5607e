import { FOOD_RANKS } from "@/entities/food/model/reference/referenceTable";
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

function convertToTableFood({ refCode, description, isSpecialty, per100G, portions }: SourceFood): TableFood {
  const isRankedLast = isSpecialty || BRAND_PATTERN.test(description) || VARIANT_PATTERN.test(description);
  const rank = isRankedLast ? FOOD_RANKS.specialty : FOOD_RANKS.generic;
  return {
    refCode,
    name: cleanDescription(description),
    aliases: [],
    rank,
    per100G,
    portions: putDefaultPortionFirst(portions),
  };
}

function getNameKey(name: string): string {
  return getSearchTerms(shortenName(name)).sort().join(" ");
}

/**
 * Returns the `sourceFoods` that are not among `commonFoods`, shortest name first, since a plain food has the fewest
 * qualifiers. A food is omitted if its name has the same words as an earlier food's.
 */
export function selectOtherFoods(sourceFoods: readonly SourceFood[], commonFoods: readonly TableFood[]): TableFood[] {
  const commonRefCodes = new Set(commonFoods.map(({ refCode }) => refCode));
  const nameKeys = new Set(commonFoods.map(({ name }) => getNameKey(name)));
  const otherFoods: TableFood[] = [];
  for (const food of sourceFoods.map(convertToTableFood)) {
    const nameKey = getNameKey(food.name);
    if (!commonRefCodes.has(food.refCode) && !nameKeys.has(nameKey)) {
      nameKeys.add(nameKey);
      otherFoods.push(food);
    }
  }
  return otherFoods.sort((left, right) => left.name.length - right.name.length);
}
