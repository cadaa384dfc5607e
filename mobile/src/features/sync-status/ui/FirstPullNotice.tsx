import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSyncStatus } from "@/shared/context";
import { useFormatter } from "@/shared/i18n";
import { Notice } from "@/shared/ui";

/** The progress of the first download on a new device. Renders nothing once that has ended. */
export function FirstPullNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const hasCompletedFirstPull = useSyncStatus(status => status.hasCompletedFirstPull);
  const isConnected = useSyncStatus(status => status.connection === "connected");
  const recordCount = useSyncStatus(status => status.firstPullRecordCount);

  if (hasCompletedFirstPull) {
    return null;
  }
  if (!isConnected) {
    return <Notice tone="neutral" icon="cloud-offline-outline" message={t("syncStatus.firstPullWaiting")} />;
  }
  const message =
    recordCount > 0
      ? t("syncStatus.firstPullProgress", { recordCount: formatNumber(recordCount) })
      : t("syncStatus.firstPull");
  return <Notice tone="neutral" icon="cloud-download-outline" message={message} />;
}
