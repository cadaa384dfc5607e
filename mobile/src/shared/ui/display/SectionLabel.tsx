import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../theme/metrics";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface SectionLabelProps {
  title: string;
  icon?: IconName;
  /** Trailing text or actions. */
  children?: ReactNode;
}

export function SectionLabel({ title, icon, children }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        {icon && <Icon name={icon} size={17} color="accent" />}
        <AppText role="heading" variant="label" color="textMuted" style={styles.title}>
          {title}
        </AppText>
      </View>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: space.sm,
    minHeight: 28,
  },
  heading: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: space.sm },
  title: { flexShrink: 1 },
  trailing: { flexShrink: 1, flexDirection: "row", alignItems: "center", marginStart: "auto" },
});
