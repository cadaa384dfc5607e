import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Touchable } from "../controls/Touchable";
import { AppText } from "../display/AppText";
import { Icon, type IconName } from "../display/Icon";
import { useColors } from "../theme/colorContext";
import { radius, space } from "../theme/metrics";

const TONES = {
  warning: { background: "warningTint", foreground: "warning", icon: "warning" },
  neutral: { background: "surface", foreground: "textMuted", icon: "information-circle" },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = "warning", icon, action }: NoticeProps): ReactElement {
  const colors = useColors();
  const { background, foreground, icon: defaultIcon } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? defaultIcon} size={18} color={foreground} />
      <View style={styles.body}>
        <AppText accessibilityLiveRegion="polite" variant="small" color={foreground}>
          {message}
        </AppText>
        {action && (
          <Touchable hitSlop={space.md} onPress={() => action.onPress()}>
            <AppText variant="small" weight="semibold" color={foreground} style={styles.link}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: space.sm, padding: space.md, borderRadius: radius.input },
  body: { flex: 1, gap: space.sm },
  link: { minHeight: 20, textDecorationLine: "underline" },
});
