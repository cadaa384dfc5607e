import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { useFormatter } from "@/shared/i18n";
import type { TimePickerProps } from "@/shared/services";
import { TextButton, useActiveColorScheme, useColors } from "@/shared/ui";

export function NativeTimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const { formatTime, uses24HourClock } = useFormatter();
  const { accent } = useColors();
  const colorScheme = useActiveColorScheme();
  // A time of day has no zone, so the picker works in UTC and no clock change can shift it.
  const pickerProps = {
    mode: "time",
    timeZoneName: "UTC",
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === "android") {
    return (
      <TextButton
        label={formatTime(value)}
        accessibleLabel={`${label}, ${formatTime(value)}`}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      themeVariant={colorScheme}
      accentColor={accent}
    />
  );
}
