import { useEffect } from "react";
import { useAccountSession } from "@/shared/context";
import { i18n } from "@/shared/i18n";
import type { SyncStatus } from "@/shared/sync";
import { showStatusToast } from "@/shared/ui";

/** Shows one toast per outage of the server, and one when changes are refused. Being offline shows none. */
export function useSyncToasts(): void {
  const { syncClient } = useAccountSession();

  useEffect(() => {
    let hasReportedOutage = false;
    let failedChangeCount = syncClient.status.getState().failedChanges.length;

    function reportStatus({ connection, failedChanges }: SyncStatus): void {
      if (connection === "unreachable" && !hasReportedOutage) {
        showStatusToast(i18n.t("syncStatus.unreachableToast"));
      }
      if (failedChanges.length > failedChangeCount) {
        showStatusToast(i18n.t("syncStatus.failedToast"));
      }
      hasReportedOutage = connection === "unreachable";
      failedChangeCount = failedChanges.length;
    }

    reportStatus(syncClient.status.getState());
    return syncClient.status.subscribe(reportStatus);
  }, [syncClient]);
}
