import { palette } from "./palette";

const lightThemeColors = {
  background: palette.white,
  surface: palette.grey50,
  surfaceRaised: palette.white,
  progressTrack: palette.grey200,
  divider: palette.grey100,
  text: palette.grey950,
  textMuted: palette.grey600,
  accent: palette.orange700,
  onAccent: palette.white,
  accentTint: palette.orange50,
  danger: palette.red700,
  energy: palette.orange500,
  protein: palette.violet600,
  fat: palette.amber600,
  carbs: palette.teal600,
  water: palette.blue700,
  waterTint: palette.blue50,
  success: palette.green700,
  successTint: palette.green50,
  warning: palette.amber800,
  warningTint: palette.amber50,
  toast: palette.grey950,
  onToast: palette.grey25,
  toastAccent: palette.orange400,
  brand: palette.orange500,
  onBrand: palette.white,
  scrim: palette.black45,
  shadow: palette.black12,
};

export type SemanticColors = typeof lightThemeColors;
export type ColorToken = keyof SemanticColors;

const darkThemeColors: SemanticColors = {
  background: palette.black,
  surface: palette.grey900,
  surfaceRaised: palette.grey800,
  progressTrack: palette.grey750,
  divider: palette.grey850,
  text: palette.grey25,
  textMuted: palette.grey400,
  accent: palette.orange400,
  onAccent: palette.orange950,
  accentTint: palette.orange900,
  danger: palette.red300,
  energy: palette.orange400,
  protein: palette.violet300,
  fat: palette.amber300,
  carbs: palette.teal300,
  water: palette.blue300,
  waterTint: palette.blue900,
  success: palette.green300,
  successTint: palette.green900,
  warning: palette.amber300,
  warningTint: palette.amber900,
  toast: palette.grey750,
  onToast: palette.grey25,
  toastAccent: palette.orange400,
  brand: palette.orange500,
  onBrand: palette.white,
  scrim: palette.black70,
  shadow: palette.black45,
};

export type ColorScheme = "light" | "dark";

/** The colors of a screen and of a sheet above it. A dark sheet is one step lighter, so it stands out from true black. */
export const THEMES: Record<ColorScheme, { screen: SemanticColors; sheet: SemanticColors }> = {
  light: { screen: lightThemeColors, sheet: lightThemeColors },
  dark: {
    screen: darkThemeColors,
    sheet: {
      ...darkThemeColors,
      background: palette.grey900,
      surface: palette.grey800,
      surfaceRaised: palette.grey750,
      divider: palette.grey800,
    },
  },
};
