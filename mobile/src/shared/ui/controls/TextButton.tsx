import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../display/AppText";
import { size } from "../theme/metrics";
import type { ColorToken } from "../theme/themes";
import { Touchable } from "./Touchable";

interface TextButtonProps {
  label: string;
  /** A fuller name for screen readers, such as "Add ingredient" for "Add". */
  accessibleLabel?: string;
  onPress: () => void;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  accessibleLabel,
  onPress,
  color = "accent",
  isDisabled,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibleLabel}
      disabled={isDisabled}
      dimsWhenDisabled={false}
      onPress={() => onPress()}
      style={styles.button}
    >
      <AppText variant="small" weight="semibold" color={isDisabled ? "textMuted" : color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: size.touchTarget, minWidth: size.touchTarget, alignItems: "flex-end", justifyContent: "center" },
});
