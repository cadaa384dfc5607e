import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRecords } from "@/shared/context";
import { EmptyState, ScreenHeader, ScrollScreen } from "@/shared/ui";
import { ScalableRecipe } from "./ScalableRecipe";

/** A recipe that another device deletes meanwhile stays on screen, so the user can finish cooking. */
export function CookingScreen({ recipeId }: { recipeId: string }): ReactElement {
  const { t } = useTranslation();
  const recipe = useRecords(store => store.getRecord("recipe", recipeId));
  if (recipe) {
    return <ScalableRecipe recipe={recipe} />;
  }
  return (
    <ScrollScreen header={<ScreenHeader dismissal="close" title={t("cookingMode.title")} />}>
      <EmptyState
        icon="flame-outline"
        title={t("cookingMode.missingTitle")}
        message={t("cookingMode.missingMessage")}
        action={{ label: t("cookingMode.openLibrary"), onPress: () => router.dismissTo("/library") }}
      />
    </ScrollScreen>
  );
}
