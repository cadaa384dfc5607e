import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../display/Icon";
import { playLightHaptic } from "../feedback/haptics";
import { defineStyles } from "../theme/colorContext";
import { radius, size } from "../theme/metrics";
import { Touchable } from "./Touchable";

interface CheckCircleProps {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

/** A round checkbox at the start of a row. */
export function CheckCircle({ label, isChecked, onChange, isDisabled }: CheckCircleProps): ReactElement {
  const styles = useLocalStyles();

  function toggleCheck(): void {
    playLightHaptic();
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={toggleCheck}
      style={styles.touchTarget}
    >
      <View style={[styles.circle, isChecked && styles.checkedCircle]}>
        {isChecked && <Icon name="checkmark" color="background" />}
      </View>
    </Touchable>
  );
}

const useLocalStyles = defineStyles(colors => ({
  touchTarget: { width: size.touchTarget, height: size.touchTarget, justifyContent: "center" },
  circle: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checkedCircle: { borderColor: colors.success, backgroundColor: colors.success },
}));
