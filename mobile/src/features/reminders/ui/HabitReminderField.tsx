import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TimeOfDay } from "@/shared/lib/localTime";
import { PermissionNotice } from "./PermissionNotice";
import { ReminderSwitchRow, TimeRow } from "./reminderRows";
import { ReminderSection } from "./ReminderSection";
import { useNotificationPermission } from "./useNotificationPermission";

const DEFAULT_TIME = "09:00";

interface HabitReminderFieldProps {
  /** Undefined while the reminder is off. */
  time: TimeOfDay | undefined;
  onChange: (time: TimeOfDay | undefined) => void;
}

export function HabitReminderField({ time, onChange }: HabitReminderFieldProps): ReactElement {
  const { t } = useTranslation();
  const { isDenied } = useNotificationPermission();
  const [initialTime] = useState(time ?? DEFAULT_TIME);
  return (
    <>
      <ReminderSection icon="notifications-outline" title={t("reminders.reminder")}>
        <ReminderSwitchRow
          label={t("reminders.remindMe")}
          isOn={time !== undefined}
          isDisabled={isDenied}
          onTurnOn={() => onChange(initialTime)}
          onTurnOff={() => onChange(undefined)}
        />
        {time !== undefined && (
          <TimeRow label={t("reminders.time")} value={time} isDisabled={isDenied} onChange={onChange} />
        )}
      </ReminderSection>
      <PermissionNotice />
    </>
  );
}
