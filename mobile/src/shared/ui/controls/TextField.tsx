import { useState, type ReactElement, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { AppText } from "../display/AppText";
import { ErrorText } from "../feedback/ErrorText";
import { defineStyles } from "../theme/colorContext";
import { radius, size, space } from "../theme/metrics";
import { AppTextInput, type AppTextInputProps } from "./AppTextInput";

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** The unit shown after the value. */
  unit?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  unit,
  error,
  leading,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useLocalStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="small" weight="medium" color="textMuted">
          {label}
        </AppText>
      )}
      <View style={[styles.frame, isFocused && styles.focusedFrame, error !== undefined && styles.invalidFrame]}>
        {leading}
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? unit}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {unit !== undefined && (
          <AppText aria-hidden color="textMuted" isCompact>
            {unit}
          </AppText>
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const useLocalStyles = defineStyles(colors => ({
  container: { gap: 6 },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
    borderWidth: size.outline,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.text },
  invalidFrame: { borderColor: colors.danger },
  input: { flex: 1, minHeight: size.touchTarget + 2 },
  multilineInput: { minHeight: 96, paddingVertical: space.md, textAlignVertical: "top" },
  trailing: { marginEnd: -space.md },
}));
