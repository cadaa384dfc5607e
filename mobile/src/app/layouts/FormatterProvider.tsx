import { useCalendars, useLocales } from "expo-localization";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { getPreferences } from "@/entities/account";
import { useRecords } from "@/shared/context";
import { createFormatter, FormatterContext } from "@/shared/i18n";

/** Builds the formatter from the phone's locale settings and the account's unit system. */
export function FormatterProvider({ children }: { children: ReactNode }): ReactElement {
  const [{ languageTag }] = useLocales();
  const [{ firstWeekday, uses24hourClock }] = useCalendars();
  const unitSystem = useRecords(store => getPreferences(store).unitSystem);
  const formatter = useMemo(
    () =>
      createFormatter({
        locale: languageTag,
        // expo-localization numbers Sunday 1.
        firstWeekday: (firstWeekday ?? 1) - 1,
        uses24HourClock: uses24hourClock ?? undefined,
        unitSystem,
      }),
    [languageTag, firstWeekday, uses24hourClock, unitSystem],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
