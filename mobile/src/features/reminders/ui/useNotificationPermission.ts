import { useStore } from "zustand";
import { useServices } from "@/shared/context";
import { i18n } from "@/shared/i18n";
import { showToast } from "@/shared/ui";

interface NotificationPermissionControls {
  isDenied: boolean;
  /** Shows the system's prompt unless the permission is granted already, and calls `onGranted` once it is. */
  requirePermission(onGranted: () => void): void;
  openSystemSettings(): void;
}

function showFailure(): void {
  showToast(i18n.t("common.unexpectedError"));
}

export function useNotificationPermission(): NotificationPermissionControls {
  const { permission, requestPermission, openSystemSettings } = useServices().reminderScheduler;
  const isGranted = (): boolean => permission.getState() === "granted";
  return {
    isDenied: useStore(permission) === "denied",
    requirePermission(onGranted) {
      if (isGranted()) {
        onGranted();
      } else {
        requestPermission().then(() => isGranted() && onGranted(), showFailure);
      }
    },
    openSystemSettings: () => void openSystemSettings().catch(showFailure),
  };
}
