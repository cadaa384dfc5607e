import type { ReactElement, Ref } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps } from "react-native";
import { useActiveColorScheme, useColors } from "../theme/colorContext";
import { typography } from "../theme/metrics";

export interface AppTextInputProps extends TextInputProps {
  variant?: keyof typeof typography;
  ref?: Ref<TextInput>;
}

/** A frameless text input in the app's font and colors. Most screens use `TextField`. */
export function AppTextInput({ variant = "body", style, ...inputProps }: AppTextInputProps): ReactElement {
  const colors = useColors();
  // iOS misplaces the text of a single-line input that has a line height.
  const { fontFamily, fontSize } = typography[variant];
  return (
    <TextInput
      keyboardAppearance={useActiveColorScheme()}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...inputProps}
      onFocus={event => {
        // iOS applies `selectTextOnFocus` only to the `focus` command, not to `autoFocus`.
        if (Platform.OS === "ios" && inputProps.selectTextOnFocus && inputProps.autoFocus) {
          (event.currentTarget as TextInput).setSelection(0, inputProps.value?.length ?? 0);
        }
        inputProps.onFocus?.(event);
      }}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: "solid", outlineWidth: 0 },
});
