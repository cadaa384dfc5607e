import type { ReactElement } from "react";
import type { TimePickerProps } from "@/shared/services";
import { fontFamilies, size, useActiveColorScheme, useColors } from "@/shared/ui";

export function BrowserTimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={value}
      onChange={event => event.target.value && onChange(event.target.value)}
      style={{
        minHeight: size.touchTarget,
        border: 0,
        background: "none",
        color: colors.text,
        colorScheme,
        font: `16px ${fontFamilies.medium}`,
      }}
    />
  );
}
