import type { ReactElement } from "react";
import { Switch } from "react-native";
import { useColors } from "../theme/colorContext";

interface AppSwitchProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function AppSwitch({ label, isOn, onChange, isDisabled }: AppSwitchProps): ReactElement {
  const colors = useColors();
  return (
    <Switch
      accessibilityLabel={label}
      value={isOn}
      disabled={isDisabled}
      onValueChange={onChange}
      trackColor={{ false: colors.textMuted, true: colors.success }}
      thumbColor={colors.onBrand}
    />
  );
}
