import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useTranslation } from "react-i18next";
import { useSheets } from "@/shared/ui";

/** Asks before the user leaves the screen while `isImporting`, because leaving stops the import. */
export function useLeaveGuard(isImporting: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openConfirmation } = useSheets();
  usePreventRemove(isImporting, ({ data }) =>
    openConfirmation({
      title: t("dataTransfer.leaveTitle"),
      message: t("dataTransfer.stoppedMessage"),
      confirmLabel: t("dataTransfer.stopAndLeave"),
      cancelLabel: t("dataTransfer.stayHere"),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
