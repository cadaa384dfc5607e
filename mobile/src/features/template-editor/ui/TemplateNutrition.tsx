import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { calculateTemplateTotals, describeTemplateProblem } from "@/entities/food";
import { useLibraryLookup } from "@/entities/food/ui";
import type { Template } from "@/shared/api";
import { Notice, NutrientTiles, SectionLabel, space } from "@/shared/ui";

export function TemplateNutrition(template: Pick<Template, "items">): ReactElement {
  const { t } = useTranslation();
  const lookup = useLibraryLookup();
  const problem = describeTemplateProblem(template, lookup);
  return (
    <View style={styles.section}>
      <SectionLabel icon="pie-chart-outline" title={t("templateEditor.total")} />
      <NutrientTiles nutrients={calculateTemplateTotals(template, lookup)} />
      {problem !== undefined && <Notice message={problem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
});
