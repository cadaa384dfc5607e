import type { ReactElement } from "react";
import type { TemplateItem } from "@/shared/api";
import { sumNutrients } from "@/shared/lib/nutrients";
import type { LibraryLookup } from "../model/food";
import { listTemplateItemContents, summarizeTemplateItem } from "../model/templateContents";
import { FoodAmountRow } from "./FoodAmountRow";

interface TemplateItemRowProps {
  item: TemplateItem;
  lookup: LibraryLookup;
  /** Without it the row is read-only. */
  onPress?: () => void;
}

export function TemplateItemRow({ item, lookup, onPress }: TemplateItemRowProps): ReactElement {
  const contents = listTemplateItemContents(item, lookup);
  const kcal = contents && sumNutrients(contents).kcal;
  return <FoodAmountRow {...summarizeTemplateItem(item, lookup)} kcal={kcal} onPress={onPress} />;
}
