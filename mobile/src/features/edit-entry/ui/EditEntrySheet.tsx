import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { updateEntries } from "@/entities/diary";
import { ManualEntrySheet, MealSlotPicker, useEntryActions } from "@/entities/diary/ui";
import { convertEntryToFood, createEntryContent } from "@/entities/food";
import { AmountSheet } from "@/entities/food/ui";
import type { DiaryEntry } from "@/shared/api";
import { useAccountSession, useServices, useToday } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import type { EntryContent } from "@/shared/lib/entryContent";
import { attemptWrite, IconButton, MenuRow, RowGroup, showToast } from "@/shared/ui";
import { changeScheduleSlot, getEntrySchedule, getScheduleFields } from "../model/entrySchedule";

interface EditEntrySheetProps {
  entry: DiaryEntry;
  closeSheet: () => void;
}

export function EditEntrySheet({ entry, closeSheet }: EditEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { clock, timePicker: TimePicker } = useServices();
  const { deleteWithUndo } = useEntryActions();
  const session = useAccountSession();
  const today = useToday();
  const [schedule, setSchedule] = useState(() => getEntrySchedule(entry, clock.getTimeZone()));
  const food = convertEntryToFood(entry, session.store);

  function saveEntry(content: EntryContent): void {
    const scheduleFields = getScheduleFields(entry, schedule, clock.getTimeZone());
    // The user is looking at this entry, so saving it wins over a deletion that arrived from another device meanwhile.
    updateEntries(session, [entry.id], { ...content, ...scheduleFields, deleted: false });
    closeSheet();
    if (schedule.date !== entry.date) {
      const { date, meal, loggedAt } = entry;
      showToast(t("diary.moved", { day: formatRelativeDate(schedule.date, today) }), () =>
        updateEntries(session, [entry.id], { date, meal, loggedAt }),
      );
    }
  }

  function deleteEntry(): void {
    deleteWithUndo([entry]);
    closeSheet();
  }

  const deleteButton = (
    <IconButton
      icon="trash-outline"
      variant="muted"
      isEndAligned
      label={t("diary.deleteEntry")}
      onPress={() => attemptWrite(deleteEntry)}
    />
  );
  const scheduleRows = (
    <>
      <MealSlotPicker slot={schedule} onChange={slot => setSchedule(changeScheduleSlot(schedule, slot))} />
      <RowGroup>
        <MenuRow
          label={t("diary.time")}
          trailing={
            <TimePicker
              label={t("diary.time")}
              value={schedule.time}
              onChange={time => setSchedule({ ...schedule, time })}
            />
          }
        />
      </RowGroup>
    </>
  );

  if (!food || entry.grams === undefined) {
    return (
      <ManualEntrySheet
        title={t("diary.editEntry")}
        titleAction={deleteButton}
        initialContent={entry}
        submitLabel={t("common.save")}
        onSubmit={saveEntry}
      >
        {scheduleRows}
      </ManualEntrySheet>
    );
  }
  return (
    <AmountSheet
      food={food}
      titleAction={deleteButton}
      initialAmount={{ grams: entry.grams, portion: entry.portion }}
      submitLabel={t("common.save")}
      onSubmit={amount => saveEntry(createEntryContent(food, amount))}
    >
      {scheduleRows}
    </AmountSheet>
  );
}
