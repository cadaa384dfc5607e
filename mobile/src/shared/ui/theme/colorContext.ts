import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { THEMES, type ColorScheme, type SemanticColors } from "./themes";

export const ColorSchemeContext = createContext<ColorScheme>("light");

/** Says whether a component is drawn on a screen or on a sheet. */
export const ElevationContext = createContext<"screen" | "sheet">("screen");

export function useActiveColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): SemanticColors {
  return THEMES[use(ColorSchemeContext)][use(ElevationContext)];
}

/** Returns a hook that gives the styles for the current colors. Each style sheet is built once per set of colors. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: SemanticColors) => Styles,
): () => Styles {
  const stylesByColors = new Map<SemanticColors, Styles>();
  return function useLocalStyles() {
    const colors = useColors();
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  };
}
