import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatter } from "@/shared/i18n";
import { MACROS, type Nutrients } from "@/shared/lib/nutrients";
import { defineStyles, useColors } from "../theme/colorContext";
import { radius, space } from "../theme/metrics";
import type { ColorToken } from "../theme/themes";
import { AppText } from "./AppText";

export function NutrientTiles({ nutrients }: { nutrients: Nutrients }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatMacroNumber } = useFormatter();
  const styles = useLocalStyles();
  return (
    <View style={styles.row}>
      <NutrientTile label={t("common.kcal")} value={formatNumber(nutrients.kcal)} color="energy" />
      {MACROS.map(macro => (
        <NutrientTile
          key={macro}
          label={t(`common.${macro}`)}
          value={formatMacroNumber(nutrients[macro])}
          unit={t("common.gram")}
          color={macro}
        />
      ))}
    </View>
  );
}

interface NutrientTileProps {
  label: string;
  value: string;
  unit?: string;
  color: ColorToken;
}

function NutrientTile({ label, value, unit, color }: NutrientTileProps): ReactElement {
  const colors = useColors();
  const styles = useLocalStyles();
  return (
    <View accessible role="group" aria-label={[value, unit, label].filter(Boolean).join(" ")} style={styles.tile}>
      <AppText variant="heading">
        {value}
        {unit !== undefined && <AppText variant="small" color="textMuted">{`\u00a0${unit}`}</AppText>}
      </AppText>
      <View style={styles.legend}>
        <View style={[styles.dot, { backgroundColor: colors[color] }]} />
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useLocalStyles = defineStyles(colors => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  tile: {
    flexGrow: 1,
    minWidth: "21%",
    alignItems: "center",
    paddingVertical: 10,
    paddingHorizontal: 6,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  legend: { flexDirection: "row", alignItems: "center", gap: space.xs },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
}));
