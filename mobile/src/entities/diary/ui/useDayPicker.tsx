import { useTranslation } from "react-i18next";
import { useAccountSession, useToday } from "@/shared/context";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { CalendarPicker, SheetBody, SheetTitle, TextButton, useSheets } from "@/shared/ui";

/** Returns a function that opens the calendar sheet, with a dot on each day that has entries. */
export function useDayPicker(): (date: CalendarDate, onChange: (date: CalendarDate) => void) => void {
  const { t } = useTranslation();
  const { store } = useAccountSession();
  const { openSheet } = useSheets();
  const today = useToday();

  return (date, onChange) =>
    openSheet(t("diary.chooseDay"), closeSheet => {
      function selectDate(selectedDate: CalendarDate): void {
        closeSheet();
        onChange(selectedDate);
      }

      return (
        <SheetBody>
          <SheetTitle title={t("diary.chooseDay")}>
            <TextButton label={t("common.today")} onPress={() => selectDate(today)} />
          </SheetTitle>
          <CalendarPicker
            value={date}
            onChange={selectDate}
            hasEntries={candidate => store.listPartition("diaryEntry", candidate).length > 0}
          />
        </SheetBody>
      );
    });
}
