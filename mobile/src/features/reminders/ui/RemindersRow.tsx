import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getPreferences } from "@/entities/account";
import { listActiveHabits } from "@/entities/habit";
import { useRecords } from "@/shared/context";
import type { RecordStore } from "@/shared/sync";
import { MenuRow } from "@/shared/ui";
import { useNotificationPermission } from "./useNotificationPermission";

function countEnabledReminders(store: RecordStore): number {
  const habitCount = listActiveHabits(store).filter(habit => habit.reminderTime).length;
  return getPreferences(store).waterReminder ? habitCount + 1 : habitCount;
}

/** The Settings row that summarizes reminders and opens their screen. */
export function RemindersRow(): ReactElement {
  const { t } = useTranslation();
  const count = useRecords(countEnabledReminders);
  const isBlocked = useNotificationPermission().isDenied && count > 0;
  const summary = count > 0 ? t("reminders.enabledCount", { count }) : t("reminders.off");
  return (
    <MenuRow
      icon={isBlocked ? "notifications-off" : "notifications"}
      iconColor={isBlocked ? "warning" : "textMuted"}
      label={t("reminders.title")}
      value={isBlocked ? t("reminders.notAllowed") : summary}
      hasChevron
      onPress={() => router.navigate("/reminders")}
    />
  );
}
