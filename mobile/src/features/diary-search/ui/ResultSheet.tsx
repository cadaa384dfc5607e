import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeEntryAmount, getCurrentMealSlot } from "@/entities/diary";
import { MealSlotPicker, useEntryActions, useSelectedDate } from "@/entities/diary/ui";
import { getCurrentContent } from "@/entities/food";
import type { DiaryEntry } from "@/shared/api";
import { useAccountSession, useToday } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { AppButton, MenuRow, NutrientTiles, RowGroup, Section, SheetBody, SheetTitle, useWriteOnce } from "@/shared/ui";

interface ResultSheetProps {
  entry: DiaryEntry;
  closeSheet: () => void;
}

/** Opens the day of a found entry, or logs the entry again. Either way Today then shows the day concerned. */
export function ResultSheet({ entry, closeSheet }: ResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { store, clock } = useAccountSession();
  const { selectDate } = useSelectedDate();
  const { logWithUndo } = useEntryActions();
  const today = useToday();
  const writeOnce = useWriteOnce();
  const [slot, setSlot] = useState(() => getCurrentMealSlot(clock));
  const content = getCurrentContent(entry, store);

  function openDay(date: CalendarDate): void {
    selectDate(date);
    closeSheet();
    router.dismissTo("/");
  }

  function logAgain(): void {
    logWithUndo([content], slot);
    openDay(slot.date);
  }

  return (
    <SheetBody footer={<AppButton label={t("diarySearch.logAgain")} onPress={() => writeOnce(logAgain)} />}>
      <SheetTitle
        title={content.nameSnapshot}
        foodName={content.nameSnapshot}
        detail={describeEntryAmount(content, formatter)}
      />
      <RowGroup>
        <MenuRow
          icon="calendar-outline"
          label={t("diarySearch.openDay")}
          value={formatter.formatRelativeDate(entry.date, today)}
          hasChevron
          onPress={() => openDay(entry.date)}
        />
      </RowGroup>
      <Section icon="repeat" title={t("diarySearch.logAgain")}>
        <NutrientTiles nutrients={content} />
      </Section>
      <MealSlotPicker slot={slot} onChange={setSlot} />
    </SheetBody>
  );
}
