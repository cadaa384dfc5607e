import { useKeepAwake } from "expo-keep-awake";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { describeLoggingProblem, getDisplayedFood } from "@/entities/food";
import { useLibraryLookup } from "@/entities/food/ui";
import type { Recipe } from "@/shared/api";
import { useFormatter } from "@/shared/i18n";
import {
  AppButton,
  AppText,
  RowSeparator,
  ScreenHeader,
  ScrollScreen,
  SectionLabel,
  showToast,
  space,
  TextButton,
  useSheets,
} from "@/shared/ui";
import { createIngredientField, createServingsField, scaleValue } from "../model/cookingScale";
import { createDishFood } from "../model/dishPortions";
import { useCookingScale } from "../model/useCookingScale";
import { CookingLine } from "./CookingLine";
import { LogPortionSheet } from "./LogPortionSheet";
import { SaveCopySheet } from "./SaveCopySheet";
import { ServingsPanel } from "./ServingsPanel";

export function ScalableRecipe({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const lookup = useLibraryLookup();
  const { openSheet } = useSheets();
  const { factor, hasError, bindField, resetScale } = useCookingScale();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  // Releasing the lock rejects if it was never granted, or if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function openLogPortion(): void {
    const problem = describeLoggingProblem({ type: "recipe", record: recipe }, lookup);
    if (problem !== undefined) {
      showToast(problem);
      return;
    }
    const dish = createDishFood(recipe, factor, lookup);
    openSheet(t("cookingMode.logPortion"), closeSheet => <LogPortionSheet dish={dish} closeSheet={closeSheet} />);
  }

  function openSaveCopy(): void {
    openSheet(t("cookingMode.saveAsNew"), closeSheet => (
      <SaveCopySheet recipe={recipe} factor={factor} closeSheet={closeSheet} />
    ));
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader dismissal="close" title={t("cookingMode.title")}>
          <View style={styles.resetButton}>
            <TextButton label={t("cookingMode.reset")} isDisabled={factor === 1 && !hasError} onPress={resetScale} />
          </View>
        </ScreenHeader>
      }
      footer={
        <>
          <AppButton label={t("cookingMode.logPortion")} isDisabled={hasError} onPress={openLogPortion} />
          {!isKeyboardVisible && (
            <AppButton
              variant="secondary"
              label={t("cookingMode.saveAsNew")}
              isDisabled={hasError}
              onPress={openSaveCopy}
            />
          )}
        </>
      }
    >
      <View style={styles.section}>
        <AppText role="heading" variant="title" numberOfLines={2} isCompact>
          {recipe.name}
        </AppText>
        <AppText variant="small" color="textMuted">
          {t("cookingMode.hint")}
        </AppText>
      </View>
      <ServingsPanel
        {...bindField(createServingsField(recipe.servings, formatter))}
        servings={scaleValue(recipe.servings, factor)}
        factor={factor}
      />
      <View>
        {recipe.ingredients.map((ingredient, index) => (
          <Fragment key={ingredient.id}>
            {index > 0 && <RowSeparator />}
            <CookingLine
              {...bindField(createIngredientField(ingredient, formatter))}
              name={getDisplayedFood(lookup, "product", ingredient.productId).name}
              originalGrams={factor === 1 ? undefined : ingredient.grams}
            />
          </Fragment>
        ))}
      </View>
      {Boolean(recipe.notes) && (
        <View style={styles.section}>
          <SectionLabel icon="document-text-outline" title={t("recipeEditor.notes")} />
          <AppText variant="heading" weight="regular">
            {recipe.notes}
          </AppText>
        </View>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  resetButton: { paddingEnd: 10 },
  section: { gap: space.xs },
});
