import type { ReactElement } from "react";
import type { RecipeIngredient } from "@/shared/api";
import { calculateNutrients, type LibraryLookup } from "../model/food";
import { getDisplayedFood, isFoodSynced } from "../model/foodReferences";
import { FoodAmountRow } from "./FoodAmountRow";

interface IngredientRowProps {
  ingredient: RecipeIngredient;
  lookup: LibraryLookup;
  /** Without it the row is read-only. */
  onPress?: () => void;
}

export function IngredientRow({ ingredient: { productId, grams }, lookup, onPress }: IngredientRowProps): ReactElement {
  const food = getDisplayedFood(lookup, "product", productId);
  const kcal = isFoodSynced(lookup, "product", productId) ? calculateNutrients(food, grams).kcal : undefined;
  return <FoodAmountRow name={food.name} amount={{ grams }} kcal={kcal} onPress={onPress} />;
}
