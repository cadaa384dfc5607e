import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { calculateRecipeTotals, getDefaultAmount, getDisplayedFood } from "@/entities/food";
import { EditorFoodList, IngredientRow, useFoodPicker, useLibraryLookup } from "@/entities/food/ui";
import { LIMITS, type RecipeIngredient } from "@/shared/api";
import { useFormatter } from "@/shared/i18n";
import { showToast } from "@/shared/ui";

interface IngredientSectionProps {
  ingredients: RecipeIngredient[];
  servings: number;
  error: string | undefined;
  onChange: (updateIngredients: (currentIngredients: RecipeIngredient[]) => RecipeIngredient[]) => void;
}

export const IngredientSection = memo(function IngredientSection({
  ingredients,
  servings,
  error,
  onChange,
}: IngredientSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const lookup = useLibraryLookup();
  const { openSearch, openRowAmount } = useFoodPicker({
    title: t("recipeEditor.addIngredient"),
    searchLabel: t("recipeEditor.searchLabel"),
    addLabel: t("recipeEditor.addToRecipe"),
    types: ["product"],
    rows: ingredients,
    onChange,
    createRow: (id, food, { grams }) => ({ id, productId: food.id, grams }),
    // Recipes are written by weight, so a typed number is a weight until the user chooses a portion.
    getInitialAmount: food => ({ grams: getDefaultAmount(food).grams }),
    describeTotal(otherIngredients, { kcal }) {
      const totalKcal = calculateRecipeTotals({ ingredients: otherIngredients }, lookup).nutrients.kcal + kcal;
      return t("recipeEditor.servingEffect", { kcal: formatKcal(totalKcal / servings) });
    },
  });

  function addIngredient(): void {
    if (ingredients.length < LIMITS.maxIngredientCount) {
      openSearch();
    } else {
      showToast(t("recipeEditor.tooManyIngredients", { max: LIMITS.maxIngredientCount }));
    }
  }

  function editIngredient({ id, productId, grams }: RecipeIngredient): void {
    openRowAmount(id, getDisplayedFood(lookup, "product", productId), { grams });
  }

  return (
    <EditorFoodList
      title={t("recipeEditor.ingredients")}
      icon="leaf-outline"
      rows={ingredients}
      renderRow={ingredient => (
        <IngredientRow ingredient={ingredient} lookup={lookup} onPress={() => editIngredient(ingredient)} />
      )}
      addLabel={t("recipeEditor.addIngredient")}
      onAdd={addIngredient}
      emptyMessage={t("recipeEditor.noIngredients")}
      error={error}
    />
  );
});
