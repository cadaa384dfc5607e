import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import type { TimePickerProps } from "@/shared/services";
import { AppSwitch, MenuRow } from "@/shared/ui";
import { useNotificationPermission } from "./useNotificationPermission";

interface ReminderSwitchRowProps {
  label: string;
  isOn: boolean;
  isDisabled: boolean;
  /** Runs only once notifications are permitted. */
  onTurnOn: () => void;
  onTurnOff: () => void;
}

export function ReminderSwitchRow({
  label,
  isOn,
  isDisabled,
  onTurnOn,
  onTurnOff,
}: ReminderSwitchRowProps): ReactElement {
  const { requirePermission } = useNotificationPermission();
  const toggleReminder = (shouldTurnOn: boolean): void => (shouldTurnOn ? requirePermission(onTurnOn) : onTurnOff());
  return (
    <FieldFrame isDisabled={isDisabled}>
      <MenuRow
        label={label}
        trailing={<AppSwitch label={label} isOn={isOn} isDisabled={isDisabled} onChange={toggleReminder} />}
      />
    </FieldFrame>
  );
}

export function TimeRow({ isDisabled, ...pickerProps }: TimePickerProps & { isDisabled: boolean }): ReactElement {
  const { formatTime } = useFormatter();
  const { timePicker: TimePicker } = useServices();
  return (
    <FieldFrame isDisabled={isDisabled}>
      <MenuRow
        label={pickerProps.label}
        value={isDisabled ? formatTime(pickerProps.value) : undefined}
        trailing={!isDisabled && <TimePicker {...pickerProps} />}
      />
    </FieldFrame>
  );
}

function FieldFrame({ isDisabled, children }: { isDisabled: boolean; children: ReactNode }): ReactElement {
  return (
    <View aria-disabled={isDisabled} style={isDisabled && styles.disabled}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});
