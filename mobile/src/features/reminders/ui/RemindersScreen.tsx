import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { describeWeekdays, listActiveHabits } from "@/entities/habit";
import { openHabitEditor } from "@/entities/habit/ui";
import { useRecords } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { AppText, MenuRow, ScreenHeader, ScrollScreen } from "@/shared/ui";
import { PermissionNotice } from "./PermissionNotice";
import { ReminderSection } from "./ReminderSection";
import { WaterReminderSection } from "./WaterReminderSection";

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const habits = useRecords(useShallow(listActiveHabits));
  return (
    <ScrollScreen header={<ScreenHeader dismissal="back" title={t("reminders.title")} />}>
      <PermissionNotice />
      <WaterReminderSection />
      <ReminderSection icon="checkmark-circle-outline" title={t("habits.title")} note={t("reminders.habitNote")}>
        {habits.map(({ id, name, weekdays, reminderTime }) => (
          <MenuRow
            key={id}
            label={name}
            detail={describeWeekdays(weekdays, formatter)}
            trailing={
              <AppText color="textMuted" isCompact>
                {reminderTime ? formatter.formatTime(reminderTime) : t("reminders.off")}
              </AppText>
            }
            hasChevron
            onPress={() => openHabitEditor(id)}
          />
        ))}
        {habits.length === 0 && (
          <MenuRow icon="add" iconColor="accent" label={t("habits.add")} onPress={openHabitEditor} />
        )}
      </ReminderSection>
    </ScrollScreen>
  );
}
