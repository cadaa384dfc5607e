import { minutesInHour } from "date-fns/constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getPreferences, savePreferences } from "@/entities/account";
import { useAccountSession, useRecords, useSyncStatus } from "@/shared/context";
import { i18n } from "@/shared/i18n";
import { attemptWrite, MenuRow, Notice, useSheets } from "@/shared/ui";
import { DEFAULT_WATER_SCHEDULE, listWaterTimes, type WaterSchedule } from "../model/waterSchedule";
import { ReminderSwitchRow, TimeRow } from "./reminderRows";
import { ReminderSection } from "./ReminderSection";
import { useNotificationPermission } from "./useNotificationPermission";

const INTERVAL_CHOICES_MINUTES = [30, 60, 90, 120, 180, 240];
const TIME_FIELDS = ["startTime", "endTime"] as const;

function describeInterval(minutes: number): string {
  return minutes % minutesInHour === 0
    ? i18n.t("reminders.intervalHours", { count: minutes / minutesInHour })
    : i18n.t("reminders.intervalMinutes", { count: minutes });
}

/** The water reminder's settings. Each change is saved at once. */
export function WaterReminderSection(): ReactElement {
  const { t } = useTranslation();
  const { openChoices } = useSheets();
  const { isDenied } = useNotificationPermission();
  const session = useAccountSession();
  const schedule = useRecords(store => getPreferences(store).waterReminder);
  const hasCompletedFirstPull = useSyncStatus(status => status.hasCompletedFirstPull);
  const isDisabled = isDenied || !hasCompletedFirstPull;

  function saveSchedule(waterReminder: WaterSchedule | undefined): void {
    attemptWrite(() => savePreferences(session, { waterReminder }));
  }

  function chooseInterval(currentSchedule: WaterSchedule): void {
    openChoices({
      title: t("reminders.interval"),
      choices: INTERVAL_CHOICES_MINUTES.map(value => ({ value, label: describeInterval(value) })),
      value: currentSchedule.intervalMinutes,
      onChange: intervalMinutes => saveSchedule({ ...currentSchedule, intervalMinutes }),
    });
  }

  return (
    <>
      {!hasCompletedFirstPull && <Notice tone="neutral" message={t("syncStatus.firstPullRequired")} />}
      <ReminderSection
        icon="water-outline"
        title={t("reminders.water")}
        note={schedule && t("reminders.waterCount", { count: listWaterTimes(schedule).length })}
      >
        <ReminderSwitchRow
          label={t("reminders.remindToDrink")}
          isOn={schedule !== undefined}
          isDisabled={isDisabled}
          onTurnOn={() => saveSchedule(DEFAULT_WATER_SCHEDULE)}
          onTurnOff={() => saveSchedule(undefined)}
        />
        {schedule &&
          TIME_FIELDS.map(field => (
            <TimeRow
              key={field}
              label={t(`reminders.${field}`)}
              value={schedule[field]}
              isDisabled={isDisabled}
              onChange={time => saveSchedule({ ...schedule, [field]: time })}
            />
          ))}
        {schedule && (
          <MenuRow
            label={t("reminders.interval")}
            value={describeInterval(schedule.intervalMinutes)}
            hasChevron
            isDisabled={isDisabled}
            onPress={() => chooseInterval(schedule)}
          />
        )}
      </ReminderSection>
    </>
  );
}
