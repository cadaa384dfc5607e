import type { TextStyle } from "react-native";

export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radius = { tile: 12, input: 14, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const size = { touchTarget: 44, control: 52, addButton: 56, outline: 1.5 } as const;

/** The font scale limit for text inside a fixed shape, such as a ring, a day cell or the tab bar. */
export const COMPACT_FONT_SCALE_LIMIT = 1.25;

export const fontFamilies = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  title: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;
