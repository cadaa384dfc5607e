import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { useColors } from "../theme/colorContext";
import { COMPACT_FONT_SCALE_LIMIT, fontFamilies, typography } from "../theme/metrics";
import type { ColorToken } from "../theme/themes";

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fontFamilies;
  color?: ColorToken;
  isCentered?: boolean;
  /** Limits font scaling, for text inside a fixed shape. */
  isCompact?: boolean;
}

export function AppText({
  variant = "body",
  weight,
  color = "text",
  isCentered = false,
  isCompact = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  // Inter's tabular numerals come with a hyphen as wide as a digit, which would pull words apart.
  const hasHyphen = typeof textProps.children === "string" && textProps.children.includes("-");
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE_LIMIT : undefined}
      style={[
        !hasHyphen && styles.tabular,
        variantStyles[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
