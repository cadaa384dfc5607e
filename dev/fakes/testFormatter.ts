import { createFormatter, type FormatOptions, type Formatter } from "@/shared/i18n";

/** Creates a formatter for en-US and metric units, unless `overrides` says otherwise. */
export function createTestFormatter(overrides: Partial<FormatOptions> = {}): Formatter {
  return createFormatter({
    locale: "en-US",
    firstWeekday: 0,
    uses24HourClock: undefined,
    unitSystem: "metric",
    ...overrides,
  });
}
