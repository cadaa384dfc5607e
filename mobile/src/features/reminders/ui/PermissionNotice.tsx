import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/shared/ui";
import { useNotificationPermission } from "./useNotificationPermission";

/** Explains why reminder fields are disabled. Renders nothing unless the permission is denied. */
export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { isDenied, openSystemSettings } = useNotificationPermission();
  if (!isDenied) {
    return null;
  }
  return (
    <Notice
      icon="notifications-off"
      message={t("reminders.denied")}
      action={{ label: t("reminders.openSettings"), onPress: openSystemSettings }}
    />
  );
}
