import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { listDates, shiftDate, type CalendarDate } from "@/shared/lib/calendarDate";
import { Chip, ChipRow, SegmentedControl } from "@/shared/ui";
import { MEALS, type MealSlot } from "../model/meals";
import { useDayPicker } from "./useDayPicker";

interface MealSlotPickerProps {
  slot: MealSlot;
  onChange: (slot: MealSlot) => void;
}

/** Two rows of a sheet that choose a meal and a day. */
export function MealSlotPicker({ slot, onChange }: MealSlotPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        label={t("diary.meal")}
        options={MEALS.map(meal => ({ value: meal, label: t(`diary.meals.${meal}`) }))}
        value={slot.meal}
        onChange={meal => onChange({ date: slot.date, meal })}
      />
      <DayChips date={slot.date} onChange={date => onChange({ date, meal: slot.meal })} />
    </>
  );
}

interface DayChipsProps {
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Yesterday, today and tomorrow, and a chip that opens the calendar for any other day. */
export function DayChips({ date, onChange }: DayChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const openDayPicker = useDayPicker();
  const nearbyDates = listDates(shiftDate(today, -1), 3);
  const offeredDates = nearbyDates.includes(date) ? nearbyDates : [date, ...nearbyDates];
  return (
    <ChipRow>
      {offeredDates.map(offeredDate => (
        <Chip
          key={offeredDate}
          role="radio"
          label={formatRelativeDate(offeredDate, today)}
          isSelected={offeredDate === date}
          onPress={() => onChange(offeredDate)}
        />
      ))}
      <Chip label={t("diary.otherDay")} onPress={() => openDayPicker(date, onChange)} />
    </ChipRow>
  );
}
