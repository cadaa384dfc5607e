import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { AppText } from "../display/AppText";
import { Icon, type IconName } from "../display/Icon";
import { useColors } from "../theme/colorContext";
import { radius, size, space } from "../theme/metrics";
import type { ColorToken } from "../theme/themes";
import { Touchable } from "./Touchable";

const VARIANT_COLORS = {
  primary: { background: "accent", foreground: "onAccent" },
  secondary: { background: "surface", foreground: "text" },
  danger: { background: "danger", foreground: "onAccent" },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

const DISABLED_COLORS = { background: "surface", foreground: "textMuted" } as const;

interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: AppButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      dimsWhenDisabled={false}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      <AppText weight="semibold" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
