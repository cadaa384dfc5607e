import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../display/Icon";
import { defineStyles } from "../theme/colorContext";
import { radius, size, space } from "../theme/metrics";
import type { ColorToken } from "../theme/themes";
import { Touchable } from "./Touchable";

const CIRCLE_DIAMETER = 34;

const ICON_COLORS = {
  plain: "text",
  muted: "textMuted",
  tinted: "accent",
  success: "background",
} satisfies Record<string, ColorToken>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  /** Makes the circle as large as the touch target. */
  isLarge?: boolean;
  /** Aligns the circle or icon, not the larger touch target, with the end of the row. */
  isEndAligned?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  isLarge = false,
  isEndAligned = false,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useLocalStyles();
  const endAlignment = variant === "tinted" || variant === "success" ? styles.endAlignedCircle : styles.endAlignedIcon;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.touchTarget, isEndAligned && endAlignment]}
    >
      <View
        style={[
          styles.circle,
          isLarge && styles.touchTarget,
          variant === "tinted" && styles.tinted,
          variant === "success" && styles.success,
        ]}
      >
        <Icon name={icon} size={variant === "plain" ? 24 : 20} color={ICON_COLORS[variant]} />
      </View>
    </Touchable>
  );
}

const useLocalStyles = defineStyles(colors => ({
  circle: {
    width: CIRCLE_DIAMETER,
    height: CIRCLE_DIAMETER,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  touchTarget: { width: size.touchTarget, height: size.touchTarget, alignItems: "center", justifyContent: "center" },
  endAlignedCircle: { marginEnd: (CIRCLE_DIAMETER - size.touchTarget) / 2 },
  endAlignedIcon: { marginEnd: -space.md },
  tinted: { backgroundColor: colors.accentTint },
  success: { backgroundColor: colors.success },
}));
