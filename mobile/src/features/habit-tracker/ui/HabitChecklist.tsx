import { memo, useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { isCheckableDate, listHabitsOfDay, setHabitDone } from "@/entities/habit";
import { openHabitEditor } from "@/entities/habit/ui";
import type { Habit } from "@/shared/api";
import { useAccountSession, useRecords, useToday } from "@/shared/context";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { AppText, attemptWrite, CheckCircle, Chip, playLightHaptic, RowGroup, SectionLabel, space } from "@/shared/ui";
import { useDayStatuses } from "../model/useDayStatuses";
import { StreakBadge } from "./StreakBadge";

/** The habits of `date`. They render after Today's first frame, which therefore never waits for checks to be parsed. */
export const HabitChecklist = memo(function HabitChecklist({ date }: { date: CalendarDate }): ReactElement | null {
  const isFirstRender = useDeferredValue(false, true);
  return isFirstRender ? null : <ChecklistSection date={date} />;
});

function ChecklistSection({ date }: { date: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const session = useAccountSession();
  const today = useToday();
  const hasHabits = useRecords(store => store.listRecords("habit").length > 0);
  const habits = useRecords(useShallow(() => listHabitsOfDay(session, date, today)));
  const { statuses, doneCount } = useDayStatuses(habits, date);
  const isEmptyDay = habits.length === 0;
  const isDisabled = !isCheckableDate(date, today);

  return (
    <View style={styles.section}>
      <SectionLabel icon="checkmark-circle-outline" title={t("habits.title")}>
        {!isEmptyDay && (
          <AppText variant="small" color="textMuted">
            {t("habits.doneCount", { doneCount, habitCount: habits.length })}
          </AppText>
        )}
      </SectionLabel>
      {!isEmptyDay && (
        <RowGroup>
          {habits.map((habit, index) => (
            <ChecklistRow
              key={habit.id}
              habit={habit}
              date={date}
              isDone={statuses[index] === "done"}
              isDisabled={isDisabled}
            />
          ))}
        </RowGroup>
      )}
      {hasHabits && (isEmptyDay || isDisabled) && (
        <AppText variant="small" color="textMuted">
          {t(isEmptyDay ? "habits.nothingPlanned" : "habits.checkableDays")}
        </AppText>
      )}
      {!hasHabits && (
        <View style={styles.row}>
          <Chip icon="add" label={t("habits.emptyTitle")} onPress={openHabitEditor} />
        </View>
      )}
    </View>
  );
}

interface ChecklistRowProps {
  habit: Habit;
  date: CalendarDate;
  isDone: boolean;
  isDisabled: boolean;
}

const ChecklistRow = memo(function ChecklistRow({ habit, date, isDone, isDisabled }: ChecklistRowProps): ReactElement {
  const session = useAccountSession();

  function toggleCheck(): void {
    attemptWrite(() => setHabitDone(session, habit, date, !isDone));
  }

  function pressName(): void {
    playLightHaptic();
    toggleCheck();
  }

  return (
    <View style={styles.row}>
      <CheckCircle label={habit.name} isChecked={isDone} isDisabled={isDisabled} onChange={toggleCheck} />
      {/* The name extends the touch target of the checkbox, which already reads it to screen readers. */}
      <Pressable aria-hidden tabIndex={-1} disabled={isDisabled} onPress={pressName} style={styles.name}>
        <AppText>{habit.name}</AppText>
      </Pressable>
      <StreakBadge habit={habit} />
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: space.sm, paddingTop: space.md },
  row: { flexDirection: "row", alignItems: "center" },
  name: { flex: 1, paddingVertical: space.gutter },
});
