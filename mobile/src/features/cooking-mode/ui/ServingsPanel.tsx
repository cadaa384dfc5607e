import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ServingsStepper } from "@/entities/food/ui";
import { useFormatter } from "@/shared/i18n";
import { AppText, ErrorText, Panel, space } from "@/shared/ui";
import { formatScaledValue } from "../model/cookingScale";
import type { ScaleFieldBinding } from "../model/useCookingScale";

interface ServingsPanelProps extends ScaleFieldBinding {
  servings: number;
  factor: number;
}

export function ServingsPanel({ factor, error, ...stepperProps }: ServingsPanelProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isScaled = factor !== 1;
  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText aria-hidden weight="semibold" isCompact>
            {t("library.servings")}
          </AppText>
          <AppText
            accessibilityLiveRegion="polite"
            variant="small"
            weight="semibold"
            color={isScaled ? "accent" : "textMuted"}
            isCompact
          >
            {isScaled
              ? t("cookingMode.scale", { factor: formatScaledValue(factor, formatter) })
              : t("cookingMode.originalScale")}
          </AppText>
        </View>
        <ServingsStepper {...stepperProps} />
      </View>
      <ErrorText message={error} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs, paddingVertical: space.md },
  row: { flexDirection: "row", alignItems: "center" },
  texts: { flex: 1 },
});
