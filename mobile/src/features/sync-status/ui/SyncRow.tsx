import { router } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices, useSyncStatus } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { MenuRow } from "@/shared/ui";
import { describeLastSync } from "../model/syncDescriptions";

type RowSummary = Pick<ComponentProps<typeof MenuRow>, "icon" | "iconColor" | "value">;

/** The Settings row that summarizes sync and opens its screen. */
export function SyncRow(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock } = useServices();
  const { connection, failedChanges, pendingChangeCount, lastSyncedAtMs } = useSyncStatus(status => status);

  function getSummary(): RowSummary {
    if (failedChanges.length > 0) {
      const value = t("syncStatus.failedCount", { count: failedChanges.length });
      return { icon: "alert-circle", iconColor: "warning", value };
    }
    if (connection !== "connected") {
      return { icon: "cloud-offline", value: t(`syncStatus.${connection}`) };
    }
    if (pendingChangeCount > 0 || lastSyncedAtMs === undefined) {
      return { icon: "cloud-upload", value: t("syncStatus.syncing") };
    }
    return { icon: "cloud-done", iconColor: "success", value: describeLastSync(lastSyncedAtMs, clock, formatter) };
  }

  return (
    <MenuRow label={t("syncStatus.title")} {...getSummary()} hasChevron onPress={() => router.navigate("/sync")} />
  );
}
