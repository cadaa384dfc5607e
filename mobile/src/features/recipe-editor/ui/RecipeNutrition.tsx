import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { calculateRecipeTotals, calculateServingNutrients, describeRecipeProblem } from "@/entities/food";
import { useLibraryLookup } from "@/entities/food/ui";
import type { Recipe } from "@/shared/api";
import { joinDetails, useFormatter } from "@/shared/i18n";
import { AppText, Notice, NutrientTiles, SectionLabel, space } from "@/shared/ui";

export function RecipeNutrition(recipe: Pick<Recipe, "ingredients" | "servings" | "cookedWeightG">): ReactElement {
  const { t } = useTranslation();
  const { formatKcal, formatWeight } = useFormatter();
  const lookup = useLibraryLookup();
  const { nutrients, grams } = calculateRecipeTotals(recipe, lookup);
  const problem = describeRecipeProblem(recipe, lookup);
  return (
    <View style={styles.section}>
      <SectionLabel icon="pie-chart-outline" title={t("recipeEditor.perServing")}>
        <AppText variant="small" color="textMuted">
          {joinDetails(t("recipeEditor.total", { kcal: formatKcal(nutrients.kcal) }), formatWeight(grams))}
        </AppText>
      </SectionLabel>
      <NutrientTiles nutrients={calculateServingNutrients(recipe, lookup)} />
      {problem !== undefined && <Notice message={problem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
});
