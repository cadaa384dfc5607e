import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { AppText } from "../display/AppText";
import { Icon, type IconName } from "../display/Icon";
import { defineStyles } from "../theme/colorContext";
import { radius, size, space } from "../theme/metrics";
import { Touchable } from "./Touchable";

const MAX_CHIP_WIDTH = 288;

interface ChipProps {
  label: string;
  /** Muted text after the label. */
  detail?: string;
  icon?: IconName;
  /** `radio` for one of several choices, `checkbox` for a filter that toggles. */
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, detail, icon, role = "button", isSelected = false, onPress }: ChipProps): ReactElement {
  const styles = useLocalStyles();
  const { width, fontScale } = useWindowDimensions();
  const maxWidth = Math.min(MAX_CHIP_WIDTH * fontScale, width - 2 * space.gutter);
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      hitSlop={space.xs}
      onPress={() => onPress()}
      style={[styles.chip, { maxWidth }, isSelected && styles.selectedChip]}
    >
      {icon && <Icon name={icon} size={16} color="accent" />}
      <View style={styles.texts}>
        <AppText
          variant="small"
          weight="medium"
          color={isSelected ? "accent" : "text"}
          numberOfLines={Math.round(fontScale)}
          style={styles.label}
        >
          {label}
        </AppText>
        {detail !== undefined && <AppText variant="small" color="textMuted">{`·\u00a0${detail}`}</AppText>}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls to the edges of a screen or sheet. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useLocalStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useLocalStyles = defineStyles(colors => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: size.touchTarget - 2 * space.xs,
    minWidth: size.touchTarget - space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.md - size.outline,
    borderRadius: radius.sheet,
    borderWidth: size.outline,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  texts: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", columnGap: space.xs },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter, marginVertical: -space.xs },
  rowContent: { alignItems: "center", gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.xs },
}));
