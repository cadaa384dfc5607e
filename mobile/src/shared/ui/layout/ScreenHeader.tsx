import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../controls/IconButton";
import { AppText } from "../display/AppText";
import { size, space } from "../theme/metrics";
import { closeScreen } from "./closeScreen";

interface ScreenHeaderProps {
  /** A string, or a control that stands in place of the title. */
  title?: ReactNode;
  /** `close` for a task that slides up, `back` for a pushed screen. */
  dismissal: "close" | "back";
  /** Trailing actions. */
  children?: ReactNode;
}

export function ScreenHeader({ title, dismissal, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={dismissal === "close" ? "close" : "chevron-back"}
          label={t(`common.${dismissal}`)}
          onPress={closeScreen}
        />
      </View>
      {typeof title === "string" ? (
        <AppText role="heading" weight="semibold" numberOfLines={1} isCompact style={styles.title}>
          {title}
        </AppText>
      ) : (
        title
      )}
      <View style={[styles.side, styles.trailingSide]}>{children}</View>
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  /** Trailing actions. */
  children?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.tabHeader}>
      <AppText role="heading" variant="title" isCompact style={styles.tabTitle}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", minHeight: 56, paddingHorizontal: 6 },
  side: { flex: 1, flexDirection: "row", alignItems: "center", minWidth: size.touchTarget },
  trailingSide: { justifyContent: "flex-end" },
  title: { flexShrink: 1, fontSize: 17 },
  tabHeader: { flexDirection: "row", alignItems: "center", minHeight: 64, paddingStart: space.gutter, paddingEnd: 11 },
  tabTitle: { flex: 1 },
});
