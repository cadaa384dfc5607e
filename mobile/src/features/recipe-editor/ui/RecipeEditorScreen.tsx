import { router } from "expo-router";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getServingsRules, saveRecipe } from "@/entities/food";
import { EditorScreen, ServingsStepper, useEditorForm, type SaveEdits } from "@/entities/food/ui";
import { useAccountSession, useRecords } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { parseNumberField } from "@/shared/lib/fieldSchemas";
import { AppText, ErrorText, SectionLabel, space } from "@/shared/ui";
import { createCookedWeightSchema, createRecipeFormValues, createRecipeSchema, NEW_RECIPE } from "../model/recipeForm";
import { IngredientSection } from "./IngredientSection";
import { RecipeNutrition } from "./RecipeNutrition";

interface RecipeEditorScreenProps {
  /** The recipe to edit, or the id under which a new one is saved. */
  recipeId: string;
  initialName?: string;
  renderHeaderActions: (saveEdits: SaveEdits) => ReactNode;
}

export function RecipeEditorScreen({
  recipeId,
  initialName = "",
  renderHeaderActions,
}: RecipeEditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const session = useAccountSession();
  const storedRecipe = useRecords(store => store.getRecord("recipe", recipeId));
  const recipe = useMemo(() => storedRecipe ?? { ...NEW_RECIPE, name: initialName }, [storedRecipe, initialName]);
  const { form, values, editorState } = useEditorForm({
    storedRecord: storedRecipe,
    defaultValues: useMemo(() => createRecipeFormValues(recipe, formatter), [recipe, formatter]),
    schema: useMemo(() => createRecipeSchema(recipe, formatter), [recipe, formatter]),
    saveFields: fields => saveRecipe(session, recipeId, fields),
    savedMessage: t("recipeEditor.saved"),
  });
  const servings = parseNumberField(values.servings, getServingsRules(formatter)) ?? recipe.servings;
  const cookedWeightG = createCookedWeightSchema(recipe.cookedWeightG, formatter).safeParse(values.cookedWeight).data;

  return (
    <EditorScreen
      {...editorState}
      title={t(storedRecipe ? "food.recipe" : "library.recipe.create")}
      headerActions={renderHeaderActions(editorState.saveEdits)}
      mainAction={{
        label: t("recipeEditor.cook"),
        icon: "flame",
        onPress: () => router.navigate({ pathname: "/cook/[id]", params: { id: recipeId } }),
      }}
    >
      <form.AppField name="name">
        {field => <field.TextField label={t("common.name")} autoFocus={recipe.name === ""} enterKeyHint="done" />}
      </form.AppField>
      <RecipeNutrition ingredients={values.ingredients} servings={servings} cookedWeightG={cookedWeightG} />
      <form.AppField name="servings">
        {({ state, handleChange, handleBlur }) => (
          <View>
            <View style={styles.servingsRow}>
              <AppText aria-hidden weight="medium">
                {t("library.servings")}
              </AppText>
              <ServingsStepper text={state.value} servings={servings} onChangeText={handleChange} onBlur={handleBlur} />
            </View>
            <ErrorText message={state.meta.errors[0]?.message} />
          </View>
        )}
      </form.AppField>
      <form.AppField name="ingredients">
        {({ state, handleChange }) => (
          <IngredientSection
            ingredients={state.value}
            servings={servings}
            error={state.meta.errors[0]?.message}
            onChange={handleChange}
          />
        )}
      </form.AppField>
      <View style={styles.section}>
        <SectionLabel icon="document-text-outline" title={t("recipeEditor.notes")} />
        <form.AppField name="notes">
          {field => (
            <field.TextField
              label={t("recipeEditor.notes")}
              isLabelHidden
              multiline
              placeholder={t("recipeEditor.notesPlaceholder")}
            />
          )}
        </form.AppField>
      </View>
      <View style={styles.section}>
        <form.AppField name="cookedWeight">
          {field => <field.NumberField label={t("recipeEditor.cookedWeight")} unit={formatter.weightUnit.symbol} />}
        </form.AppField>
        <AppText variant="small" color="textMuted">
          {t("recipeEditor.cookedWeightHint")}
        </AppText>
      </View>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  servingsRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  section: { gap: space.xs },
});
