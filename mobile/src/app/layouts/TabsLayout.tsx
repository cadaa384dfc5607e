import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, defineStyles, Icon, space, Touchable } from "@/shared/ui";

const TABS = [
  { routeName: "index", labelKey: "today", icon: "today" },
  { routeName: "library", labelKey: "library", icon: "book" },
  { routeName: "habits", labelKey: "habits", icon: "checkmark-circle" },
  { routeName: "settings", labelKey: "settings", icon: "settings" },
] as const;

export function TabsLayout(): ReactElement {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />} />;
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useLocalStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? "accent" : "textMuted";
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText variant="caption" weight="medium" color={color} isCompact>
              {t(`shell.tabs.${labelKey}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useLocalStyles = defineStyles(colors => ({
  bar: { flexDirection: "row", borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.background },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: space.sm, paddingBottom: 6 },
}));
