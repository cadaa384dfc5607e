import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NEW_HABIT_ID } from "@/entities/habit/ui";
import { HabitEditor } from "@/features/habit-editor";
import { HabitReminderField } from "@/features/reminders";
import { useAccountSession } from "@/shared/context";
import { EmptyState, ScreenHeader, ScrollScreen } from "@/shared/ui";

/** The habit editor with its reminder field. The habit is read once, so that a pull cannot close an edited form. */
export function HabitDetailsScreen({ habitId }: { habitId: string }): ReactElement {
  const { t } = useTranslation();
  const { store } = useAccountSession();
  const [habit] = useState(() => store.getRecord("habit", habitId));

  if (habitId === NEW_HABIT_ID || (habit && !habit.deleted)) {
    return <HabitEditor habit={habit} ReminderField={HabitReminderField} />;
  }
  return (
    <ScrollScreen header={<ScreenHeader dismissal="close" />}>
      <EmptyState
        icon="help-circle-outline"
        title={t("habits.missingTitle")}
        message={t("habits.missingMessage")}
        action={{ label: t("habits.backToHabits"), onPress: () => router.dismissTo("/habits") }}
      />
    </ScrollScreen>
  );
}
