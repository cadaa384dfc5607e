import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { space, useColors } from "@/shared/ui";

export function LoadingIndicator(): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t("sharing.loading")} color={useColors().accent} style={styles.indicator} />;
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: space.lg },
});
