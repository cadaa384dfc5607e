import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { deleteEntries, describeFoods, listMealEntries, logEntries, MEALS, type MealSlot } from "@/entities/diary";
import { DayChips, MealSlotPicker, useSelectedDate } from "@/entities/diary/ui";
import { getCurrentContent } from "@/entities/food";
import type { Meal } from "@/shared/api";
import { useAccountSession, useToday } from "@/shared/context";
import { joinDetails, useFormatter } from "@/shared/i18n";
import { shiftDate, type CalendarDate } from "@/shared/lib/calendarDate";
import { sumNutrients } from "@/shared/lib/nutrients";
import { AppButton, playLightHaptic, SheetBody, SheetTitle, showToast, useSheets, useWriteOnce } from "@/shared/ui";

interface CopySheets {
  openMealCopy(slot: MealSlot): void;
  openDayCopy(date: CalendarDate): void;
}

export function useCopySheets(): CopySheets {
  const { t } = useTranslation();
  const { openSheet } = useSheets();

  function openCopySheet(title: string, date: CalendarDate, meal?: Meal): void {
    openSheet(title, closeSheet => <CopySheet title={title} date={date} meal={meal} closeSheet={closeSheet} />);
  }

  return {
    openMealCopy: ({ date, meal }) => openCopySheet(t("copyEntries.copyMeal"), date, meal),
    openDayCopy: date => openCopySheet(t("copyEntries.copyDay"), date),
  };
}

interface CopySheetProps {
  title: string;
  date: CalendarDate;
  /** The meal to copy. Without it the whole day is copied, and each entry keeps its meal. */
  meal: Meal | undefined;
  closeSheet: () => void;
}

function CopySheet({ title, date, meal, closeSheet }: CopySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const { selectDate } = useSelectedDate();
  const session = useAccountSession();
  const today = useToday();
  const writeOnce = useWriteOnce();
  const [target, setTarget] = useState({ date: date === today ? shiftDate(today, 1) : today, meal });
  const [sourceMeals] = useState(() =>
    (meal ? [meal] : MEALS).map(sourceMeal => ({
      meal: sourceMeal,
      entries: listMealEntries(session.store, { date, meal: sourceMeal }).map(entry =>
        getCurrentContent(entry, session.store),
      ),
    })),
  );
  const entries = sourceMeals.flatMap(source => source.entries);

  function copyEntries(): void {
    const entryIds = sourceMeals.flatMap(source =>
      logEntries(session, source.entries, { date: target.date, meal: target.meal ?? source.meal }),
    );
    playLightHaptic();
    showToast(t("copyEntries.copied", { name: describeFoods(entries) }), () => deleteEntries(session, entryIds));
    selectDate(target.date);
    closeSheet();
  }

  return (
    <SheetBody footer={<AppButton label={t("copyEntries.copy")} onPress={() => writeOnce(copyEntries)} />}>
      <SheetTitle title={title} detail={joinDetails(describeFoods(entries), formatKcal(sumNutrients(entries).kcal))} />
      {target.meal ? (
        <MealSlotPicker slot={{ date: target.date, meal: target.meal }} onChange={setTarget} />
      ) : (
        <DayChips date={target.date} onChange={targetDate => setTarget({ ...target, date: targetDate })} />
      )}
    </SheetBody>
  );
}
