import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAccountSession, useSessionManager } from "@/shared/context";
import { MenuRow, useSheets } from "@/shared/ui";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { syncClient } = useAccountSession();
  const { openConfirmation } = useSheets();
  const sessionManager = useSessionManager();

  function countUnsentChanges(): number {
    const { pendingChangeCount, failedChanges } = syncClient.status.getState();
    return pendingChangeCount + failedChanges.length;
  }

  function confirmDataLoss(): void {
    openConfirmation({
      title: t("settings.unsentTitle", { count: countUnsentChanges() }),
      message: t("settings.unsentMessage"),
      confirmLabel: t("settings.signOutAnyway"),
      onConfirm: () => void sessionManager.signOut(),
    });
  }

  function confirmSignOut(): void {
    openConfirmation({
      title: t("settings.signOutTitle"),
      message: t("settings.signOutMessage"),
      confirmLabel: t("settings.signOut"),
      // A notification action can log while this sheet is open.
      onConfirm: () => (countUnsentChanges() > 0 ? confirmDataLoss() : void sessionManager.signOut()),
    });
  }

  return (
    <MenuRow
      icon="log-out-outline"
      label={t("settings.signOut")}
      onPress={() => (countUnsentChanges() > 0 ? confirmDataLoss() : confirmSignOut())}
    />
  );
}
