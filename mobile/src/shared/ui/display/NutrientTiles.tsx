import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useFormatter } from "@/shared/i18n";
import { MACROS, type Nutrients } from "@/shared/lib/nutrients";
import { defineStyles, useColors } from "../theme/colorContext";
import { radius, space } from "../theme/metrics";
import type { ColorToken } from "../theme/themes";
import { AppText } from "./AppText";

const TILE_GAP = 6;
/** The width of a digit in the heading font, at a font scale of 1. */
const DIGIT_WIDTH = 13;
/** The width that the longest legend needs, at a font scale of 1. */
const MIN_TILE_WIDTH = 60;

/** Four tiles of equal width: in one row if each value fits, or else in two. */
export function NutrientTiles({ nutrients }: { nutrients: Nutrients }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatMacroNumber } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const styles = useLocalStyles();
  const tiles: TileContent[] = [
    { label: t("common.kcal"), value: formatNumber(nutrients.kcal), color: "energy" },
    ...MACROS.map(macro => ({
      label: t(`common.${macro}`),
      value: formatMacroNumber(nutrients[macro]),
      unit: t("common.gram"),
      color: macro,
    })),
  ];
  const valueWidths = tiles.map(({ value, unit = "" }) => (value.length + unit.length) * DIGIT_WIDTH);
  const columnWidth = (width - 2 * space.gutter + TILE_GAP) / tiles.length - TILE_GAP;
  const isHalfWidth = Math.max(MIN_TILE_WIDTH, ...valueWidths) * fontScale > columnWidth;
  return (
    <View style={styles.row}>
      {tiles.map(tile => (
        <NutrientTile key={tile.color} {...tile} isHalfWidth={isHalfWidth} />
      ))}
    </View>
  );
}

interface TileContent {
  label: string;
  value: string;
  unit?: string;
  color: ColorToken;
}

function NutrientTile({
  label,
  value,
  unit,
  color,
  isHalfWidth,
}: TileContent & { isHalfWidth: boolean }): ReactElement {
  const colors = useColors();
  const styles = useLocalStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={[value, unit, label].filter(Boolean).join(" ")}
      style={[styles.tile, isHalfWidth && styles.halfWidthTile]}
    >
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
  row: { flexDirection: "row", flexWrap: "wrap", gap: TILE_GAP },
  tile: {
    flexGrow: 1,
    flexBasis: "20%",
    alignItems: "center",
    paddingVertical: 10,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  halfWidthTile: { flexBasis: "40%" },
  legend: { flexDirection: "row", alignItems: "center", gap: space.xs },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
}));
