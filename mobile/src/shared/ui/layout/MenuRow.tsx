import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type AccessibilityProps } from "react-native";
import { Touchable } from "../controls/Touchable";
import { AppText } from "../display/AppText";
import { Icon, type IconName } from "../display/Icon";
import { size, space } from "../theme/metrics";
import type { ColorToken } from "../theme/themes";

export interface MenuRowProps extends Pick<AccessibilityProps, "role" | "aria-checked"> {
  label: string;
  /** Muted text under the label. */
  detail?: string;
  /** The current setting, shown after the label. */
  value?: string;
  icon?: IconName;
  iconColor?: ColorToken;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Marks a row that opens a screen or a sheet. */
  hasChevron?: boolean;
  /** A control or an icon at the end of the row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row of a `RowGroup`: a setting, a link or an action. */
export function MenuRow({
  label,
  detail,
  value,
  icon,
  iconColor = "textMuted",
  isDestructive = false,
  isDisabled,
  hasChevron = false,
  trailing,
  onPress,
  ...accessibilityProps
}: MenuRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? "danger" : iconColor} />}
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <AppText color={isDestructive ? "danger" : "text"}>{label}</AppText>
          {value !== undefined && <AppText color="textMuted">{value}</AppText>}
        </View>
        {detail !== undefined && (
          <AppText variant="small" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={16} color="textMuted" />
        </View>
      )}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, minHeight: size.control },
  texts: { flex: 1, paddingVertical: 10 },
  labelLine: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: space.sm },
  chevron: { marginStart: -6, marginEnd: -space.xs },
});
